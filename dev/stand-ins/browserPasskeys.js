import { PasskeyError } from '../../src/native/PasskeyError';

/** The browser's own authenticator, for a passkey that was enrolled in the web console. */
export const browserPasskeys = {
  async getAssertion(requestOptions) {
    try {
      const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(requestOptions);
      return (await navigator.credentials.get({ publicKey })).toJSON();
    } catch ({ name, message }) {
      const code = name === 'NotAllowedError' ? 'passkey_cancelled' : 'passkey_failed';
      throw new PasskeyError(code, message);
    }
  },
};

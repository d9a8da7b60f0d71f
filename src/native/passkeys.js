import { Passkey } from 'react-native-passkey';

import { PasskeyError } from './PasskeyError';

const ERROR_CODES = {
  UserCancelled: 'passkey_cancelled',
  NoCredentials: 'passkey_missing',
  NotSupported: 'passkey_unsupported',
};

export const passkeys = {
  /** Resolves WebAuthn request options (JSON) to a signed credential (JSON). */
  async getAssertion(requestOptions) {
    try {
      return await Passkey.get(requestOptions);
    } catch ({ error, message }) {
      throw new PasskeyError(ERROR_CODES[error] ?? 'passkey_failed', message);
    }
  },
};

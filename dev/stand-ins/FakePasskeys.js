import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import { PasskeyError } from '../../src/native/PasskeyError';
import accounts from '../accounts.json';

const SEEDED_KEY = hexToBytes(accounts.passkey.privateKeyHex);
const UNREGISTERED_KEY = sha256(SEEDED_KEY);
const USER_PRESENT_AND_VERIFIED_FLAGS = Uint8Array.of(0b101);
const ZERO_SIGNATURE_COUNTER = new Uint8Array(4);

/** A software authenticator whose public key every dev user has registered. */
export class FakePasskeys {
  /** `getFault()` returns `'wrongKey'`, `'cancelled'` or null. */
  constructor(getFault = () => null) {
    this.getFault = getFault;
  }

  async getAssertion({ challenge, rpId, allowCredentials }) {
    const fault = this.getFault();
    if (fault === 'cancelled') {
      throw new PasskeyError('passkey_cancelled');
    }
    const { origin } = accounts.passkey;
    const clientData = utf8ToBytes(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
    const authenticatorData = concatBytes(
      sha256(utf8ToBytes(rpId)),
      USER_PRESENT_AND_VERIFIED_FLAGS,
      ZERO_SIGNATURE_COUNTER,
    );
    const signature = p256.sign(
      concatBytes(authenticatorData, sha256(clientData)),
      fault === 'wrongKey' ? UNREGISTERED_KEY : SEEDED_KEY,
      { format: 'der' },
    );
    const [{ id }] = allowCredentials;
    return {
      id,
      rawId: id,
      type: 'public-key',
      response: {
        clientDataJSON: base64urlnopad.encode(clientData),
        authenticatorData: base64urlnopad.encode(authenticatorData),
        signature: base64urlnopad.encode(signature),
      },
    };
  }
}

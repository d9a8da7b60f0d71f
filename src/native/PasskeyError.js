/**
 * The passkey prompt produced no credential. `code` is `passkey_cancelled`,
 * `passkey_missing`, `passkey_unsupported` or `passkey_failed`.
 */
export class PasskeyError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'PasskeyError';
    this.code = code;
  }
}

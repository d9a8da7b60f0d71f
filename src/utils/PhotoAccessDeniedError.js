/** The user has denied, or a device policy restricts, photo library access. */
export class PhotoAccessDeniedError extends Error {
  constructor() {
    super('Photo library access is denied');
    this.name = 'PhotoAccessDeniedError';
  }
}

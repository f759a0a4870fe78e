/** The stored data was written by a later release of the app. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`storedVersion=${storedVersion} is newer than supportedVersion=${supportedVersion}`);
  }
}

/** Every returned URI names a temporary, resized JPEG or PNG without location metadata. */
export interface Photos {
  /** Returns null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Returns the photo picked while Android had terminated the app, or null. */
  getPendingPhoto(): Promise<string | null>;
  /** Deletes `sourceUri`, a temporary file from the camera. */
  resizePhoto(sourceUri: string): Promise<string>;
}

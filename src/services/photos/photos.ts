/** Every returned URI names a temporary JPEG that is resized and has no location metadata. */
export interface Photos {
  /** Returns null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Returns the photo picked while Android had terminated the app, or null. */
  getPendingPhoto(): Promise<string | null>;
  resizePhoto(sourceUri: string): Promise<string>;
}

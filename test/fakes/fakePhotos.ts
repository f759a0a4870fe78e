import type { Photos } from '@/services/photos/photos';

export interface FakePhotos extends Photos {
  /** The result of `pickFromLibrary`. Null means that the user cancels. */
  libraryPhotoUri: string | null;
  /** The result of the next `getPendingPhoto`, returned once. */
  pendingPhotoUri: string | null;
  /** Every URI passed to `resizePhoto`, in order. */
  resizedSourceUris: string[];
}

export function createFakePhotos(): FakePhotos {
  const photos: FakePhotos = {
    libraryPhotoUri: 'file:///cache/library-photo.jpg',
    pendingPhotoUri: null,
    resizedSourceUris: [],

    pickFromLibrary: async () => photos.libraryPhotoUri,
    async getPendingPhoto() {
      const uri = photos.pendingPhotoUri;
      photos.pendingPhotoUri = null;
      return uri;
    },
    async resizePhoto(sourceUri) {
      photos.resizedSourceUris.push(sourceUri);
      return `file:///cache/resized-${photos.resizedSourceUris.length}.jpg`;
    },
  };
  return photos;
}

import type { Repository } from '@/storage/repository';
import { createSerialQueue, type SerialQueue } from '@/storage/serialQueue';

import type { MediaStore } from '../media/mediaStore';

const queueByMediaStore = new WeakMap<MediaStore, SerialQueue>();

/** Runs `task` while no import, export or clean-up uses `media`. */
export function runWithMediaLock<T>(media: MediaStore, task: () => Promise<T>): Promise<T> {
  const enqueue = queueByMediaStore.get(media) ?? createSerialQueue();
  queueByMediaStore.set(media, enqueue);
  return enqueue(task);
}

/** Deletes the files that no station, draft or preserved unreadable value refers to. */
export function deleteOrphanedMedia(repository: Repository, media: MediaStore): Promise<void> {
  return runWithMediaLock(media, async () => {
    // The files are listed first, so that a file added during the clean-up is never a candidate.
    const fileNames = await media.listFileNames();
    if (fileNames.length === 0) return;
    const referencedFileNames = await repository.getReferencedFileNames();
    for (const fileName of fileNames) {
      if (!referencedFileNames.has(fileName)) await media.deleteFile(fileName);
    }
  });
}

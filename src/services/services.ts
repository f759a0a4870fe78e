import type { RandomSource } from '@/domain/rounds/round';
import type { Repository } from '@/storage/repository';

import type { AudioOutput } from './audio/audioOutput';
import type { Documents } from './documents/documents';
import type { MediaStore } from './media/mediaStore';
import type { Photos } from './photos/photos';
import type { Recorder } from './recording/recorder';
import type { Permissions } from './system/permissions';

export interface Logger {
  logError(message: string, cause?: unknown): void;
}

export interface Haptics {
  signalTouch(): void;
  signalSuccess(): void;
}

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  addActiveListener(listener: (isActive: boolean) => void): () => void;
}

/** Everything that touches the device. Only an entry point constructs these. */
export interface Services {
  repository: Repository;
  audio: AudioOutput;
  recorder: Recorder;
  photos: Photos;
  media: MediaStore;
  documents: Documents;
  permissions: Permissions;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  logger: Logger;
  getNow: () => Date;
  createId: () => string;
  random: RandomSource;
}

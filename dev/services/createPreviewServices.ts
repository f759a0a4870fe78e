import { createExpoPhotos } from '@/services/photos/expoPhotos';
import type { Services } from '@/services/services';
import { createAppStateLifecycle } from '@/services/system/appStateLifecycle';
import { createConsoleLogger } from '@/services/system/consoleLogger';
import { createRepository } from '@/storage/createRepository';
import { randomUUID } from 'expo-crypto';

import { createBrowserAudioOutput } from './browserAudioOutput';
import { createBrowserDocuments } from './browserDocuments';
import { createBrowserPermissions } from './browserPermissions';
import { createBrowserRecorder } from './browserRecorder';
import { createIndexedDbMediaStore } from './indexedDbMediaStore';
import { createIndexedDbStorage } from './indexedDbStorage';

export function createPreviewServices(): Services {
  const logger = createConsoleLogger();
  const repository = createRepository(createIndexedDbStorage());
  const media = createIndexedDbMediaStore(randomUUID);
  return {
    repository: {
      ...repository,
      // The app awaits only `open` at start-up, so it also covers the media stand-in's loading.
      async open() {
        await Promise.all([repository.open(), media.ready]);
      },
    },
    audio: createBrowserAudioOutput(logger),
    recorder: createBrowserRecorder(),
    photos: createExpoPhotos((uri) => URL.revokeObjectURL(uri), logger),
    media,
    documents: createBrowserDocuments(),
    permissions: createBrowserPermissions(),
    // Chromium reports a console error when a page vibrates during its first touch.
    haptics: { signalTouch: () => undefined, signalSuccess: () => undefined },
    lifecycle: createAppStateLifecycle(),
    logger,
    getNow: () => new Date(),
    createId: randomUUID,
    random: Math.random,
  };
}

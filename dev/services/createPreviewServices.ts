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

export async function createPreviewServices(): Promise<Services> {
  const logger = createConsoleLogger();
  return {
    repository: createRepository(createIndexedDbStorage()),
    audio: createBrowserAudioOutput(logger),
    recorder: createBrowserRecorder(),
    photos: createExpoPhotos(),
    media: await createIndexedDbMediaStore(randomUUID),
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

import { createExpoPhotos } from '@/services/photos/expoPhotos';
import type { Services } from '@/services/services';
import { createAppStateLifecycle } from '@/services/system/appStateLifecycle';
import { createConsoleLogger } from '@/services/system/consoleLogger';
import { createExpoPermissions } from '@/services/system/expoPermissions';
import { createRepository } from '@/storage/createRepository';
import { randomUUID } from 'expo-crypto';

import { createBrowserAudioOutput } from './browserAudioOutput';
import { createBrowserDocuments } from './browserDocuments';
import { createBrowserRecorder } from './browserRecorder';
import { createIndexedDbMediaStore } from './indexedDbMediaStore';
import { createIndexedDbStorage } from './indexedDbStorage';

const SITE_SETTINGS_HINT = 'בדפדפן משנים את ההרשאות דרך הסמל שליד שורת הכתובת.';

export async function createPreviewServices(): Promise<Services> {
  const logger = createConsoleLogger();
  return {
    repository: createRepository(createIndexedDbStorage()),
    audio: createBrowserAudioOutput(logger),
    recorder: createBrowserRecorder(),
    photos: createExpoPhotos(),
    media: await createIndexedDbMediaStore(randomUUID),
    documents: createBrowserDocuments(),
    permissions: {
      ...createExpoPermissions(),
      openSystemSettings: async () => window.alert(SITE_SETTINGS_HINT),
    },
    // Chromium reports a console error when a page vibrates during its first touch.
    haptics: { signalTouch: () => undefined, signalSuccess: () => undefined },
    lifecycle: createAppStateLifecycle(),
    logger,
    getNow: () => new Date(),
    createId: randomUUID,
    random: Math.random,
  };
}

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createExpoAudioOutput } from '@/services/audio/expoAudioOutput';
import { createExpoDocuments } from '@/services/documents/expoDocuments';
import { createExpoMediaStore } from '@/services/media/expoMediaStore';
import { createExpoPhotos } from '@/services/photos/expoPhotos';
import { createExpoRecorder } from '@/services/recording/expoRecorder';
import type { Services } from '@/services/services';
import { createAppStateLifecycle } from '@/services/system/appStateLifecycle';
import { createConsoleLogger } from '@/services/system/consoleLogger';
import { isDiskFull } from '@/services/system/diskSpace';
import { createExpoHaptics } from '@/services/system/expoHaptics';
import { createExpoPermissions } from '@/services/system/expoPermissions';
import { createAsyncStorageAdapter } from '@/storage/asyncStorageAdapter';
import { createRepository } from '@/storage/createRepository';

// App hides the splash screen once its data and fonts have loaded.
void preventAutoHideAsync();

const logger = createConsoleLogger();

const services: Services = {
  repository: createRepository(createAsyncStorageAdapter(isDiskFull)),
  audio: createExpoAudioOutput(logger),
  recorder: createExpoRecorder(logger),
  photos: createExpoPhotos((uri) => new File(uri).delete(), logger),
  media: createExpoMediaStore(randomUUID),
  documents: createExpoDocuments(randomUUID, logger),
  permissions: createExpoPermissions(),
  haptics: createExpoHaptics(logger),
  lifecycle: createAppStateLifecycle(),
  logger,
  getNow: () => new Date(),
  createId: randomUUID,
  random: Math.random,
};

registerRootComponent(() => createElement(App, { services }));

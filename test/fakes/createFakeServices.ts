import { createSeededRandom } from '@/domain/random';
import type { Services } from '@/services/services';

import { createFakeAudioOutput, type FakeAudioOutput } from './fakeAudioOutput';
import { createFakeDocuments, type FakeDocuments } from './fakeDocuments';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakeRecorder, type FakeRecorder } from './fakeRecorder';
import {
  createFakeHaptics,
  createFakeLifecycle,
  createFakeLogger,
  createFakePermissions,
  type FakeHaptics,
  type FakeLifecycle,
  type FakeLogger,
  type FakePermissions,
} from './fakeSystem';
import { createInMemoryRepository } from './inMemoryRepository';

const DEFAULT_SEED = 1;
const START_TIME = '2027-01-10T09:00:00.000Z';

export interface FakeServices extends Services {
  audio: FakeAudioOutput;
  recorder: FakeRecorder;
  photos: FakePhotos;
  media: FakeMediaStore;
  documents: FakeDocuments;
  permissions: FakePermissions;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  logger: FakeLogger;
  /** `getNow` returns `clock.now`, which changes only when a test assigns it. */
  clock: { now: Date };
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const clock = overrides.clock ?? { now: new Date(START_TIME) };
  let idCount = 0;

  return {
    repository: createInMemoryRepository(),
    audio: createFakeAudioOutput(),
    recorder: createFakeRecorder(),
    photos: createFakePhotos(),
    media: createFakeMediaStore(),
    documents: createFakeDocuments(),
    permissions: createFakePermissions(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    logger: createFakeLogger(),
    clock,
    getNow: () => new Date(clock.now),
    createId: () => `id-${++idCount}`,
    random: createSeededRandom(DEFAULT_SEED),
    ...overrides,
  };
}

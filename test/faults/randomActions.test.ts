import { createSeededRandom } from '@/domain/random';
import { WRITE_RETRY_DELAY_MS } from '@/stores/recordsStore';

import { openDevice } from './device';
import { runRandomAction, type Simulation } from './randomActions';
import { advanceTime, installFakeTimers, startApp } from './runningApp';
import { expectValidStorage } from './storageChecks';

const SEEDS = [1, 2, 3, 4];
const ACTION_COUNT = 2500;
const ACTIONS_PER_RESTART = 500;
const MIN_DECIDED_ROUND_COUNT = 300;

async function expectCurrentCachedRecords({ app }: Simulation): Promise<void> {
  const { recordByChild } = app.stores.records.getState();
  for (const { id } of app.stores.profiles.getState().profiles) {
    const storedRecord = await app.device.repository.getChildRecord(id);
    if (recordByChild[id] && storedRecord) expect(recordByChild[id]).toEqual(storedRecord);
  }
}

async function expectStoredRounds({ app, playedRounds }: Simulation): Promise<void> {
  for (const { id } of await app.device.repository.getProfiles()) {
    const expectedRounds = playedRounds.filter(({ childId }) => childId === id);
    expect(await app.device.repository.getAttempts(id)).toMatchObject(expectedRounds);
  }
}

async function restartAndCheckData(simulation: Simulation): Promise<void> {
  simulation.app.device.storage.scheduleFault('fail', Infinity);
  await advanceTime(0);
  await advanceTime(WRITE_RETRY_DELAY_MS);
  await expectCurrentCachedRecords(simulation);
  simulation.app = await startApp(simulation.app.device);
  simulation.previousTurn = null;
  await expectValidStorage(simulation.app.device);
  await expectStoredRounds(simulation);
}

beforeAll(installFakeTimers);

test.each(SEEDS)(
  `${ACTION_COUNT} random actions store each decided round once, under its child (seed %i)`,
  async (seed) => {
    const simulation: Simulation = {
      app: await startApp(await openDevice()),
      random: createSeededRandom(seed),
      session: null,
      previousTurn: null,
      playedRounds: [],
      decidedTurns: new WeakMap(),
      decidedRoundCount: 0,
    };

    for (let actionNumber = 1; actionNumber <= ACTION_COUNT; actionNumber++) {
      await runRandomAction(simulation);
      if (actionNumber % ACTIONS_PER_RESTART === 0) await restartAndCheckData(simulation);
    }

    expect(simulation.decidedRoundCount).toBeGreaterThan(MIN_DECIDED_ROUND_COUNT);
  },
);

import { getCorrectMove } from '@/domain/rounds/applyMove';
import type { Move, Round } from '@/domain/rounds/round';
import { MAX_COUNT_ANSWER } from '@/domain/schemas/exercise';
import { createStores, startStores, type Stores } from '@/stores/createStores';
import type { Turn } from '@/stores/play/playState';

import { cloneDevice, type Device } from './device';

/** A worked example and a celebration together use far fewer timers than this. */
const MAX_TIMER_COUNT_BETWEEN_TURNS = 300;
/** Longer than the interval in which the play store takes a second move for a repeated tap. */
const MOVE_INTERVAL_MS = 1000;

export interface RunningApp {
  device: Device;
  stores: Stores;
}

/** `setImmediate` stays real, because `flushPromises` waits on it. */
export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
}

export function flushPromises(): Promise<void> {
  return new Promise(setImmediate);
}

export async function advanceTime(durationMs: number): Promise<void> {
  jest.advanceTimersByTime(durationMs);
  await flushPromises();
}

/** Ends the previous process and starts the real stores over what `previous` has on disk. */
export async function startApp(previous: Device): Promise<RunningApp> {
  await flushPromises();
  jest.clearAllTimers();
  const device = cloneDevice(previous);
  device.clock.now = previous.clock.now;
  const stores = createStores(device);
  await startStores(device, stores);
  await flushPromises();
  return { device, stores };
}

export function getTurn({ stores }: RunningApp): Turn | null {
  const { phase } = stores.play.getState();
  return phase.name === 'turn' ? phase.turn : null;
}

/** Runs timers until a scored round awaits a move. Returns null when play has ended. */
export async function waitForOpenTurn(app: RunningApp): Promise<Turn | null> {
  await advanceTime(MOVE_INTERVAL_MS);
  for (let timerCount = 0; timerCount < MAX_TIMER_COUNT_BETWEEN_TURNS; timerCount++) {
    const { name } = app.stores.play.getState().phase;
    if (name === 'idle' || name === 'complete') return null;
    const turn = getTurn(app);
    if (turn && turn.roundIndex !== null && turn.state.status === 'open') return turn;
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
  throw new Error(`No scored round started after phase "${app.stores.play.getState().phase.name}"`);
}

/** Answers every round correctly until play ends or `shouldStop`. Returns the number of rounds. */
export async function playRounds(app: RunningApp, shouldStop: () => boolean): Promise<number> {
  let roundCount = 0;
  for (let turn = await waitForOpenTurn(app); turn; turn = await waitForOpenTurn(app)) {
    if (shouldStop()) break;
    app.stores.play.getState().submitMove(turn.id, getCorrectMove(turn.round));
    roundCount += 1;
  }
  return roundCount;
}

/** Returns the moves, correct and wrong, that the board of `round` can emit. */
export function listMoves(round: Round): Move[] {
  if (round.mode === 'basket') {
    return round.payload.baskets.map(({ sound }) => ({ kind: 'basket', sound }));
  }
  if (round.mode === 'pairs') {
    const [draggedId] = round.payload.pairs[0].itemIds;
    const targets = round.payload.items.filter(({ id }) => id !== draggedId);
    return targets.map(({ id }) => ({ kind: 'pair', draggedId, targetId: id }));
  }
  if ('options' in round.payload) {
    return round.payload.options.map(({ id }) => ({ kind: 'picture', itemId: id }));
  }
  return Array.from({ length: MAX_COUNT_ANSWER }, (_, index) => ({
    kind: 'number',
    value: index + 1,
  }));
}

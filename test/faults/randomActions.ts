import { getCorrectMove } from '@/domain/rounds/applyMove';
import type { Move, RandomSource } from '@/domain/rounds/round';
import { PRACTICE_STATION_ID, type Attempt } from '@/domain/schemas/attempt';
import { StorageWriteError } from '@/domain/storageWriteError';
import type { Turn } from '@/stores/play/playState';
import { buildRecordedStation } from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';

import { addStationFiles } from './device';
import { advanceTime, getTurn, listMoves, waitForOpenTurn, type RunningApp } from './runningApp';

const MAX_CHILD_COUNT = 3;
const CUSTOM_STATION_ID = 'family';
const STATION_IDS = ['jungle', 'seasons', CUSTOM_STATION_ID, CUSTOM_STATION_ID];

type PlayedRound = Pick<Attempt, 'childId' | 'stationId' | 'exerciseType' | 'roundIndex'>;

/** The app under test, and a model of the attempts that it must have stored. */
export interface Simulation {
  app: RunningApp;
  random: RandomSource;
  /** The child and the station of the last session that started. */
  session: Pick<Attempt, 'childId' | 'stationId'> | null;
  previousTurn: Turn | null;
  playedRounds: PlayedRound[];
  decidedTurns: WeakMap<Turn['exercise'], Set<number>>;
  decidedRoundCount: number;
}

type Action = (simulation: Simulation) => unknown;

function pickValue<T>({ random }: Simulation, values: readonly T[]): T {
  return values[Math.floor(random() * values.length)]!;
}

function pickChildId(simulation: Simulation): string {
  const childIds = simulation.app.stores.profiles.getState().profiles.map(({ id }) => id);
  return childIds.length > 0 ? pickValue(simulation, childIds) : 'deleted-child';
}

/** Returns whether the move was accepted, and adds a round that it decides to the model. */
function submitMove(simulation: Simulation, turn: Turn, move: Move): boolean {
  const { play, profiles } = simulation.app.stores;
  const state = play.getState().submitMove(turn.id, move);
  if (state === null || state.status === 'open') return state !== null;

  const decidedIndexes = simulation.decidedTurns.get(turn.exercise) ?? new Set();
  expect(decidedIndexes.has(turn.roundIndex!)).toBe(false);
  expect(simulation.session?.childId).toBe(profiles.getState().activeChildId);
  simulation.decidedTurns.set(turn.exercise, decidedIndexes.add(turn.roundIndex!));
  simulation.previousTurn = turn;
  simulation.decidedRoundCount += 1;
  const { exerciseType } = turn.exercise;
  simulation.playedRounds.push({
    ...simulation.session!,
    exerciseType,
    roundIndex: turn.roundIndex!,
  });
  return true;
}

function submitAnyMove(simulation: Simulation, turn: Turn | null): void {
  if (turn) submitMove(simulation, turn, pickValue(simulation, listMoves(turn.round)));
}

function removeRounds(simulation: Simulation, isDeleted: (round: PlayedRound) => boolean): void {
  simulation.playedRounds = simulation.playedRounds.filter((round) => !isDeleted(round));
}

function startSession(simulation: Simulation, stationId: string, start: () => boolean): void {
  const childId = simulation.app.stores.profiles.getState().activeChildId;
  if (start() && childId) simulation.session = { childId, stationId };
}

const ACTIONS = {
  /** Fails when the app, in the foreground and not paused, never accepts another move. */
  async answerNextRound(simulation) {
    const { app } = simulation;
    app.stores.speech.getState().setAppActive(true);
    if (app.stores.play.getState().isPaused) app.stores.play.getState().resumePlay();
    const turn = await waitForOpenTurn(app);
    if (turn) expect(submitMove(simulation, turn, getCorrectMove(turn.round))).toBe(true);
    else if (app.stores.profiles.getState().activeChildId) ACTIONS.enterStation(simulation);
    else await ACTIONS.switchChild(simulation);
  },
  tapAnyOption: (simulation) => submitAnyMove(simulation, getTurn(simulation.app)),
  dropStaleCard: (simulation) => submitAnyMove(simulation, simulation.previousTurn),
  waitBriefly: ({ random }) => advanceTime(Math.floor(random() * 1500)),
  replayPrompt: ({ app }) => app.stores.play.getState().replayPrompt(),
  skipExample: ({ app }) => app.stores.play.getState().skipExample(),
  pausePlay: ({ app }) => app.stores.play.getState().pausePlay(),
  resumePlay: ({ app }) => app.stores.play.getState().resumePlay(),
  leaveStation: ({ app }) => app.stores.play.getState().stopPlay(),
  toggleBackground({ app }) {
    const { isAppActive, setAppActive } = app.stores.speech.getState();
    setAppActive(!isAppActive);
  },
  failNextWrite: ({ app }) => app.device.storage.scheduleFault('fail', 1),

  enterStation(simulation): void {
    const { play, profiles } = simulation.app.stores;
    const stationId = pickValue(simulation, STATION_IDS);
    profiles.getState().visitStation(stationId);
    startSession(simulation, stationId, () => play.getState().startStation(stationId));
  },
  enterPractice(simulation) {
    const plan = { exerciseType: 'segment' as const, consonant: null, isConsonantOnly: false };
    const { startPractice } = simulation.app.stores.play.getState();
    startSession(simulation, PRACTICE_STATION_ID, () => startPractice(plan));
  },
  async switchChild(simulation): Promise<void> {
    const { device, stores } = simulation.app;
    const { profiles, saveProfile, selectChild } = stores.profiles.getState();
    if (profiles.length < MAX_CHILD_COUNT)
      await saveProfile(buildProfile({ id: device.createId() }));
    await selectChild(pickChildId(simulation));
  },
  async editStation({ app, random }) {
    const customStation = buildRecordedStation(CUSTOM_STATION_ID, 3 + Math.floor(random() * 6));
    await addStationFiles(app.device, customStation);
    await app.stores.stations.getState().saveStation(customStation);
  },
  async deleteStation(simulation) {
    await simulation.app.stores.stations.getState().deleteStation(CUSTOM_STATION_ID);
    removeRounds(simulation, ({ stationId }) => stationId === CUSTOM_STATION_ID);
  },
  async resetStation(simulation) {
    const childId = pickChildId(simulation);
    const stationId = pickValue(simulation, STATION_IDS);
    await simulation.app.stores.records.getState().resetStation(childId, stationId);
    removeRounds(simulation, (round) => round.childId === childId && round.stationId === stationId);
  },
  async deleteChild(simulation) {
    const childId = pickChildId(simulation);
    await simulation.app.stores.profiles.getState().deleteProfile(childId);
    removeRounds(simulation, (round) => round.childId === childId);
  },
} satisfies Record<string, Action>;

const WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  answerNextRound: 100,
  tapAnyOption: 100,
  waitBriefly: 100,
  dropStaleCard: 15,
  replayPrompt: 15,
  toggleBackground: 15,
  skipExample: 10,
  pausePlay: 10,
  resumePlay: 10,
  failNextWrite: 10,
  switchChild: 5,
  editStation: 4,
  leaveStation: 3,
  enterStation: 3,
  enterPractice: 1,
  deleteStation: 1,
  resetStation: 1,
  deleteChild: 1,
};

const WEIGHTED_ACTIONS: Action[] = Object.entries(ACTIONS).flatMap(([name, action]) =>
  Array<Action>(WEIGHTS[name as keyof typeof ACTIONS]).fill(action),
);

export async function runRandomAction(simulation: Simulation): Promise<void> {
  try {
    await pickValue(simulation, WEIGHTED_ACTIONS)(simulation);
  } catch (error) {
    // An adult's action that meets an injected failure shows a message, and the model is unchanged.
    if (!(error instanceof StorageWriteError)) throw error;
  }
}

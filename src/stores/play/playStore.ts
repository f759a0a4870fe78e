import { createStore } from 'zustand/vanilla';

import { getPromptScript } from '@/data/scripts/promptScripts';
import { GENERIC_SCENE_ID } from '@/data/stationArt';
import type { Cue } from '@/domain/cue';
import { applyMove, getCorrectMove, INITIAL_ROUND_STATE } from '@/domain/rounds/applyMove';
import { isStationPlayable } from '@/domain/rounds/exercisePlan';
import type { Round } from '@/domain/rounds/round';
import type { Services } from '@/services/services';

import { createMoveGuard } from './moveGuard';
import { createPlaySession, type Exercise, type PlaySession } from './playSession';
import type { PlayPhase, PlayState, PlayStore, Turn } from './playState';
import { createPracticeSource, createStationSource, type RoundSource } from './roundSource';
import { createTurnNarrator } from './turnNarrator';
import type { NoticesStore } from '../noticesStore';
import { selectActiveProfile, type ProfilesStore } from '../profilesStore';
import type { RecordsStore } from '../recordsStore';
import type { SettingsStore } from '../settingsStore';
import type { SpeechResult, SpeechStore } from '../speechStore';
import { findStationContent, getAllContents, type StationsStore } from '../stationsStore';

export const IDLE_TIMEOUT_MS = 8000;
export const GESTURE_DURATION_MS = 2200;
const MAX_IDLE_REPEAT_COUNT = 2;

interface Dependencies {
  settings: SettingsStore;
  notices: NoticesStore;
  records: RecordsStore;
  profiles: ProfilesStore;
  stations: StationsStore;
  speech: SpeechStore;
}

/**
 * Drives a session through its phases. Every wait is a script of the speech store, so starting or
 * stopping a script cancels whatever was pending, and `runPhase` can resume from the state alone.
 */
export function createPlayStore(services: Services, stores: Dependencies): PlayStore {
  const { speak, stopSpeech, playEffect } = stores.speech.getState();
  const narrator = createTurnNarrator(services.random);
  const moveGuard = createMoveGuard();
  let session: PlaySession | null = null;
  let lastTurnId = 0;
  let idleRepeatCount = 0;

  function enterPhase(phase: PlayPhase): void {
    store.setState({ phase });
    void runPhase();
  }

  function startTurn(exercise: Exercise, round: Round, roundIndex: number | null): void {
    lastTurnId += 1;
    idleRepeatCount = 0;
    const turn = { id: lastTurnId, exercise, round, roundIndex, isGestureVisible: false };
    enterPhase({ name: 'turn', turn: { ...turn, state: INITIAL_ROUND_STATE } });
  }

  function startExercise(exercise: Exercise): void {
    if (exercise.example) startTurn(exercise, exercise.example, null);
    else startRound(exercise, 0);
  }

  function startRound(exercise: Exercise, roundIndex: number): void {
    const round = exercise.rounds[roundIndex];
    if (round) startTurn(exercise, round, roundIndex);
    else finishExercise();
  }

  function finishTurn({ exercise, roundIndex }: Turn): void {
    if (roundIndex === null) session?.recordExampleSeen(exercise);
    startRound(exercise, roundIndex === null ? 0 : roundIndex + 1);
  }

  function finishExercise(): void {
    if (!session) return;
    const { currentType, completedTypes } = session.getProgress();
    if (currentType === null) {
      enterPhase({ name: 'complete', starCount: session.getStarCount() });
    } else {
      playEffect('fanfare');
      enterPhase({ name: 'celebration', plan: session.source.plan, completedTypes });
    }
  }

  /** Speaks `cues`, and skips an undecided turn when one of its clips cannot be played. */
  async function speakForTurn(turn: Turn, cues: Cue[]): Promise<SpeechResult['status']> {
    const result = await speak(cues);
    if (result.status === 'failed' && turn.state.status === 'open') {
      stores.notices.getState().addNotice({ kind: 'audioSkipped', text: result.text });
      if (turn.roundIndex !== null) session?.recordRound(turn.exercise, turn.roundIndex, null);
      finishTurn(turn);
    }
    return result.status;
  }

  async function speakThenAwaitMove(turn: Turn, cues: Cue[]): Promise<void> {
    const status = await speakForTurn(turn, [...cues, { pauseMs: IDLE_TIMEOUT_MS }]);
    if (status === 'finished' && idleRepeatCount < MAX_IDLE_REPEAT_COUNT) {
      idleRepeatCount += 1;
      await speakThenAwaitMove(turn, narrator.getIdleScript(turn));
    }
  }

  async function runExample(turn: Turn): Promise<void> {
    const cues = turn.isGestureVisible
      ? [{ pauseMs: GESTURE_DURATION_MS }]
      : narrator.getOpeningScript(turn);
    if ((await speakForTurn(turn, cues)) !== 'finished') return;
    if (turn.isGestureVisible) {
      playEffect('chime');
      const state = applyMove(turn.round, turn.state, getCorrectMove(turn.round), false);
      enterPhase({ name: 'turn', turn: { ...turn, state, isGestureVisible: false } });
    } else {
      enterPhase({ name: 'turn', turn: { ...turn, isGestureVisible: true } });
    }
  }

  async function runTurn(turn: Turn): Promise<void> {
    if (turn.state.status !== 'open') {
      const status = await speakForTurn(turn, narrator.getDecidedScript(turn));
      if (status !== 'cancelled') finishTurn(turn);
    } else if (turn.roundIndex === null) {
      await runExample(turn);
    } else if (turn.state.wrongMoves.length > 0) {
      await speakThenAwaitMove(turn, narrator.getMissScript(turn));
    } else {
      await speakThenAwaitMove(turn, narrator.getOpeningScript(turn));
    }
  }

  async function runPhase(): Promise<void> {
    const { phase, isPaused } = store.getState();
    if (isPaused) return;
    if (phase.name === 'turn') await runTurn(phase.turn);
    if (phase.name === 'celebration') {
      const { status } = await speak(narrator.getCelebrationScript());
      const exercise = status === 'finished' && session?.buildNextExercise();
      if (exercise) startExercise(exercise);
    }
  }

  /** Returns the turn when it is a scored round that awaits a move. */
  function getOpenTurn(): (Turn & { roundIndex: number }) | null {
    const { phase, isPaused } = store.getState();
    if (phase.name !== 'turn' || isPaused) return null;
    const { roundIndex, state } = phase.turn;
    return roundIndex !== null && state.status === 'open' ? { ...phase.turn, roundIndex } : null;
  }

  function startSession(source: RoundSource): boolean {
    store.getState().stopPlay();
    const profile = selectActiveProfile(stores.profiles.getState());
    if (!profile) return false;
    session = createPlaySession(services, stores.records, profile, source);
    const exercise = session.buildNextExercise();
    if (!exercise || exercise.rounds.length === 0) return false;
    store.setState({ sceneId: source.sceneId });
    startExercise(exercise);
    return true;
  }

  const store = createStore<PlayState>((set, get) => ({
    phase: { name: 'idle' },
    sceneId: GENERIC_SCENE_ID,
    isPaused: false,

    startStation(stationId) {
      const content = findStationContent(stores.stations.getState().customStations, stationId);
      return !!content && isStationPlayable(content) && startSession(createStationSource(content));
    },

    startPractice(plan) {
      const contents = getAllContents(stores.stations.getState().customStations);
      return startSession(createPracticeSource(contents, plan));
    },

    submitMove(turnId, move) {
      const turn = getOpenTurn();
      if (!moveGuard.acceptMove(move) || turn?.id !== turnId) return null;
      const state = applyMove(
        turn.round,
        turn.state,
        move,
        stores.settings.getState().settings.hint,
      );
      playEffect(state.status === 'correct' ? 'chime' : 'buzz');
      if (state.status === 'correct') services.haptics.signalSuccess();
      if (state.status !== 'open') session?.recordRound(turn.exercise, turn.roundIndex, state);
      enterPhase({ name: 'turn', turn: { ...turn, state } });
      return state;
    },

    replayPrompt() {
      const turn = getOpenTurn();
      if (turn) void speakThenAwaitMove(turn, getPromptScript(turn.round));
    },

    speakOption(cue) {
      const turn = getOpenTurn();
      if (turn) void speakThenAwaitMove(turn, [cue]);
    },

    skipExample() {
      const { phase } = get();
      if (phase.name === 'turn' && phase.turn.roundIndex === null) finishTurn(phase.turn);
    },

    pausePlay() {
      set({ isPaused: true });
      stopSpeech();
    },

    resumePlay() {
      set({ isPaused: false });
      void runPhase();
    },

    stopPlay() {
      const { name } = get().phase;
      if (name === 'turn' || name === 'celebration') stopSpeech();
      session = null;
      moveGuard.reset();
      set({ phase: { name: 'idle' }, isPaused: false });
    },
  }));

  stores.speech.subscribe((state, previous) => {
    if (state.isAppActive && !previous.isAppActive) void runPhase();
  });
  // A session belongs to one child and one version of the stations.
  stores.profiles.subscribe((state) => {
    if (session && session.childId !== state.activeChildId) store.getState().stopPlay();
  });
  stores.stations.subscribe((state, previous) => {
    if (session && state.customStations !== previous.customStations) store.getState().stopPlay();
  });

  return store;
}

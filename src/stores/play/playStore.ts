import { createStore } from 'zustand/vanilla';

import { getPromptScript } from '@/data/scripts/promptScripts';
import { GENERIC_SCENE_ID } from '@/data/stationArt';
import { applyMove } from '@/domain/rounds/applyMove';
import { isStationPlayable } from '@/domain/rounds/exercisePlan';
import type { Services } from '@/services/services';

import { createMoveGuard } from './moveGuard';
import { createPlayFlow, type PlayFlow } from './playFlow';
import { createPlaySession, type PlaySession } from './playSession';
import type { PlayState, PlayStore, Turn } from './playState';
import {
  createPracticeSessionSource,
  createStationSessionSource,
  type SessionSource,
} from './sessionSource';
import type { NoticesStore } from '../noticesStore';
import { selectActiveProfile, type ProfilesStore } from '../profilesStore';
import type { RecordsStore } from '../recordsStore';
import type { SettingsStore } from '../settingsStore';
import type { SpeechStore } from '../speechStore';
import { findStationContent, getAllContents, type StationsStore } from '../stationsStore';

/** One frame, so that a touched card lifts before its clip loads and its highlight renders. */
const CARD_SPEECH_DELAY_MS = 16;

interface Dependencies {
  settings: SettingsStore;
  notices: NoticesStore;
  records: RecordsStore;
  profiles: ProfilesStore;
  stations: StationsStore;
  speech: SpeechStore;
}

/** Accepts the child's input, and starts and stops the flow of one session at a time. */
export function createPlayStore(services: Services, stores: Dependencies): PlayStore {
  const { stopSpeech, playEffect } = stores.speech.getState();
  const moveGuard = createMoveGuard();
  let session: PlaySession | null = null;
  let flow: PlayFlow | null = null;

  /** Returns the turn when it is a scored round that awaits a move. */
  function getOpenTurn(): (Turn & { roundIndex: number }) | null {
    const { phase, isPaused } = store.getState();
    if (phase.name !== 'turn' || isPaused) return null;
    const { roundIndex, state } = phase.turn;
    return roundIndex !== null && state.status === 'open' ? { ...phase.turn, roundIndex } : null;
  }

  function startSession(source: SessionSource): boolean {
    store.getState().stopPlay();
    const profile = selectActiveProfile(stores.profiles.getState());
    if (!profile) return false;
    session = createPlaySession(services, stores.records, profile, source);
    const exercise = session.buildNextExercise();
    if (!exercise || exercise.rounds.length === 0) return false;
    store.setState({ sceneId: source.sceneId });
    flow = createPlayFlow(session, { ...stores, play: store }, services.random);
    moveGuard.blockEarlyTouches();
    flow.startExercise(exercise);
    return true;
  }

  const store = createStore<PlayState>((set, get) => ({
    phase: { name: 'idle' },
    sceneId: GENERIC_SCENE_ID,
    isPaused: false,

    startStation(stationId) {
      const content = findStationContent(stores.stations.getState().customStations, stationId);
      if (!content || !isStationPlayable(content)) return false;
      return startSession(createStationSessionSource(content));
    },

    startPractice(plan) {
      const contents = getAllContents(stores.stations.getState().customStations);
      return startSession(createPracticeSessionSource(contents, plan));
    },

    submitMove(turnId, move) {
      const turn = getOpenTurn();
      if (!moveGuard.acceptMove(move) || turn?.id !== turnId) return null;
      const { hint } = stores.settings.getState().settings;
      const state = applyMove(turn.round, turn.state, move, hint);
      playEffect(state.status === 'correct' ? 'chime' : 'buzz');
      if (state.status === 'correct') services.haptics.signalSuccess();
      if (state.status !== 'open') session?.recordRound(turn.exercise, turn.roundIndex, state);
      flow?.updateTurn({ ...turn, state });
      return state;
    },

    replayPrompt() {
      const turn = getOpenTurn();
      if (turn) void flow?.speakThenAwaitMove(turn, getPromptScript(turn.round));
    },

    speakOption(cue) {
      const turn = getOpenTurn();
      if (turn && !moveGuard.isEarlyTouch()) void flow?.speakThenAwaitMove(turn, [cue]);
    },

    speakCard(cue) {
      const { phase } = get();
      setTimeout(() => {
        // A move since the touch has changed the phase, and its feedback must not be interrupted.
        if (get().phase === phase) get().speakOption(cue);
      }, CARD_SPEECH_DELAY_MS);
    },

    skipExample() {
      const { phase } = get();
      if (phase.name === 'turn' && phase.turn.roundIndex === null) flow?.finishTurn(phase.turn);
    },

    pausePlay() {
      set({ isPaused: true });
      stopSpeech();
    },

    resumePlay() {
      moveGuard.blockEarlyTouches();
      set({ isPaused: false });
      void flow?.runPhase();
    },

    stopPlay() {
      const { name } = get().phase;
      if (name === 'turn' || name === 'celebration') stopSpeech();
      session = null;
      flow = null;
      moveGuard.reset();
      set({ phase: { name: 'idle' }, isPaused: false });
    },
  }));

  stores.speech.subscribe((state, previous) => {
    if (state.isAppActive && !previous.isAppActive) void flow?.runPhase();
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

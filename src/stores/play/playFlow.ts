import type { Cue } from '@/domain/cue';
import { applyMove, getCorrectMove, INITIAL_ROUND_STATE } from '@/domain/rounds/applyMove';
import type { RandomSource, Round } from '@/domain/rounds/round';

import type { Exercise, PlaySession } from './playSession';
import type { PlayPhase, PlayStore, Turn } from './playState';
import { createTurnNarrator } from './turnNarrator';
import type { NoticesStore } from '../noticesStore';
import type { SpeechResult, SpeechStore } from '../speechStore';

const IDLE_TIMEOUT_MS = 8000;
const GESTURE_DURATION_MS = 2200;
const MAX_IDLE_REPEAT_COUNT = 2;

/** Unique across sessions, so that a gesture from an earlier session matches no turn. */
let lastTurnId = 0;

export interface PlayFlow {
  startExercise(exercise: Exercise): void;
  /** Stores `turn` and plays the script of its state. */
  updateTurn(turn: Turn): void;
  finishTurn(turn: Turn): void;
  /** Speaks `cues`, then repeats the prompt if the child stays idle. */
  speakThenAwaitMove(turn: Turn, cues: Cue[]): Promise<void>;
  /** Plays the script of the current phase from its start. */
  runPhase(): Promise<void>;
}

/**
 * Moves `session` through its phases. Every wait is a script of the speech store, so starting or
 * stopping a script cancels whatever was pending, and `runPhase` can resume from the state alone.
 */
export function createPlayFlow(
  session: PlaySession,
  { play, speech, notices }: { play: PlayStore; speech: SpeechStore; notices: NoticesStore },
  random: RandomSource,
): PlayFlow {
  const { speak, playEffect } = speech.getState();
  const narrator = createTurnNarrator(random);
  let idleRepeatCount = 0;

  function enterPhase(phase: PlayPhase): void {
    play.setState({ phase });
    void runPhase();
  }

  function updateTurn(turn: Turn): void {
    enterPhase({ name: 'turn', turn });
  }

  function startTurn(exercise: Exercise, round: Round, roundIndex: number | null): void {
    lastTurnId += 1;
    idleRepeatCount = 0;
    const state = INITIAL_ROUND_STATE;
    updateTurn({ id: lastTurnId, exercise, round, roundIndex, state, isGestureVisible: false });
  }

  function startExercise(exercise: Exercise): void {
    if (exercise.example) startTurn(exercise, exercise.example, null);
    else startRoundAfter(exercise, null);
  }

  function startRoundAfter(exercise: Exercise, previousIndex: number | null): void {
    const roundIndex = previousIndex === null ? 0 : previousIndex + 1;
    const round = exercise.rounds[roundIndex];
    if (round) startTurn(exercise, round, roundIndex);
    else finishExercise();
  }

  function finishTurn({ exercise, roundIndex }: Turn): void {
    if (roundIndex === null) session.recordExampleSeen(exercise);
    startRoundAfter(exercise, roundIndex);
  }

  function finishExercise(): void {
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
    const { exercise, roundIndex, state } = turn;
    const result = await speak(cues);
    if (result.status === 'failed' && state.status === 'open') {
      notices.getState().addNotice({ kind: 'audioSkipped', text: result.text });
      if (roundIndex !== null) session.recordRound(exercise, roundIndex, null);
      startRoundAfter(exercise, roundIndex);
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
    const { round, isGestureVisible } = turn;
    const cues = isGestureVisible
      ? [{ pauseMs: GESTURE_DURATION_MS }]
      : narrator.getOpeningScript(turn);
    if ((await speakForTurn(turn, cues)) !== 'finished') return;
    if (isGestureVisible) {
      playEffect('chime');
      const state = applyMove(round, turn.state, getCorrectMove(round), false);
      updateTurn({ ...turn, state, isGestureVisible: false });
    } else {
      updateTurn({ ...turn, isGestureVisible: true });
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
    const { phase, isPaused } = play.getState();
    if (isPaused) return;
    if (phase.name === 'turn') await runTurn(phase.turn);
    if (phase.name === 'celebration') {
      const { status } = await speak(narrator.getCelebrationScript());
      const exercise = status === 'finished' && session.buildNextExercise();
      if (exercise) startExercise(exercise);
    }
  }

  return { startExercise, updateTurn, finishTurn, speakThenAwaitMove, runPhase };
}

import type { StoreApi } from 'zustand/vanilla';

import type { Cue } from '@/domain/cue';
import type { Move, Round, RoundState } from '@/domain/rounds/round';
import type { ExerciseType } from '@/domain/schemas/exercise';
import type { PracticePlan } from '@/domain/schemas/practice';

import type { Exercise } from './playSession';

/** One presentation of a round. */
export interface Turn {
  /** Differs for every turn. A move that carries another turn's id is ignored. */
  id: number;
  exercise: Exercise;
  round: Round;
  /** Null for the worked example. */
  roundIndex: number | null;
  state: RoundState;
  /** Whether the animated hand is showing the move of the worked example. */
  isGestureVisible: boolean;
}

export type PlayPhase =
  | { name: 'idle' }
  | { name: 'turn'; turn: Turn }
  | { name: 'celebration'; plan: ExerciseType[]; completedTypes: ExerciseType[] }
  /** `starCount` is null after focused practice. */
  | { name: 'complete'; starCount: number | null };

export interface PlayState {
  phase: PlayPhase;
  sceneId: string;
  isPaused: boolean;
  /** Starts or resumes the active child's run. Returns false when the station cannot be played. */
  startStation(stationId: string): boolean;
  /** Returns false when `plan` gives no rounds. */
  startPractice(plan: PracticePlan): boolean;
  /** Returns the new state of the round, or null when the move was ignored. */
  submitMove(turnId: number, move: Move): RoundState | null;
  replayPrompt(): void;
  /** Says a touched picture or basket. */
  speakOption(cue: Cue): void;
  /** Says a touched card, one frame later. */
  speakCard(cue: Cue): void;
  skipExample(): void;
  pausePlay(): void;
  resumePlay(): void;
  stopPlay(): void;
}
export type PlayStore = StoreApi<PlayState>;

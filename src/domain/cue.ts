import type { MediaUri } from './schemas/mediaUri';

/** One clip of a spoken script, and what the screen shows while it plays. */
export interface ClipCue {
  audioUri: MediaUri;
  /** The word or sentence that the clip says. A round cannot be played without such a clip. */
  text?: string;
  /** The id of the picture, basket or button to highlight. */
  highlightId?: string;
  /** The number of words or units in the clip. One wagon lights as each starts. */
  stepCount?: number;
  /** Whether the wagons couple (blend) or uncouple (deletion) when the clip starts. */
  movesWagons?: boolean;
}

export interface PauseCue {
  pauseMs: number;
}

export type Cue = ClipCue | PauseCue;

import type { Level } from '../schemas/exercise';
import type { MediaUri } from '../schemas/mediaUri';
import type { DeletionTask, Item, Sentence } from '../schemas/station';

export type SoundExerciseType = 'opening' | 'closing';

export interface Basket {
  /** A unit such as `ba`, or a bare consonant such as `m`. Unique within a round. */
  sound: string;
  /** The Hebrew letter, pointed when the sound has a vowel. */
  label: string;
  audioUri: MediaUri;
}

export interface MatchingPair {
  itemIds: [string, string];
  /** The shared unit or consonant; null for a rhyme. */
  sound: string | null;
}

interface RoundShape<Type, Mode, Payload> {
  /** Unique within one exercise. */
  id: string;
  exerciseType: Type;
  mode: Mode;
  payload: Payload;
}

export type WordCountRound = RoundShape<'wordCount', 'choice', { sentence: Sentence }>;
export type SegmentRound = RoundShape<'segment', 'choice', { item: Item }>;
export type BlendRound = RoundShape<'blend', 'choice', { answer: Item; options: Item[] }>;
export type DeletionRound = RoundShape<
  'deletion',
  'choice',
  { task: DeletionTask; source: Item; answer: Item; options: Item[] }
>;
/** `pairs[0]` is the target. A small station may add a second pair, which is also correct. */
export type PairsRound = RoundShape<
  'rhyme' | SoundExerciseType,
  'pairs',
  { items: Item[]; pairs: [MatchingPair, ...MatchingPair[]] }
>;
/** `sound` is the `sound` of the basket that `item` belongs in. */
export type BasketRound = RoundShape<
  SoundExerciseType,
  'basket',
  { item: Item; sound: string; baskets: Basket[] }
>;

export type ChoiceRound = WordCountRound | SegmentRound | BlendRound | DeletionRound;
export type Round = ChoiceRound | PairsRound | BasketRound;

export type Move =
  | { kind: 'number'; value: number }
  | { kind: 'picture'; itemId: string }
  | { kind: 'pair'; draggedId: string; targetId: string }
  | { kind: 'basket'; sound: string };

export interface RoundState {
  status: 'open' | 'correct' | 'revealed';
  wrongMoves: Move[];
  isHintVisible: boolean;
  /** The correct move: the child's when `status` is `correct`, the shown one when `revealed`. */
  decidingMove: Move | null;
}

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** How strongly targets are preferred: 0 or absent is neutral, and 1 is the strongest. */
export interface ReviewWeights {
  byTargetId: Record<string, number>;
  /** Keyed by the consonant of the opening or closing sound. */
  byConsonant: Record<string, number>;
}

export interface RoundOptions {
  level: Level;
  random: RandomSource;
  reviewWeights?: ReviewWeights;
}

import type { ExerciseType } from './exercise';

/** What an adult chose for focused practice. */
export interface PracticePlan {
  exerciseType: ExerciseType;
  /** The consonant that every round targets. Applies to opening and closing only. */
  consonant: string | null;
  /** Whether opening sounds match by consonant alone, whatever the vowel. */
  isConsonantOnly: boolean;
}

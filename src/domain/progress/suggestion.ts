import { getAccuracyPercent, isConclusive } from './accuracy';
import type { LearningSummary } from './learningSummary';
import { getSkillInsights, type SkillInsight } from './skillInsights';
import { getWeakSounds, isSoundExercise, type SoundInsight } from './soundInsights';
import type { PracticePlan } from '../schemas/practice';

/** More weak sounds than this indicate a difficulty with the exercise, not with one sound. */
const MAX_SPECIFIC_SOUND_COUNT = 3;

export type Suggestion =
  | { kind: 'sound'; sound: SoundInsight; plan: PracticePlan }
  | { kind: 'skill'; skill: SkillInsight; plan: PracticePlan }
  /** Every conclusive skill is strong. */
  | { kind: 'onTrack' }
  /** No skill is conclusive yet. */
  | { kind: 'insufficient' };

/** Returns what to practise next: a specific weak sound, or else the least accurate skill. */
export function getSuggestion(summary: LearningSummary): Suggestion {
  const skills = getSkillInsights(summary);
  const [lowestSkill] = skills
    .filter((skill) => isConclusive(skill.recentScore))
    .sort((a, b) => getAccuracyPercent(a.recentScore) - getAccuracyPercent(b.recentScore));
  const weakSounds = getWeakSounds(summary);
  const [weakestSound] = weakSounds;
  const skillToPractise = lowestSkill?.rating === 'strong' ? undefined : lowestSkill;
  const isDifficultyGeneral =
    skillToPractise &&
    (weakSounds.length > MAX_SPECIFIC_SOUND_COUNT || skills.some(isWeakWithoutSounds));

  if (weakestSound && !isDifficultyGeneral) {
    return { kind: 'sound', sound: weakestSound, plan: createSoundPlan(weakestSound) };
  }
  if (skillToPractise) {
    const { exerciseType } = skillToPractise;
    const plan = { exerciseType, consonant: null, isConsonantOnly: false };
    return { kind: 'skill', skill: skillToPractise, plan };
  }
  return { kind: lowestSkill ? 'onTrack' : 'insufficient' };
}

/** A weak sound cannot explain a weak skill whose rounds target no sound. */
function isWeakWithoutSounds({ exerciseType, rating }: SkillInsight): boolean {
  return rating === 'weak' && !isSoundExercise(exerciseType);
}

export function createSoundPlan({ exerciseType, consonant }: SoundInsight): PracticePlan {
  return { exerciseType, consonant, isConsonantOnly: false };
}

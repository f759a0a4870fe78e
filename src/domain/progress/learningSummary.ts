import { formatISO } from 'date-fns/formatISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { z } from 'zod';

import { getConsonant } from '../phonology/phonemes';
import { isFirstTry, PRACTICE_STATION_ID, type Attempt } from '../schemas/attempt';
import { exerciseTypeSchema, levelSchema } from '../schemas/exercise';
import { idSchema } from '../schemas/primitives';
import { unitSchema } from '../schemas/station';

export const RECENT_ROUND_COUNT = 20;
export const WEEK_COUNT = 12;
const SOUND_ROUND_COUNT = 15;
const MISSED_TARGET_COUNT = 10;

const countSchema = z.int().min(0);
const consonantSchema = z.string().max(3);

// The two most numerous values are tuples, because the summary is written after every round.
/** `[roundCount, firstTryCount, lastPlayedTime]`, with the time in epoch milliseconds. */
const stationTallySchema = z.tuple([countSchema, countSchema, z.int()]);
type StationTally = z.infer<typeof stationTallySchema>;
/** `[roundCount, firstTryCount, weekKey]`; see `getWeekKey`. */
const weekTallySchema = z.tuple([countSchema, countSchema, z.string()]);
type WeekTally = z.infer<typeof weekTallySchema>;

/** Null for a first-try success; otherwise the consonant of the first miss, or '' if unknown. */
const soundOutcomeSchema = consonantSchema.nullable();
export type SoundOutcome = z.infer<typeof soundOutcomeSchema>;

/** The history of one exercise type over all stations and focused practice. Lists are oldest first. */
const skillHistorySchema = z.lazy(() =>
  z.object({
    /** Whether each of the last `RECENT_ROUND_COUNT` rounds was correct on the first try. */
    recentOutcomes: z.array(z.boolean()),
    /** The level of the last round. */
    level: levelSchema,
    /** The number of trailing `recentOutcomes` that were played at `level`. */
    levelRoundCount: countSchema,
    /** The last `WEEK_COUNT` weeks that have a round. */
    weeks: z.array(weekTallySchema),
    /** The last `SOUND_ROUND_COUNT` outcomes per target consonant. Opening and closing only. */
    sounds: z.record(consonantSchema, z.array(soundOutcomeSchema)),
    /** The last `MISSED_TARGET_COUNT` targets that were missed and not answered correctly since. */
    missedTargetIds: z.array(idSchema),
    /** Epoch milliseconds. */
    lastPlayedTime: z.int(),
  }),
);
type SkillHistory = z.infer<typeof skillHistorySchema>;

/** A fold of a child's attempts whose size does not grow with their number. */
export const learningSummarySchema = z.lazy(() =>
  z.object({
    stations: z.record(idSchema, z.partialRecord(exerciseTypeSchema, stationTallySchema)),
    skills: z.partialRecord(exerciseTypeSchema, skillHistorySchema),
  }),
);
export type LearningSummary = z.infer<typeof learningSummarySchema>;

export const EMPTY_SUMMARY: LearningSummary = { stations: {}, skills: {} };

const EMPTY_SKILL_HISTORY: SkillHistory = {
  recentOutcomes: [],
  level: 1,
  levelRoundCount: 0,
  weeks: [],
  sounds: {},
  missedTargetIds: [],
  lastPlayedTime: 0,
};

/** Returns the local date of the Sunday that starts the week of `date`, as `yyyy-MM-dd`. */
export function getWeekKey(date: Date): string {
  return formatISO(startOfWeek(date, { weekStartsOn: 0 }), { representation: 'date' });
}

/** Attempts must be added oldest first. */
export function addAttempt(summary: LearningSummary, attempt: Attempt): LearningSummary {
  const history = summary.skills[attempt.exerciseType] ?? EMPTY_SKILL_HISTORY;
  return {
    stations: addToStations(summary.stations, attempt),
    skills: { ...summary.skills, [attempt.exerciseType]: addToSkill(history, attempt) },
  };
}

function addToStations(
  stations: LearningSummary['stations'],
  attempt: Attempt,
): LearningSummary['stations'] {
  const { stationId, exerciseType } = attempt;
  if (stationId === PRACTICE_STATION_ID) return stations;
  const [roundCount, firstTryCount] = stations[stationId]?.[exerciseType] ?? [0, 0];
  const tally: StationTally = [
    roundCount + 1,
    firstTryCount + Number(isFirstTry(attempt)),
    Date.parse(attempt.at),
  ];
  return { ...stations, [stationId]: { ...stations[stationId], [exerciseType]: tally } };
}

function addToSkill(history: SkillHistory, attempt: Attempt): SkillHistory {
  const previousLevelRoundCount = history.level === attempt.level ? history.levelRoundCount : 0;
  return {
    recentOutcomes: [...history.recentOutcomes, isFirstTry(attempt)].slice(-RECENT_ROUND_COUNT),
    level: attempt.level,
    levelRoundCount: Math.min(previousLevelRoundCount + 1, RECENT_ROUND_COUNT),
    weeks: addToWeeks(history.weeks, attempt),
    sounds: addToSounds(history.sounds, attempt),
    missedTargetIds: updateMissedTargets(history.missedTargetIds, attempt),
    lastPlayedTime: Date.parse(attempt.at),
  };
}

function addToWeeks(weeks: WeekTally[], attempt: Attempt): WeekTally[] {
  const weekKey = getWeekKey(new Date(attempt.at));
  const [roundCount, firstTryCount] = weeks.find(([, , key]) => key === weekKey) ?? [0, 0];
  const tally: WeekTally = [roundCount + 1, firstTryCount + Number(isFirstTry(attempt)), weekKey];
  return [...weeks.filter(([, , key]) => key !== weekKey), tally].slice(-WEEK_COUNT);
}

function addToSounds(sounds: SkillHistory['sounds'], attempt: Attempt): SkillHistory['sounds'] {
  if (attempt.targetSound === null) return sounds;
  const consonant = getConsonant(attempt.targetSound);
  const outcome = isFirstTry(attempt) ? null : getChosenConsonant(attempt);
  const outcomes = [...(sounds[consonant] ?? []), outcome].slice(-SOUND_ROUND_COUNT);
  return { ...sounds, [consonant]: outcomes };
}

function getChosenConsonant(attempt: Attempt): string {
  const chosenUnit = unitSchema.safeParse(attempt.wrongAnswers[0]);
  return chosenUnit.success ? getConsonant(chosenUnit.data) : '';
}

function updateMissedTargets(missedTargetIds: string[], attempt: Attempt): string[] {
  const otherIds = missedTargetIds.filter((id) => !attempt.targetIds.includes(id));
  if (isFirstTry(attempt)) return otherIds;
  return [...otherIds, ...attempt.targetIds].slice(-MISSED_TARGET_COUNT);
}

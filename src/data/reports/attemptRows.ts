import { format } from 'date-fns/format';

import { formatSound } from '@/domain/phonology/letters';
import type { CsvRow } from '@/domain/reports/csv';
import { isFirstTry, PRACTICE_STATION_ID, type Attempt } from '@/domain/schemas/attempt';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { StationContent } from '@/domain/schemas/station';

import { EXERCISE_NAMES, GROUP_NAMES } from '../strings/commonStrings';
import { PRACTICE_STRINGS } from '../strings/practiceStrings';
import { CSV_STRINGS } from '../strings/reportStrings';

/** The display text of the ids that attempts refer to. */
export interface ContentIndex {
  titleByStationId: Map<string, string>;
  textByTargetId: Map<string, string>;
}

export function createContentIndex(contents: StationContent[]): ContentIndex {
  const titleByStationId = new Map<string, string>([[PRACTICE_STATION_ID, PRACTICE_STRINGS.title]]);
  const textByTargetId = new Map<string, string>();
  for (const { station, items, deletionItems, sentences } of contents) {
    titleByStationId.set(station.id, station.title);
    for (const { id, word } of [...items, ...deletionItems]) textByTargetId.set(id, word);
    for (const { id, text } of sentences) textByTargetId.set(id, text);
  }
  return { titleByStationId, textByTargetId };
}

function formatTargets(targetIds: string[], index: ContentIndex): string {
  return targetIds.map((id) => index.textByTargetId.get(id) ?? CSV_STRINGS.deletedWord).join(' + ');
}

function formatWrongAnswer(attempt: Attempt, answer: string, index: ContentIndex): string {
  switch (attempt.exerciseType) {
    case 'wordCount':
    case 'segment':
      return answer;
    case 'opening':
    case 'closing':
      return formatSound(answer);
    case 'rhyme':
    case 'blend':
    case 'deletion':
      return formatTargets(answer.split('+'), index);
  }
}

function formatOutcome(attempt: Attempt): string {
  if (isFirstTry(attempt)) return CSV_STRINGS.firstTry;
  return attempt.correct ? CSV_STRINGS.laterTry : CSV_STRINGS.revealed;
}

/** Returns the cells of `attempt` in the order of `CSV_HEADERS`, with the time in local time. */
export function createAttemptRow(
  profile: ChildProfile,
  attempt: Attempt,
  index: ContentIndex,
): CsvRow {
  const time = Date.parse(attempt.at);
  return [
    profile.name,
    GROUP_NAMES[profile.group],
    format(time, 'yyyy-MM-dd'),
    format(time, 'HH:mm:ss'),
    index.titleByStationId.get(attempt.stationId) ?? CSV_STRINGS.deletedStation,
    EXERCISE_NAMES[attempt.exerciseType],
    attempt.level,
    attempt.roundIndex + 1,
    formatTargets(attempt.targetIds, index),
    attempt.targetSound === null ? '' : formatSound(attempt.targetSound),
    formatOutcome(attempt),
    attempt.tries,
    attempt.wrongAnswers.map((answer) => formatWrongAnswer(attempt, answer, index)).join(' | '),
  ];
}

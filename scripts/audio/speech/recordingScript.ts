import { formatSound } from '@/domain/phonology/letters';
import { getUnits, getVowel } from '@/domain/phonology/phonemes';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/domain/reports/csv';

import type { SpeechStyle } from './planSpeech';
import type { SpeechClip } from './speechClips';

const HEADER = ['שם הקובץ', 'טקסט', 'איך להקריא', 'תעתיק'];

const DIRECTIONS: Record<Exclude<SpeechStyle, 'units'>, string> = {
  word: 'לאט ובבירור, בטון של סוף משפט.',
  sentence: 'בבירור, עם הפסקה קצרה אחרי כל מילה, כדי שיהיה אפשר לספור את המילים.',
  narration: 'בחום ובקצב טבעי, כמו גננת שמדברת אל ילדים.',
  praise: 'בשמחה ובקצרה, פחות משנייה.',
};

function getDirection({ phonemes, style }: SpeechClip): string {
  if (style !== 'units') return DIRECTIONS[style];
  const units = getUnits(phonemes);
  if (units.length > 1) {
    const spelledUnits = units.map(formatSound).join(' – ');
    return `כל צליל לחוד, עם הפסקה של חצי שנייה בין הצלילים: ${spelledUnits}`;
  }
  return getVowel(phonemes) ? 'הצליל בלבד, לא שם האות.' : 'העיצור בלבד, בלי תנועה ובלי שם האות.';
}

/** Formats `clips` as a CSV file for a Hebrew-speaking narrator. */
export function formatRecordingScript(clips: readonly SpeechClip[]): string {
  const rows = clips.map((clip) => [
    clip.clipId,
    clip.text,
    getDirection(clip),
    // Without the slashes, a spreadsheet would hide a leading stress mark.
    `/${clip.phonemes}/`,
  ]);
  return BYTE_ORDER_MARK + formatCsvRows([HEADER, ...rows]);
}

import { findAndroidNameCollisions } from '../../../scripts/assets/androidResourceNames';
import { readTextFile } from '../../../scripts/assets/files';
import {
  AUDIO_MAP_PATH,
  AUDIO_TIMINGS_PATH,
  type ClipRecord,
  generateAudioMap,
  generateAudioTimings,
  getAudioStatus,
  getClipPath,
  listExistingClipIds,
  readAudioManifest,
  readClipFile,
} from '../../../scripts/audio/audioOutputs';
import { listMusicSources } from '../../../scripts/audio/music/musicSources';
import {
  getTimingCount,
  listSpeechClips,
  readSpeechContent,
} from '../../../scripts/audio/speech/speechClips';
import { listSpeechSources } from '../../../scripts/audio/speech/speechSources';

const MAX_TOTAL_BYTES = 12_000_000;
const MIN_RMS_DB = -30;
const MAX_PEAK_DB = -0.5;

const manifest = readAudioManifest();

function findClipIds(isMatch: (record: ClipRecord, clipId: string) => boolean): string[] {
  return Object.entries(manifest)
    .filter(([clipId, record]) => isMatch(record, clipId))
    .map(([clipId]) => clipId);
}

describe('committed clips (regenerate with `npm run build:speech` and `npm run build:music`)', () => {
  const status = getAudioStatus([...listSpeechSources(), ...listMusicSources()], manifest);

  test('every source has a clip', () => {
    expect(status.missing).toEqual([]);
  });

  test('every clip has a source', () => {
    expect(status.unused).toEqual([]);
  });

  test('every clip is the unmodified output of the current version of its source', () => {
    expect(status.stale).toEqual([]);
  });

  test.each([
    [AUDIO_MAP_PATH, generateAudioMap],
    [AUDIO_TIMINGS_PATH, generateAudioTimings],
  ])('%s matches the manifest', (filePath, generateContent) => {
    expect(readTextFile(filePath).replaceAll('\r\n', '\n')).toBe(generateContent(manifest));
  });

  test('no two clips share an Android resource name', () => {
    expect(findAndroidNameCollisions(listExistingClipIds().map(getClipPath))).toEqual([]);
  });

  test('the clips total less than 12 MB', () => {
    const totalBytes = listExistingClipIds().reduce((sum, id) => sum + readClipFile(id).length, 0);

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});

describe('decoded levels', () => {
  test('no clip is silent', () => {
    expect(findClipIds((record) => record.rmsDb < MIN_RMS_DB)).toEqual([]);
  });

  test('no clip is clipped', () => {
    expect(findClipIds((record) => record.peakDb > MAX_PEAK_DB)).toEqual([]);
  });
});

describe('timings', () => {
  test('there is one start time per word of a sentence and per unit of a segmented word', () => {
    const mismatchedClips = listSpeechClips(readSpeechContent()).filter(
      (clip) => (manifest[clip.clipId]?.startsMs?.length ?? 0) !== getTimingCount(clip),
    );

    expect(mismatchedClips).toEqual([]);
  });

  test('start times ascend within the duration of their clip', () => {
    const invalidIds = findClipIds(({ startsMs = [], durationMs }) =>
      startsMs.some((startMs, index) => startMs >= (startsMs[index + 1] ?? durationMs)),
    );

    expect(invalidIds).toEqual([]);
  });

  test('every praise clip is shorter than one second', () => {
    const longIds = findClipIds(
      ({ durationMs }, clipId) => clipId.startsWith('prompts/praise_') && durationMs >= 1000,
    );

    expect(longIds).toEqual([]);
  });
});

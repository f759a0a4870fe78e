import Papa from 'papaparse';

import { formatRecordingScript } from '../speech/recordingScript';
import { listSpeechClips, type SpeechClip, type SpeechContent } from '../speech/speechClips';
import { createSyntheticSource } from '../speech/synthesizeSpeech';

const SUN = { id: 'sun', word: 'שֶׁמֶשׁ', phonemes: "'she.me.sh" };
const CONTENT: SpeechContent = {
  lexicon: [SUN],
  stations: [],
  prompts: { greeting: { text: 'שָׁלוֹם, יְלָדִים!', phonemes: "sha.'lo.m , ye.la.'di.m !" } },
};

function getClip(clipId: string): SpeechClip {
  const clip = listSpeechClips(CONTENT).find((candidate) => candidate.clipId === clipId);
  if (!clip) throw new Error(`No clip has the id "${clipId}"`);
  return clip;
}

describe('listSpeechClips', () => {
  test('lists a whole and a segmented clip for a lexicon entry', () => {
    const clips = listSpeechClips(CONTENT).filter((clip) => clip.text === SUN.word);

    expect(clips.map((clip) => clip.clipId)).toEqual(['words/sun', 'segmented/sun']);
  });

  test('spells the glottal onset as q in a clip id', () => {
    expect(getClip('units/qa').phonemes).toBe('?a');
  });

  test('lists no bare glottal onset', () => {
    expect(listSpeechClips(CONTENT).map((clip) => clip.clipId)).not.toContain('units/q');
  });

  test('rejects a duplicate id', () => {
    expect(() => listSpeechClips({ ...CONTENT, lexicon: [SUN, SUN] })).toThrow('"words/sun"');
  });
});

describe('the source hash of a synthetic clip', () => {
  const clip = getClip('words/sun');
  const { sourceHash } = createSyntheticSource(clip);

  test('changes with the stress', () => {
    const changedClip = { ...clip, phonemes: "she.'me.sh" };

    expect(createSyntheticSource(changedClip).sourceHash).not.toBe(sourceHash);
  });

  test('does not change with the spelling', () => {
    expect(createSyntheticSource({ ...clip, text: 'שמש' }).sourceHash).toBe(sourceHash);
  });
});

describe('formatRecordingScript', () => {
  function getRow(clipId: string): string[] | undefined {
    return Papa.parse<string[]>(formatRecordingScript([getClip(clipId)])).data[1];
  }

  test('starts with a byte order mark', () => {
    expect(formatRecordingScript([])[0]).toBe('\uFEFF');
  });

  test('keeps a text with a comma in one column', () => {
    expect(getRow('prompts/greeting')?.slice(0, 2)).toEqual([
      'prompts/greeting',
      CONTENT.prompts.greeting?.text,
    ]);
  });

  test('lists the units of a segmented word in its direction', () => {
    expect(getRow('segmented/sun')?.[2]?.normalize()).toContain('שֶׁ – מֶ – שׁ'.normalize());
  });
});

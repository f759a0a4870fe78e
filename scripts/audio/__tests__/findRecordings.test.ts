import { findRecordings } from '../speech/findRecordings';

const CLIP_IDS = new Set(['words/sun', 'segmented/sun']);

test.each(['wav', 'flac', 'm4a', 'mp3', 'WAV'])(
  'a .%s file is matched to its clip',
  (extension) => {
    const audioFile = `words/sun.${extension}`;

    expect(findRecordings([audioFile], CLIP_IDS).get('words/sun')).toEqual({ audioFile });
  },
);

test('a JSON file with the name of a recording is its sidecar', () => {
  const recordings = findRecordings(['segmented/sun.json', 'segmented/sun.wav'], CLIP_IDS);

  expect(recordings.get('segmented/sun')?.sidecarFile).toBe('segmented/sun.json');
});

test('the README and hidden files are ignored', () => {
  expect(findRecordings(['README.md', 'words/.DS_Store'], CLIP_IDS).size).toBe(0);
});

test.each([
  [['words/snu.wav'], 'words/snu.wav: no spoken clip has the id "words/snu"'],
  [['words/sun.ogg'], 'words/sun.ogg: expected one of the extensions'],
  [['words/sun.mp3', 'words/sun.wav'], 'words/sun.wav: words/sun.mp3 has the same clip id'],
  [['segmented/sun.json'], 'segmented/sun.json: no recording has the same name'],
])('%j is rejected with an error that names the file', (files, message) => {
  expect(() => findRecordings(files, CLIP_IDS)).toThrow(message);
});

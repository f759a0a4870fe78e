import { formatPho, getStartTimesMs, type Phone } from '../speech/phones';
import { planSpeech, type SpeechStyle } from '../speech/planSpeech';

function planUnpaddedSpeech(phonemes: string, style: SpeechStyle): Phone[] {
  return planSpeech(phonemes, style).slice(1, -1);
}

function getSymbols(phonemes: string, style: SpeechStyle): string {
  return planUnpaddedSpeech(phonemes, style)
    .map((phone) => phone.symbol)
    .join(' ');
}

function getPitchesHz(phonemes: string, style: SpeechStyle): number[] {
  return planSpeech(phonemes, style)
    .flatMap((phone) => phone.pitchPoints ?? [])
    .map(([, frequencyHz]) => frequencyHz);
}

function getMarkedTimesMs(phones: Phone[]): number[] {
  return getStartTimesMs(phones).filter((_, index) => phones[index]?.isTimingMark);
}

describe('a word', () => {
  test('becomes a .pho file with padding, durations and pitch points', () => {
    expect(formatPho(planSpeech("sha.'lo.m", 'word')).split('\n')).toEqual([
      '_ 80',
      'S 150',
      'a 110 50 180',
      'l 95',
      'o 230 25 220 100 155',
      'm 124',
      '_ 120',
      '',
    ]);
  });

  test.each([
    ["'xa.tsi.r", 'X a Ts i R'],
    ["'chi.p.s", 'tS i p s'],
    ["ji.'ra.fa", 'dZ i R a f a'],
    ["'ye.le.d", 'j e l e d'],
    ["ga.'ra.zh", 'g a R a Z'],
  ])('%s maps to the hb2 symbols %s', (phonemes, symbols) => {
    expect(getSymbols(phonemes, 'word')).toBe(symbols);
  });

  test.each([
    ["'la.y.la", 'l ai l a'],
    ["sh.'te.y", 'S t ei'],
    ["'no.y", 'n oi'],
    ["'ni.y", 'n i'],
  ])('%s merges its syllable-final y into the vowel', (phonemes, symbols) => {
    expect(getSymbols(phonemes, 'word')).toBe(symbols);
  });

  test('keeps a y that has its own vowel', () => {
    expect(getSymbols("'ba.yi.t", 'word')).toBe('b a j i t');
  });

  test('drops a glottal onset that has no vowel', () => {
    expect(getSymbols("ma.?.'ya.n", 'word')).toBe('m a j a n');
  });

  test('has unstressed vowels 4 dB below the stressed vowel', () => {
    const levelsDb = planSpeech("ba.'na.na", 'word').flatMap((phone) => phone.levelDb ?? []);

    expect(levelsDb).toEqual([-4, 0, -4]);
  });

  test('has a longer stressed vowel than its final unstressed vowel', () => {
    const durationsMs = planUnpaddedSpeech("'ko.va", 'word').map((phone) => phone.durationMs);

    expect(durationsMs).toEqual([115, 190, 95, 140]);
  });

  test('amplifies a weak final consonant', () => {
    expect(planUnpaddedSpeech("'ko.f", 'word').at(-1)?.gainDb).toBe(4);
  });
});

describe('a segmented word', () => {
  test('sustains a bare continuant without a vowel', () => {
    expect(planUnpaddedSpeech('s', 'units')).toMatchObject([{ symbol: 's', durationMs: 260 }]);
  });

  test.each(['t', 'b', 'h', 'y'])('releases a bare %s into a short vowel', (consonant) => {
    expect(planUnpaddedSpeech(consonant, 'units')[1]).toMatchObject({
      symbol: 'e',
      durationMs: 55,
    });
  });

  test('speaks a syllable-final y as a unit of its own', () => {
    expect(getSymbols("'la.y.la", 'units')).toBe('l a _ j e _ l a');
  });

  test('marks the start of each unit, 550 ms after the end of the previous one', () => {
    expect(getMarkedTimesMs(planSpeech("pa.'ra", 'units'))).toEqual([80, 80 + 115 + 230 + 550]);
  });

  test('falls in pitch on the last unit only', () => {
    expect(getPitchesHz("pa.'ra", 'units')).toEqual([220, 198, 220, 155]);
  });
});

describe('a sentence', () => {
  test('pauses between words', () => {
    expect(getSymbols("'da.g 'za.z", 'sentence')).toBe('d a g _ z a z');
  });

  test('marks the start of each word', () => {
    expect(getMarkedTimesMs(planSpeech("'mi 'ba", 'sentence'))).toEqual([80, 80 + 81 + 162 + 200]);
  });

  test('declines in pitch from word to word', () => {
    expect(getPitchesHz("'ma 'ma 'ma", 'sentence').slice(0, 3)).toEqual([233, 220, 206]);
  });
});

describe('narration', () => {
  test('pauses at boundary tokens only', () => {
    expect(getSymbols("'ke.n , 'ze 'po .", 'narration')).toBe('k e n _ z e p o');
  });

  test('rises at the end of a question', () => {
    expect(getPitchesHz("'mi ??", 'narration')).toEqual([220, 261]);
  });

  test('reads a single question mark in a word as the glottal onset', () => {
    expect(getSymbols("'?o.r", 'narration')).toBe('? o R');
  });

  test('leaves a word without a stress mark unaccented', () => {
    expect(planUnpaddedSpeech("?a.l 'ze", 'narration')[1]?.levelDb).toBe(-4);
  });
});

describe('an invalid transcription', () => {
  test.each(["'wa.fe.l", "'a.ba", "sha..'lo.m", "'sho.lom"])('%s is named in the error', (word) => {
    expect(() => planSpeech(word, 'word')).toThrow(`in "${word}"`);
  });

  test('with two adjacent boundary tokens is rejected', () => {
    expect(() => planSpeech("'ke.n , .", 'narration')).toThrow('No word precedes "."');
  });
});

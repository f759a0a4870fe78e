import { EFFECTS } from '../music/effects';
import { encodeMidi, encodeVariableLength } from '../music/encodeMidi';
import { getScoreDurationMs, parseNotes } from '../music/score';
import { THEME } from '../music/theme';

describe('parseNotes', () => {
  test('starts each note after the previous note or rest', () => {
    expect(parseNotes('C4:.5 - | F#4:2').notes).toEqual([
      { key: 60, startBeat: 0, beatCount: 0.5 },
      { key: 66, startBeat: 1.5, beatCount: 2 },
    ]);
  });

  test('starts the notes of a chord together', () => {
    expect(parseNotes('C4+E4').notes.map((note) => note.startBeat)).toEqual([0, 0]);
  });

  test.each(['H4', 'C4:0', 'C4:long'])('rejects the token %s', (token) => {
    expect(() => parseNotes(token)).toThrow(`"${token}"`);
  });
});

describe('encodeMidi', () => {
  test.each([
    [0, [0x00]],
    [127, [0x7f]],
    [128, [0x81, 0x00]],
    [16_384, [0x81, 0x80, 0x00]],
  ])('encodes the delta time %i as %j', (value, bytes) => {
    expect(encodeVariableLength(value)).toEqual(bytes);
  });

  test('writes a header and one track with tempo, program, reverb and note events', () => {
    const track = { instrument: 'marimba', velocity: 100, articulation: 1, notes: 'C4' } as const;

    expect(encodeMidi({ beatsPerMinute: 120, tracks: [track] }).toString('hex')).toBe(
      [
        '4d54686400000006' + '0000000101e0',
        '4d54726b0000001c',
        '00ff510307a120',
        '00c00c',
        '00b05b30',
        '00903c64',
        '8360803c00',
        '9640ff2f00',
      ].join(''),
    );
  });
});

describe('the theme', () => {
  test.each(THEME.tracks)('has 24 whole bars in the $instrument track', ({ notes }) => {
    expect(parseNotes(notes).beatCount).toBe(96);
  });

  test.each(THEME.tracks)('rests on the last beat of the $instrument track', ({ notes }) => {
    const endBeats = parseNotes(notes).notes.map((note) => note.startBeat + note.beatCount);

    expect(Math.max(...endBeats)).toBeLessThanOrEqual(95);
  });

  test('is a whole number of AAC frames long at 48 kHz', () => {
    expect(Math.round(getScoreDurationMs(THEME) * 48) % 1024).toBe(0);
  });
});

test.each(Object.entries(EFFECTS))(
  'the %s effect starts every note before its end',
  (_, effect) => {
    const startBeats = effect.tracks.flatMap((track) =>
      parseNotes(track.notes).notes.map((note) => note.startBeat),
    );

    expect((Math.max(...startBeats) * 60_000) / effect.beatsPerMinute).toBeLessThan(
      effect.durationMs,
    );
  },
);

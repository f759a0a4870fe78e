import type { Score } from './score';

interface Chord {
  root: string;
  fifth: string;
  voicing: string;
}

const C: Chord = { root: 'C3', fifth: 'G2', voicing: 'G3+C4+E4' };
const Dm: Chord = { root: 'D3', fifth: 'A2', voicing: 'A3+D4+F4' };
const Em: Chord = { root: 'E2', fifth: 'B2', voicing: 'G3+B3+E4' };
const F: Chord = { root: 'F2', fifth: 'C3', voicing: 'A3+C4+F4' };
const G: Chord = { root: 'G2', fifth: 'D3', voicing: 'G3+B3+D4' };
const Am: Chord = { root: 'A2', fifth: 'E2', voicing: 'A3+C4+E4' };

/** Three sections of eight bars in 4/4: verse, bridge and reprise. One chord per bar. */
const CHORDS = [
  ...[C, C, F, C, Am, Dm, G, G],
  ...[F, C, Dm, Am, F, Em, Dm, G],
  ...[C, C, F, C, Am, Dm, G, C],
];

const VERSE_OPENING = `
  E5:.5 G5:.5 G5 E5:.5 D5:.5 C5 | D5:.5 E5:.5 G4 G4 - |
  A4:.5 C5:.5 F5 A5:.5 G5:.5 F5 | E5:.5 D5:.5 E5 G5 - |
  E5:.5 A5:.5 A5 E5:.5 D5:.5 C5 | D5:.5 E5:.5 F5 A4 - |`;
const VERSE_ENDING = 'B4:.5 C5:.5 D5 G5:.5 F5:.5 E5 | D5:2 -:2 |';
const REPRISE_ENDING = 'G5:.5 F5:.5 D5 B4:.5 G4:.5 D5 | C5:2 -:2 |';
const BRIDGE = `
  A4:1.5 C5:.5 F5:2 | E5:1.5 C5:.5 G4:2 | F4 A4 D5 F5 | E5:3 - |
  A5:1.5 G5:.5 F5 C5 | G5:1.5 E5:.5 B4:2 | A4 D5 F5 E5 | D5:2 B4 - |`;

/** Fills the rests at the ends of the melody's phrases. */
const ANSWERS = `
  -:12 | -:3 C6:.5 E6:.5 | -:12 | -:2 G5:.5 B5:.5 D6 |
  -:12 | -:2 A5:.5 C6:.5 E6 | -:12 | -:3 D6:.5 B5:.5 |
  -:4 | -:3 E6:.5 C6:.5 | -:4 | -:3 C6:.5 E6:.5 | -:4 | -:3 D6:.5 F6:.5 | -:4 | E6:.5 G6:.5 C6 -:2`;

const BAR_COUNT = CHORDS.length;

/**
 * The last beat is a rest in every track, so a player that leaves a short gap between repeats
 * interrupts no note. At 108 beats per minute the loop is a whole number of AAC frames.
 */
export const THEME: Score = {
  beatsPerMinute: 108,
  tracks: [
    {
      instrument: 'marimba',
      velocity: 88,
      notes: `${VERSE_OPENING} ${VERSE_ENDING} -:32 ${VERSE_OPENING} ${REPRISE_ENDING}`,
    },
    { instrument: 'clarinet', velocity: 62, articulation: 0.95, notes: `-:32 ${BRIDGE} -:32` },
    {
      instrument: 'flute',
      velocity: 50,
      articulation: 0.8,
      notes: `-:64 ${VERSE_OPENING} ${REPRISE_ENDING}`,
    },
    { instrument: 'celesta', velocity: 58, notes: ANSWERS },
    {
      instrument: 'acousticBass',
      velocity: 72,
      notes: CHORDS.map(({ root, fifth }) => `${root} - ${fifth} -`).join(' | '),
    },
    {
      instrument: 'nylonGuitar',
      velocity: 52,
      articulation: 0.6,
      notes: CHORDS.map(({ voicing }, barIndex) =>
        barIndex < BAR_COUNT - 1 ? `- ${voicing} - ${voicing}` : `- ${voicing} ${voicing} -`,
      ).join(' | '),
    },
    {
      instrument: 'drums',
      velocity: 38,
      notes: `${'cabasa:.5 maracas:.5 '.repeat(BAR_COUNT * 4 - 1)} -`,
    },
  ],
};

import type { Score } from './score';

export interface Effect extends Score {
  /** The clip is cut to this length. */
  durationMs: number;
  fadeOutMs: number;
  rmsDb: number;
}

/** The pitched effects are in C major, like the theme that they play over. */
export const EFFECTS: Record<string, Effect> = {
  chime: {
    durationMs: 700,
    fadeOutMs: 380,
    rmsDb: -22,
    beatsPerMinute: 180,
    tracks: [
      { instrument: 'celesta', velocity: 100, notes: 'E5:.25 G5:.25 C6+E6:1.5' },
      { instrument: 'glockenspiel', velocity: 55, notes: '-:.5 C6:1.5' },
    ],
  },
  buzz: {
    durationMs: 480,
    fadeOutMs: 140,
    rmsDb: -26,
    beatsPerMinute: 150,
    tracks: [
      { instrument: 'bassoon', velocity: 52, articulation: 0.8, notes: 'G3:.45 E3:.6' },
      { instrument: 'marimba', velocity: 45, notes: 'G4:.45 E4:.6' },
    ],
  },
  whistle: {
    durationMs: 1100,
    fadeOutMs: 220,
    rmsDb: -22,
    beatsPerMinute: 120,
    tracks: [
      { instrument: 'panFlute', velocity: 90, notes: 'E5+G5:.42 -:.18 E5+G5:1.3' },
      { instrument: 'calliope', velocity: 55, notes: 'E5+G5:.42 -:.18 E5+G5:1.3' },
    ],
  },
  pop: {
    durationMs: 150,
    fadeOutMs: 90,
    rmsDb: -26,
    beatsPerMinute: 120,
    tracks: [
      { instrument: 'marimba', velocity: 85, notes: 'G5:.2' },
      { instrument: 'drums', velocity: 40, notes: 'lowWoodBlock:.2' },
    ],
  },
  star: {
    durationMs: 600,
    fadeOutMs: 380,
    rmsDb: -23,
    beatsPerMinute: 180,
    tracks: [
      { instrument: 'glockenspiel', velocity: 80, notes: 'G5:.15 G6:1.5' },
      { instrument: 'celesta', velocity: 85, notes: '-:.15 C6+G6:1.5' },
    ],
  },
  fanfare: {
    durationMs: 2100,
    fadeOutMs: 450,
    rmsDb: -21,
    beatsPerMinute: 150,
    tracks: [
      {
        instrument: 'trumpet',
        velocity: 78,
        notes: 'G4:.25 C5:.25 E5:.5 D5:.25 F5:.25 A5:.5 G5:2.4',
      },
      { instrument: 'frenchHorn', velocity: 72, notes: 'C4+E4 D4+F4 E4+G4+C5:2.4' },
      { instrument: 'pizzicatoStrings', velocity: 85, notes: 'C3 G2 C3:2' },
      { instrument: 'glockenspiel', velocity: 62, notes: '-:2 C6:.25 E6:.25 G6:.25 C7:1.5' },
      { instrument: 'drums', velocity: 55, notes: '-:2 triangle+tambourine' },
    ],
  },
  ride: {
    durationMs: 1500,
    fadeOutMs: 260,
    rmsDb: -26,
    beatsPerMinute: 160,
    tracks: [
      { instrument: 'drums', velocity: 96, notes: 'cabasa '.repeat(4) },
      {
        instrument: 'drums',
        velocity: 66,
        notes: '-:.25 maracas:.25 cabasa:.25 maracas:.25 '.repeat(4),
      },
      { instrument: 'drums', velocity: 52, notes: 'lowTom:.5 lowWoodBlock:.5 '.repeat(4) },
      { instrument: 'pizzicatoStrings', velocity: 62, notes: 'C3 G3 C3 G3' },
    ],
  },
};

/** General MIDI program numbers, counted from 0. */
export const PROGRAMS = {
  celesta: 8,
  glockenspiel: 9,
  marimba: 12,
  nylonGuitar: 24,
  acousticBass: 32,
  pizzicatoStrings: 45,
  trumpet: 56,
  frenchHorn: 60,
  bassoon: 70,
  clarinet: 71,
  flute: 73,
  panFlute: 75,
  calliope: 82,
} as const;

/** General MIDI percussion keys. */
const DRUM_KEYS: Record<string, number> = {
  lowTom: 45,
  tambourine: 54,
  cabasa: 69,
  maracas: 70,
  highWoodBlock: 76,
  lowWoodBlock: 77,
  triangle: 81,
};

const SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const ACCIDENTALS: Record<string, number> = { '#': 1, b: -1 };

export interface Track {
  instrument: keyof typeof PROGRAMS | 'drums';
  /** MIDI velocity, 1 to 127. */
  velocity: number;
  /** The sounding fraction of each note's length. The default is 0.9. */
  articulation?: number;
  /**
   * Space-delimited `pitch:beats` tokens. The pitch is a note (`F#4`), a chord (`C4+E4`), a drum
   * name or `-` for a rest. The length defaults to one beat. `|` marks a bar line and is ignored.
   */
  notes: string;
}

export interface Score {
  beatsPerMinute: number;
  tracks: Track[];
}

export interface Note {
  key: number;
  startBeat: number;
  beatCount: number;
}

function parseKey(name: string): number {
  const drumKey = DRUM_KEYS[name];
  if (drumKey !== undefined) return drumKey;
  const [, letter = '', accidental = '', octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  const semitone = SEMITONES[letter];
  if (semitone === undefined) throw new Error(`Invalid note name "${name}"`);
  return (Number(octave) + 1) * 12 + semitone + (ACCIDENTALS[accidental] ?? 0);
}

/** Parses `Track.notes`. The returned `beatCount` is the track's length, rests included. */
export function parseNotes(notation: string): { notes: Note[]; beatCount: number } {
  const notes: Note[] = [];
  let startBeat = 0;
  for (const token of notation.match(/[^\s|]+/g) ?? []) {
    const [pitch = '', length = '1'] = token.split(':');
    const beatCount = Number(length);
    if (!(beatCount > 0)) throw new Error(`Invalid note length in "${token}"`);
    const names = pitch === '-' ? [] : pitch.split('+');
    notes.push(...names.map((name) => ({ key: parseKey(name), startBeat, beatCount })));
    startBeat += beatCount;
  }
  return { notes, beatCount: startBeat };
}

/** Returns the length of the longest track of `score`. */
export function getScoreDurationMs({ tracks, beatsPerMinute }: Score): number {
  const beatCount = Math.max(...tracks.map((track) => parseNotes(track.notes).beatCount));
  return (beatCount * 60_000) / beatsPerMinute;
}

import { parseNotes, PROGRAMS, type Score, type Track } from './score';

const TICKS_PER_BEAT = 480;
const DRUM_CHANNEL = 9;
const DEFAULT_ARTICULATION = 0.9;
/** fluidsynth stops rendering at the last event, so the file extends past the last note. */
const TAIL_BEAT_COUNT = 6;

const STATUS = { noteOff: 0x80, noteOn: 0x90, controlChange: 0xb0, programChange: 0xc0 };
const REVERB_SEND = { controller: 91, value: 48 };
const SET_TEMPO = [0xff, 0x51, 0x03];
const END_OF_TRACK = [0xff, 0x2f, 0x00];

interface MidiEvent {
  tick: number;
  bytes: number[];
}

function encodeBigEndian(value: number, byteCount: number): number[] {
  const buffer = Buffer.alloc(byteCount);
  buffer.writeUIntBE(value, 0, byteCount);
  return [...buffer];
}

/** Encodes `value` as a MIDI variable-length quantity: 7 bits per byte, high bit on all but last. */
export function encodeVariableLength(value: number): number[] {
  const bytes = [value & 0x7f];
  for (let rest = value >> 7; rest > 0; rest >>= 7) bytes.unshift((rest & 0x7f) | 0x80);
  return bytes;
}

function encodeChunk(type: string, bytes: readonly number[]): Buffer {
  return Buffer.from([...Buffer.from(type), ...encodeBigEndian(bytes.length, 4), ...bytes]);
}

function listTrackEvents(track: Track, trackIndex: number): MidiEvent[] {
  const { instrument, velocity, articulation = DEFAULT_ARTICULATION } = track;
  const channel = instrument === 'drums' ? DRUM_CHANNEL : trackIndex;
  const program = instrument === 'drums' ? 0 : PROGRAMS[instrument];
  const noteEvents = parseNotes(track.notes).notes.flatMap(({ key, startBeat, beatCount }) => [
    {
      tick: Math.round(startBeat * TICKS_PER_BEAT),
      bytes: [STATUS.noteOn | channel, key, velocity],
    },
    {
      tick: Math.round((startBeat + beatCount * articulation) * TICKS_PER_BEAT),
      bytes: [STATUS.noteOff | channel, key, 0],
    },
  ]);
  return [
    { tick: 0, bytes: [STATUS.programChange | channel, program] },
    { tick: 0, bytes: [STATUS.controlChange | channel, REVERB_SEND.controller, REVERB_SEND.value] },
    ...noteEvents,
  ];
}

/** Encodes `score` as a format 0 Standard MIDI File. Each track takes the channel of its index. */
export function encodeMidi(score: Score): Buffer {
  if (score.tracks.length > DRUM_CHANNEL) {
    throw new Error(`Expected at most ${DRUM_CHANNEL} tracks, found ${score.tracks.length}`);
  }
  const microsecondsPerBeat = Math.round(60_000_000 / score.beatsPerMinute);
  const events: MidiEvent[] = [
    { tick: 0, bytes: [...SET_TEMPO, ...encodeBigEndian(microsecondsPerBeat, 3)] },
    ...score.tracks.flatMap(listTrackEvents),
  ].sort((first, second) => first.tick - second.tick);

  const eventBytes = events.flatMap(({ tick, bytes }, index) => [
    ...encodeVariableLength(tick - (events[index - 1]?.tick ?? 0)),
    ...bytes,
  ]);
  const tailBytes = [...encodeVariableLength(TAIL_BEAT_COUNT * TICKS_PER_BEAT), ...END_OF_TRACK];
  const [format, trackCount] = [0, 1];
  const header = [format, trackCount, TICKS_PER_BEAT].flatMap((value) => encodeBigEndian(value, 2));
  return Buffer.concat([
    encodeChunk('MThd', header),
    encodeChunk('MTrk', [...eventBytes, ...tailBytes]),
  ]);
}

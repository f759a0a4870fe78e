import fs from 'node:fs';
import path from 'node:path';

import { hashSource } from '../../assets/manifest';
import { runInTemporaryDirectory } from '../../common/temporaryDirectory';
import type { ClipSource, Encoding } from '../clipSource';
import { decodeFile } from '../ffmpeg';
import { runProgram } from '../runProgram';
import {
  applyFades,
  convertMsToSamples,
  MAX_PEAK_DB,
  normalizeLevel,
  wrapLoopTail,
} from '../signal';
import { type Effect, EFFECTS } from './effects';
import { encodeMidi } from './encodeMidi';
import { getScoreDurationMs, type Score } from './score';
import { THEME } from './theme';

const SOUNDFONT_PATH =
  process.env.SOUNDFONT_PATH ?? '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3';
const MUSIC_ENCODING: Encoding = { sampleRate: 48_000, encoderArgs: ['-b:a', '72k'] };
const THEME_RMS_DB = -22;
const EFFECT_FADE_IN_MS = 2;
const FLUIDSYNTH_ARGS = [
  ...['--no-midi-in', '--no-shell', '--quiet', '--chorus=no', '--gain=0.5'],
  ...['--audio-file-format=float', `--sample-rate=${MUSIC_ENCODING.sampleRate}`],
  // Decompresses only the samples of the instruments in use.
  ...['-o', 'synth.dynamic-sample-loading=1'],
];

/** Tells the clips of `npm run build:music` from those of `npm run build:speech`. */
export function isMusicClipId(clipId: string): boolean {
  return clipId.startsWith('effects/') || clipId.startsWith('music/');
}

function renderScore(score: Score): Promise<Float32Array> {
  // Given a missing file, fluidsynth would fall back to the system's default soundfont.
  if (!fs.existsSync(SOUNDFONT_PATH)) throw new Error(`No soundfont at ${SOUNDFONT_PATH}`);
  return runInTemporaryDirectory(async (directory) => {
    const midiPath = path.join(directory, 'score.mid');
    const wavPath = path.join(directory, 'score.wav');
    fs.writeFileSync(midiPath, encodeMidi(score));
    const fileArgs = [`--fast-render=${wavPath}`, SOUNDFONT_PATH, midiPath];
    await runProgram('fluidsynth', [...FLUIDSYNTH_ARGS, ...fileArgs]);
    return decodeFile(wavPath, MUSIC_ENCODING.sampleRate);
  });
}

function getSampleCount(durationMs: number): number {
  return convertMsToSamples(durationMs, MUSIC_ENCODING.sampleRate);
}

function createSource(
  clipId: string,
  score: Score & { rmsDb: number },
  cutSamples: (samples: Float32Array) => Float32Array,
): ClipSource {
  // Line endings and indentation in the notation do not reach the MIDI file.
  const parameters = [{ ...score, tracks: [] }, MAX_PEAK_DB, FLUIDSYNTH_ARGS, MUSIC_ENCODING];
  return {
    clipId,
    sourceHash: hashSource(encodeMidi(score), JSON.stringify(parameters)),
    encoding: MUSIC_ENCODING,
    render: async () => ({
      samples: normalizeLevel(cutSamples(await renderScore(score)), score.rmsDb),
    }),
  };
}

function cutEffect(samples: Float32Array, { durationMs, fadeOutMs }: Effect): Float32Array {
  return applyFades(
    samples.slice(0, getSampleCount(durationMs)),
    getSampleCount(EFFECT_FADE_IN_MS),
    getSampleCount(fadeOutMs),
  );
}

export function listMusicSources(): ClipSource[] {
  return [
    createSource('music/theme', { ...THEME, rmsDb: THEME_RMS_DB }, (samples) =>
      wrapLoopTail(samples, getSampleCount(getScoreDurationMs(THEME))),
    ),
    ...Object.entries(EFFECTS).map(([name, effect]) =>
      createSource(`effects/${name}`, effect, (samples) => cutEffect(samples, effect)),
    ),
  ];
}

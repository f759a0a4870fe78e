import fs from 'node:fs';
import path from 'node:path';

import type { Encoding } from './clipSource';
import { runProgram } from './runProgram';
import { runInTemporaryDirectory } from '../common/temporaryDirectory';

const GLOBAL_ARGS = ['-v', 'error', '-nostdin'];
const PCM_ARGS = ['-f', 'f32le', '-ac', '1'];
/** Omits version strings and timestamps, so that equal input gives an identical file. */
const BITEXACT_ARGS = ['-fflags', '+bitexact', '-flags:a', '+bitexact', '-map_metadata', '-1'];

export interface EncodedClip {
  fileContent: Buffer;
  /** `fileContent` decoded again, which is what a player outputs. */
  decodedSamples: Float32Array;
}

function parsePcm(bytes: Uint8Array): Float32Array {
  // The copy aligns the data, which a pooled Buffer does not guarantee.
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Decodes the audio file at `filePath` to mono PCM at `sampleRate`. */
export async function decodeFile(filePath: string, sampleRate: number): Promise<Float32Array> {
  const args = [...GLOBAL_ARGS, '-i', filePath, ...PCM_ARGS, '-ar', `${sampleRate}`, '-'];
  return parsePcm(await runProgram('ffmpeg', args));
}

/**
 * Encodes each of `clips` as AAC and decodes it again. One ffmpeg process handles all of them,
 * because starting the process takes longer than encoding a word.
 */
export function encodeClips<Clip extends { samples: Float32Array; encoding: Encoding }>(
  clips: readonly Clip[],
): Promise<(Clip & EncodedClip)[]> {
  return runInTemporaryDirectory(async (directory) => {
    const getPath = (index: number, suffix: string): string =>
      path.join(directory, `${index}.${suffix}`);

    clips.forEach((clip, index) => fs.writeFileSync(getPath(index, 'input'), clip.samples));
    await runProgram('ffmpeg', [
      ...GLOBAL_ARGS,
      ...clips.flatMap(({ encoding }, index) => [
        ...PCM_ARGS,
        ...['-ar', `${encoding.sampleRate}`, '-i', getPath(index, 'input')],
      ]),
      ...clips.flatMap(({ encoding }, index) => [
        ...['-map', `${index}`, '-c:a', 'aac', ...encoding.encoderArgs],
        ...BITEXACT_ARGS,
        ...['-movflags', '+faststart', getPath(index, 'm4a')],
      ]),
    ]);
    await runProgram('ffmpeg', [
      ...GLOBAL_ARGS,
      ...clips.flatMap((_, index) => ['-i', getPath(index, 'm4a')]),
      ...clips.flatMap((_, index) => ['-map', `${index}`, ...PCM_ARGS, getPath(index, 'output')]),
    ]);
    return clips.map((clip, index) => ({
      ...clip,
      fileContent: fs.readFileSync(getPath(index, 'm4a')),
      decodedSamples: parsePcm(fs.readFileSync(getPath(index, 'output'))),
    }));
  });
}

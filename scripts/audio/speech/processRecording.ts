import fs from 'node:fs';
import { z } from 'zod';

import { readTextFile, resolveProjectPath } from '../../assets/files';
import { hashSource } from '../../assets/manifest';
import type { ClipSource, RenderedClip } from '../clipSource';
import { decodeFile } from '../ffmpeg';
import {
  applyFades,
  convertMsToSamples,
  convertSamplesToMs,
  findActiveRange,
  MAX_PEAK_DB,
  measureActiveRmsDb,
  normalizeLevel,
} from '../signal';
import type { RecordingFiles } from './findRecordings';
import { PADDING_MS } from './planSpeech';
import { getTimingCount, SPEECH_ENCODING, type SpeechClip } from './speechClips';

export const RECORDING_DIRECTORY = 'recordings';

const TRIM_PARAMETERS = {
  /** Wide enough to keep a weak /f/ or /h/ at either end. */
  rangeDb: 38,
  /** Kept and faded on both sides of the speech. It counts towards the padding. */
  marginMs: 40,
  paddingMs: PADDING_MS,
};
const MIN_RECORDING_RMS_DB = -55;

const sidecarSchema = z.strictObject({ startsMs: z.array(z.number().min(0)) });

/** Converts `sidecarStartsMs` to offsets from `speechStartMs`, or spaces `count` offsets evenly. */
function getOffsetsMs(
  count: number,
  speech: { startMs: number; durationMs: number },
  sidecarStartsMs?: readonly number[],
): number[] {
  if (!sidecarStartsMs) {
    return Array.from({ length: count }, (_, index) => (speech.durationMs * index) / count);
  }
  if (sidecarStartsMs.length !== count) {
    throw new Error(`Expected ${count} values in startsMs, found ${sidecarStartsMs.length}`);
  }
  const offsetsMs = sidecarStartsMs.map((startMs) => Math.max(startMs - speech.startMs, 0));
  const isValid = offsetsMs.every(
    (offsetMs, index) => offsetMs < (offsetsMs[index + 1] ?? speech.durationMs),
  );
  if (!isValid) {
    const endMs = speech.startMs + speech.durationMs;
    throw new Error(`startsMs must ascend within the speech, ${speech.startMs} to ${endMs} ms`);
  }
  return offsetsMs;
}

/** Trims, pads and levels the recording `samples`. `sidecarStartsMs` refers to the input. */
export function processRecording(
  samples: Float32Array,
  clip: SpeechClip,
  sidecarStartsMs?: readonly number[],
): RenderedClip {
  if (measureActiveRmsDb(samples) < MIN_RECORDING_RMS_DB) {
    throw new Error(`The recording is silent: its RMS level is below ${MIN_RECORDING_RMS_DB} dBFS`);
  }
  const { sampleRate } = SPEECH_ENCODING;
  const { startIndex, endIndex } = findActiveRange(samples, TRIM_PARAMETERS.rangeDb);
  const marginLength = convertMsToSamples(TRIM_PARAMETERS.marginMs, sampleRate);
  const leadingLength = convertMsToSamples(PADDING_MS.leading, sampleRate);
  const trailingLength = convertMsToSamples(PADDING_MS.trailing, sampleRate);

  const leadingMarginLength = Math.min(marginLength, startIndex);
  const trailingMarginLength = Math.min(marginLength, samples.length - endIndex);
  const trimmed = samples.slice(startIndex - leadingMarginLength, endIndex + trailingMarginLength);
  const padded = new Float32Array(leadingLength + endIndex - startIndex + trailingLength);
  padded.set(
    applyFades(trimmed, leadingMarginLength, trailingMarginLength),
    leadingLength - leadingMarginLength,
  );

  const speech = {
    startMs: convertSamplesToMs(startIndex, sampleRate),
    durationMs: convertSamplesToMs(endIndex - startIndex, sampleRate),
  };
  const startsMs = getOffsetsMs(getTimingCount(clip), speech, sidecarStartsMs).map((offsetMs) =>
    Math.round(PADDING_MS.leading + offsetMs),
  );
  return {
    samples: normalizeLevel(padded, clip.rmsDb),
    startsMs: startsMs.length > 0 ? startsMs : undefined,
  };
}

function readSidecar(sidecarFile: string): number[] {
  const sidecarPath = `${RECORDING_DIRECTORY}/${sidecarFile}`;
  try {
    return sidecarSchema.parse(JSON.parse(readTextFile(sidecarPath))).startsMs;
  } catch (cause) {
    throw new Error(`Invalid ${sidecarPath}: expected { "startsMs": [numbers] }`, { cause });
  }
}

export function createRecordedSource(clip: SpeechClip, files: RecordingFiles): ClipSource {
  const audioPath = resolveProjectPath(`${RECORDING_DIRECTORY}/${files.audioFile}`);
  const sidecarStartsMs = files.sidecarFile ? readSidecar(files.sidecarFile) : undefined;
  const timings = sidecarStartsMs ?? getTimingCount(clip);
  const parameters = [timings, clip.rmsDb, MAX_PEAK_DB, TRIM_PARAMETERS, SPEECH_ENCODING];
  return {
    clipId: clip.clipId,
    sourceHash: hashSource(fs.readFileSync(audioPath), JSON.stringify(parameters)),
    encoding: SPEECH_ENCODING,
    render: async () => {
      const samples = await decodeFile(audioPath, SPEECH_ENCODING.sampleRate);
      return processRecording(samples, clip, sidecarStartsMs);
    },
  };
}

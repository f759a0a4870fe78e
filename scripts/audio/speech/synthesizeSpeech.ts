import { hashSource } from '../../assets/manifest';
import type { ClipSource } from '../clipSource';
import { runProgram } from '../runProgram';
import { MAX_PEAK_DB, normalizeLevel } from '../signal';
import { correctLevels, LEVEL_PARAMETERS } from './correctLevels';
import { formatPho, getStartTimesMs, type Phone } from './phones';
import { planSpeech } from './planSpeech';
import { getTimingCount, SPEECH_ENCODING, type SpeechClip } from './speechClips';

/** The hb2 database has the sample rate of `SPEECH_ENCODING`, so nothing is resampled. */
const VOICE_PATH = process.env.MBROLA_VOICE_PATH ?? '/usr/share/mbrola/hb2/hb2';
const INT16_RANGE = 32_768;

async function runMbrola(phones: readonly Phone[]): Promise<Float32Array> {
  // Without `-e`, a missing diphone fails the clip instead of becoming silence.
  const output = await runProgram('mbrola', [VOICE_PATH, '-', '-.raw'], formatPho(phones));
  return Float32Array.from(
    { length: output.length / 2 },
    (_, index) => output.readInt16LE(index * 2) / INT16_RANGE,
  );
}

export function createSyntheticSource(clip: SpeechClip): ClipSource {
  const phones = planSpeech(clip.phonemes, clip.style);
  const startsMs = getStartTimesMs(phones).filter((_, index) => phones[index]?.isTimingMark);
  const parameters = [phones, clip.rmsDb, MAX_PEAK_DB, LEVEL_PARAMETERS, SPEECH_ENCODING];
  return {
    clipId: clip.clipId,
    sourceHash: hashSource(JSON.stringify(parameters)),
    encoding: SPEECH_ENCODING,
    render: async () => {
      const samples = correctLevels(await runMbrola(phones), phones, SPEECH_ENCODING.sampleRate);
      return {
        samples: normalizeLevel(samples, clip.rmsDb),
        startsMs: getTimingCount(clip) > 0 ? startsMs : undefined,
      };
    },
  };
}

import {
  applyEnvelope,
  convertDbToGain,
  convertMsToSamples,
  type EnvelopePoint,
  measureRmsDb,
} from '../signal';
import { getStartTimesMs, type Phone, SILENCE_SYMBOL } from './phones';

export const LEVEL_PARAMETERS = {
  /** The mean level of hb2's vowels, which range from -16 (`a`) to -29 dBFS (`i`). */
  stressedVowelDb: -22,
  maxCorrectionDb: 14,
  /** After silence these consonants start with a click. The value is the muted fraction. */
  mutedClosures: { p: 0.45, t: 0.45, k: 0.45, Ts: 0.25, tS: 0.25 } as Record<string, number>,
  /** A pause keeps its edges, which hold the release and the onset of the adjacent phones. */
  pauseEdgeMs: 40,
  fadeMs: 8,
};

/** A phone with its position in the synthesized signal. */
interface LocatedPhone extends Phone {
  startIndex: number;
  length: number;
}

function locatePhones(phones: readonly Phone[], sampleRate: number): LocatedPhone[] {
  const startTimesMs = getStartTimesMs(phones);
  return phones.map((phone, index) => ({
    ...phone,
    startIndex: convertMsToSamples(startTimesMs[index] ?? 0, sampleRate),
    length: convertMsToSamples(phone.durationMs, sampleRate),
  }));
}

function getSampleIndex(phone: LocatedPhone, fraction: number): number {
  return Math.round(phone.startIndex + phone.length * fraction);
}

/** Holds a constant gain over the middle of `phone`, or returns no points to interpolate it. */
function getLevelPoints(phone: LocatedPhone, samples: Float32Array): EnvelopePoint[] {
  const { stressedVowelDb, maxCorrectionDb } = LEVEL_PARAMETERS;
  const indices = [getSampleIndex(phone, 0.15), getSampleIndex(phone, 0.85)];
  const fixedGainDb = phone.symbol === SILENCE_SYMBOL ? 0 : phone.gainDb;
  if (fixedGainDb !== undefined) {
    return indices.map((sampleIndex) => ({ sampleIndex, gain: convertDbToGain(fixedGainDb) }));
  }
  if (phone.levelDb === undefined) return [];

  const errorDb = stressedVowelDb + phone.levelDb - measureRmsDb(samples.subarray(...indices));
  const gain = convertDbToGain(Math.min(Math.max(errorDb, -maxCorrectionDb), maxCorrectionDb));
  return indices.map((sampleIndex) => ({ sampleIndex, gain }));
}

/** Mutes the interior of each pause, and the closure of a voiceless stop that follows it. */
function getMutePoints(phones: readonly LocatedPhone[], sampleRate: number): EnvelopePoint[] {
  const edgeLength = convertMsToSamples(LEVEL_PARAMETERS.pauseEdgeMs, sampleRate);
  const fadeLength = convertMsToSamples(LEVEL_PARAMETERS.fadeMs, sampleRate);
  return phones.flatMap((pause, index) => {
    if (pause.symbol !== SILENCE_SYMBOL) return [];
    const points: EnvelopePoint[] = [];
    if (index > 0) {
      const muteIndex = pause.startIndex + edgeLength;
      points.push({ sampleIndex: muteIndex - fadeLength, gain: 1 });
      points.push({ sampleIndex: muteIndex, gain: 0 });
    }
    const nextPhone = phones[index + 1];
    if (nextPhone) {
      const mutedFraction = LEVEL_PARAMETERS.mutedClosures[nextPhone.symbol];
      const unmuteIndex = mutedFraction
        ? getSampleIndex(nextPhone, mutedFraction)
        : nextPhone.startIndex - edgeLength;
      points.push({ sampleIndex: unmuteIndex - fadeLength, gain: 0 });
      points.push({ sampleIndex: unmuteIndex, gain: 1 });
    }
    return points;
  });
}

/**
 * Brings each phone of the synthesized `samples` to its planned level. Uncorrected, an unstressed
 * `a` is louder than a stressed `i`, which moves the perceived stress.
 */
export function correctLevels(
  samples: Float32Array,
  phones: readonly Phone[],
  sampleRate: number,
): Float32Array {
  const locatedPhones = locatePhones(phones, sampleRate);
  const levelPoints = locatedPhones.flatMap((phone) => getLevelPoints(phone, samples));
  const leveledSamples = applyEnvelope(samples, levelPoints);
  return applyEnvelope(leveledSamples, getMutePoints(locatedPhones, sampleRate));
}

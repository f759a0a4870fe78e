import type {
  AudioChannel,
  AudioOutput,
  PlayableSource,
  PlaybackOutcome,
} from '@/services/audio/audioOutput';

const FAKE_CLIP_DURATION_MS = 100;

type SourcePredicate = (source: PlayableSource) => boolean;

export interface FakeAudioChannel extends AudioChannel {
  /** Every source passed to `play`, in order. */
  playedSources: PlayableSource[];
  /** Every source passed to `playLoop`, in order. */
  loopedSources: PlayableSource[];
  /** The clip or loop that is playing. */
  currentSource: PlayableSource | null;
  isLooping: boolean;
  volume: number;
  clipDurationMs: number;
  /** Selects the clips that resolve as `failed`. */
  shouldFail: SourcePredicate;
  /** Selects the clips that play until `timeoutMs` elapses. */
  shouldNeverFinish: SourcePredicate;
}

export interface FakeAudioOutput extends AudioOutput {
  voice: FakeAudioChannel;
  effects: FakeAudioChannel;
  music: FakeAudioChannel;
  releaseCount: number;
}

function createFakeAudioChannel(): FakeAudioChannel {
  let pendingClip: {
    timer: ReturnType<typeof setTimeout>;
    resolve: (outcome: PlaybackOutcome) => void;
  } | null = null;

  function endPlayback(outcome: PlaybackOutcome): void {
    clearTimeout(pendingClip?.timer);
    pendingClip?.resolve(outcome);
    pendingClip = null;
    channel.currentSource = null;
    channel.isLooping = false;
  }

  const channel: FakeAudioChannel = {
    playedSources: [],
    loopedSources: [],
    currentSource: null,
    isLooping: false,
    volume: 1,
    clipDurationMs: FAKE_CLIP_DURATION_MS,
    shouldFail: () => false,
    shouldNeverFinish: () => false,

    play(source, timeoutMs) {
      endPlayback('stopped');
      channel.playedSources.push(source);
      if (channel.shouldFail(source)) return Promise.resolve('failed');

      channel.currentSource = source;
      const durationMs = channel.shouldNeverFinish(source) ? Infinity : channel.clipDurationMs;
      return new Promise((resolve) => {
        const timer = setTimeout(() => endPlayback('finished'), Math.min(durationMs, timeoutMs));
        pendingClip = { timer, resolve };
      });
    },
    playLoop(source) {
      endPlayback('stopped');
      channel.loopedSources.push(source);
      channel.currentSource = source;
      channel.isLooping = true;
    },
    stop: () => endPlayback('stopped'),
    setVolume(volume) {
      channel.volume = volume;
    },
  };
  return channel;
}

export function createFakeAudioOutput(): FakeAudioOutput {
  const output: FakeAudioOutput = {
    voice: createFakeAudioChannel(),
    effects: createFakeAudioChannel(),
    music: createFakeAudioChannel(),
    releaseCount: 0,
    release() {
      output.releaseCount += 1;
      [output.voice, output.effects, output.music].forEach((channel) => channel.stop());
    },
  };
  return output;
}

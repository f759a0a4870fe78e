/** A bundled asset module or a file. */
export type PlayableSource = number | { uri: string };

/** `failed` means that the clip is missing or corrupt. */
export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

/** One reusable player. */
export interface AudioChannel {
  /**
   * Replaces the current clip, which resolves as `stopped`. Never rejects, and resolves within
   * `timeoutMs`: as `failed` when the clip did not load, and otherwise as `finished`.
   */
  play(source: PlayableSource, timeoutMs: number): Promise<PlaybackOutcome>;
  /** Replaces the current clip with one that repeats until `stop`. */
  playLoop(source: PlayableSource): void;
  stop(): void;
  setVolume(volume: number): void;
}

export interface AudioOutput {
  voice: AudioChannel;
  effects: AudioChannel;
  music: AudioChannel;
  /** Frees the three players. A later `play` creates them again. */
  release(): void;
}

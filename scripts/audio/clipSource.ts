export interface Encoding {
  sampleRate: number;
  /** Options of ffmpeg's `aac` encoder. */
  encoderArgs: string[];
}

export interface RenderedClip {
  /** Mono PCM at the sample rate of the clip's encoding. */
  samples: Float32Array;
  /** The start time of each word of a sentence, or of each unit of a segmented word. */
  startsMs?: number[];
}

/** Everything needed to build one file in `assets/audio`. Only `render` runs external programs. */
export interface ClipSource {
  clipId: string;
  /** Changes whenever the rendered or encoded output would change. */
  sourceHash: string;
  encoding: Encoding;
  render: () => Promise<RenderedClip>;
}

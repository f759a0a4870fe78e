import type { Recorder } from '@/services/recording/recorder';

const LEVEL_INTERVAL_MS = 100;

export interface FakeRecorder extends Recorder {
  isRecording: boolean;
  /** The URIs that `stop` returned, in order. */
  recordedUris: string[];
  /** Reported in a cycle, once at the start and then every 100 ms. */
  levelsDb: number[];
  /** The method that rejects. */
  failingMethod: 'start' | 'stop' | null;
}

export function createFakeRecorder(): FakeRecorder {
  let levelTimer: ReturnType<typeof setInterval> | undefined;

  const recorder: FakeRecorder = {
    isRecording: false,
    recordedUris: [],
    levelsDb: [-20],
    failingMethod: null,

    async start(onLevel) {
      if (recorder.failingMethod === 'start') throw new Error('The recording could not start');
      if (recorder.isRecording) throw new Error('start() was called during a recording');
      recorder.isRecording = true;

      let levelIndex = 0;
      const reportLevel = (): void => {
        const levelDb = recorder.levelsDb[levelIndex++ % recorder.levelsDb.length];
        if (levelDb !== undefined) onLevel(levelDb);
      };
      reportLevel();
      levelTimer = setInterval(reportLevel, LEVEL_INTERVAL_MS);
    },
    async stop() {
      if (!recorder.isRecording) throw new Error('stop() was called without a recording');
      clearInterval(levelTimer);
      recorder.isRecording = false;
      if (recorder.failingMethod === 'stop') throw new Error('The recording is empty');

      const uri = `file:///cache/recording-${recorder.recordedUris.length + 1}.m4a`;
      recorder.recordedUris.push(uri);
      return uri;
    },
  };
  return recorder;
}

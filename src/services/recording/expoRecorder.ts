import {
  AudioModule,
  type AudioRecorder,
  type NativeAudioModule,
  type RecordingOptions,
  RecordingPresets,
  type RecordingStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { setAudioMode } from '../audio/audioMode';
import type { Logger } from '../services';
import type { Recorder } from './recorder';

const LEVEL_INTERVAL_MS = 100;
const FINAL_STATUS_TIMEOUT_MS = 1000;
/** A smaller file holds a container header and no audio. */
const MIN_RECORDING_BYTES = 1024;

// The LOW_QUALITY preset is narrowband AMR on Android, which loses the sounds s and sh.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface Recording {
  recorder: AudioRecorder;
  /** Resolves with the first status event that has `isFinished`. */
  finalStatus: Promise<RecordingStatus>;
  levelTimer?: ReturnType<typeof setInterval>;
}

function createRecording(): Recording {
  // Unlike `useAudioRecorder`, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const nativeModule: NativeAudioModule = AudioModule;
  const recorder = new nativeModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) resolve(status);
    });
  });
  return { recorder, finalStatus };
}

function waitForFinalStatus({ finalStatus }: Recording): Promise<RecordingStatus | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FINAL_STATUS_TIMEOUT_MS);
    void finalStatus.then((status) => {
      clearTimeout(timer);
      resolve(status);
    });
  });
}

/** Android's `stop()` also resolves on failure, which only a later status event reports. */
async function stopAndValidate(recording: Recording): Promise<string> {
  await recording.recorder.stop();
  const status = await waitForFinalStatus(recording);
  const { uri } = recording.recorder;
  if (!uri) throw new Error('The recorder has no output file');

  const file = new File(uri);
  const size = file.exists ? file.size : 0;
  if (!status?.hasError && size >= MIN_RECORDING_BYTES) return uri;

  if (file.exists) file.delete();
  throw new Error(`The recording failed (size=${size}, error=${status?.error ?? 'none'})`);
}

export function createExpoRecorder(logger: Logger): Recorder {
  // A promise, so that calling `stop` before `start` resolves still closes the microphone.
  let activeRecording: Promise<Recording> | null = null;

  async function releaseRecording({ recorder }: Recording): Promise<void> {
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
    await setAudioMode('playback').catch((error: unknown) =>
      logger.logError('Could not leave the audio mode "recording"', error),
    );
  }

  async function startRecording(onLevel: (levelDb: number) => void): Promise<Recording> {
    const recording = createRecording();
    try {
      await setAudioMode('recording');
      await recording.recorder.prepareToRecordAsync();
      recording.recorder.record();
    } catch (error) {
      await releaseRecording(recording);
      throw error;
    }
    recording.levelTimer = setInterval(() => {
      const { metering } = recording.recorder.getStatus();
      if (metering !== undefined) onLevel(Math.min(metering, 0));
    }, LEVEL_INTERVAL_MS);
    return recording;
  }

  return {
    async start(onLevel) {
      if (activeRecording) throw new Error('start() was called during a recording');
      activeRecording = startRecording(onLevel);
      try {
        await activeRecording;
      } catch (error) {
        activeRecording = null;
        throw error;
      }
    },
    async stop() {
      if (!activeRecording) throw new Error('stop() was called without a recording');
      const startedRecording = activeRecording;
      activeRecording = null;

      const recording = await startedRecording;
      clearInterval(recording.levelTimer);
      try {
        return await stopAndValidate(recording);
      } finally {
        await releaseRecording(recording);
      }
    },
  };
}

import { type RecordingStatus, setAudioModeAsync } from 'expo-audio';

import { disk, resetDisk } from '@test/fakes/fakeExpoFileSystem';
import { createFakeLogger } from '@test/fakes/fakeSystem';

import { createExpoRecorder } from '../expoRecorder';
import type { Recorder } from '../recorder';

const RECORDING_URI = 'file:///cache/recording.m4a';
const PLAYBACK_MODE = expect.objectContaining({ allowsRecording: false, playsInSilentMode: true });

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: {
    AudioRecorder: jest.fn((options) => Object.assign(mockNativeRecorder, { options })),
  },
  setAudioModeAsync: jest.fn(async () => undefined),
}));

function createNativeRecorder() {
  let emitStatus: (status: Partial<RecordingStatus>) => void;
  const nativeRecorder = {
    uri: RECORDING_URI,
    /** Emitted after `stop` resolves, as on Android. */
    finalStatus: { isFinished: true, hasError: false } as Partial<RecordingStatus>,
    addListener: (_: string, listener: typeof emitStatus) => (emitStatus = listener),
    removeAllListeners: jest.fn(),
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ metering: -24 })),
    stop: async () => void setTimeout(() => emitStatus(nativeRecorder.finalStatus), 10),
    release: jest.fn(),
  };
  return nativeRecorder;
}

let mockNativeRecorder: ReturnType<typeof createNativeRecorder>;
let recorder: Recorder;

async function stopRecording(): Promise<string> {
  const [uri] = await Promise.all([recorder.stop(), jest.advanceTimersByTimeAsync(1000)]);
  return uri;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetDisk();
  disk.files.set(RECORDING_URI, new Uint8Array(8000));
  mockNativeRecorder = createNativeRecorder();
  recorder = createExpoRecorder(createFakeLogger());
});

test('records mono AAC with metering', async () => {
  await recorder.start(jest.fn());

  expect(mockNativeRecorder).toHaveProperty(
    'options',
    expect.objectContaining({ numberOfChannels: 1, outputFormat: 'aac ', isMeteringEnabled: true }),
  );
  expect(mockNativeRecorder.record).toHaveBeenCalledTimes(1);
});

test('enters recording mode without losing the other fields', async () => {
  await recorder.start(jest.fn());

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test('reports the level ten times a second until it stops', async () => {
  const onLevel = jest.fn();
  await recorder.start(onLevel);
  jest.advanceTimersByTime(1000);
  await stopRecording();

  expect(onLevel.mock.calls).toEqual(Array(10).fill([-24]));
});

test('limits the level to 0 dBFS', async () => {
  const onLevel = jest.fn();
  mockNativeRecorder.getStatus.mockReturnValue({ metering: 3 });
  await recorder.start(onLevel);
  jest.advanceTimersByTime(100);

  expect(onLevel).toHaveBeenCalledWith(0);
});

test('stop returns the file, releases the recorder and leaves recording mode', async () => {
  await recorder.start(jest.fn());

  await expect(stopRecording()).resolves.toBe(RECORDING_URI);
  expect(mockNativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('stop rejects and leaves recording mode when the final status has an error', async () => {
  mockNativeRecorder.finalStatus = { isFinished: true, hasError: true, error: 'stop failed' };
  await recorder.start(jest.fn());

  await expect(stopRecording()).rejects.toThrow('error=stop failed');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
});

test('stop rejects and deletes a file that holds only a header', async () => {
  disk.files.set(RECORDING_URI, new Uint8Array(28));
  await recorder.start(jest.fn());

  await expect(stopRecording()).rejects.toThrow('size=28');
  expect(disk.files.size).toBe(0);
});

test('stop resolves when no final status arrives', async () => {
  mockNativeRecorder.finalStatus = { isFinished: false };
  await recorder.start(jest.fn());

  await expect(stopRecording()).resolves.toBe(RECORDING_URI);
});

test('a stop before start resolves still releases the recorder', async () => {
  void recorder.start(jest.fn());
  await stopRecording();

  expect(mockNativeRecorder.release).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a failed start leaves recording mode and allows another start', async () => {
  mockNativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone in use'));

  await expect(recorder.start(jest.fn())).rejects.toThrow('Microphone in use');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(PLAYBACK_MODE);
  await expect(recorder.start(jest.fn())).resolves.toBeUndefined();
});

test('start rejects during a recording', async () => {
  await recorder.start(jest.fn());

  await expect(recorder.start(jest.fn())).rejects.toThrow('during a recording');
});

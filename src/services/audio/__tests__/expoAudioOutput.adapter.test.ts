import { type AudioStatus, setAudioModeAsync } from 'expo-audio';

import { createFakeLogger } from '@test/fakes/fakeSystem';

import type { AudioOutput } from '../audioOutput';
import { ERROR_CONFIRMATION_MS } from '../expoAudioChannel';
import { createExpoAudioOutput } from '../expoAudioOutput';

const TIMEOUT_MS = 5000;
const FIRST_CLIP = 1;
const SECOND_CLIP = 2;
const MISSING_FILE = { uri: 'file:///missing.m4a' };
const LOADING = { playing: false, currentTime: 0, duration: 0 };
const PLAYING = { playing: true, currentTime: 0.4, duration: 2 };
const ENDED = { playing: false, currentTime: 2, duration: 2 };

class MockPlayer {
  listeners = new Set<(event: Partial<AudioStatus>) => void>();
  currentStatus = LOADING;
  isPaused = true;
  loop = false;
  volume = 1;
  release = jest.fn();
  replace = jest.fn(() => {
    // In a browser, `replace` creates a new audio element with default settings.
    Object.assign(this, { currentStatus: LOADING, loop: false, volume: 1 });
  });

  play(): void {
    this.isPaused = false;
  }
  pause(): void {
    this.isPaused = true;
  }
  addListener(_: string, listener: (event: Partial<AudioStatus>) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emit(event: Partial<AudioStatus>): void {
    this.listeners.forEach((listener) => listener(event));
  }
  finishClip(): void {
    this.currentStatus = ENDED;
    this.emit({ ...ENDED, didJustFinish: true });
  }
}

let mockPlayers: MockPlayer[];
let output: AudioOutput;

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: () => {
    mockPlayers.push(new MockPlayer());
    return mockPlayers.at(-1);
  },
}));

function getPlayer(): MockPlayer {
  return mockPlayers.at(-1)!;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers = [];
  output = createExpoAudioOutput(createFakeLogger());
});

test('passes the whole audio mode, audible in silent mode and never in the background', () => {
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    allowsBackgroundRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
});

test('resolves as finished when the clip ends', async () => {
  const outcome = output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  getPlayer().finishClip();

  await expect(outcome).resolves.toBe('finished');
});

test('uses three players, with one listener each and no timer left, for 300 clips', () => {
  for (let index = 0; index < 100; index++) {
    [output.voice, output.effects, output.music].forEach((channel) => {
      void channel.play(index, TIMEOUT_MS);
    });
    mockPlayers.forEach((player) => player.finishClip());
  }

  expect(mockPlayers.map((player) => player.listeners.size)).toEqual([1, 1, 1]);
  expect(jest.getTimerCount()).toBe(0);
});

test('resolves a replaced clip as stopped', async () => {
  const outcome = output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  void output.voice.play(SECOND_CLIP, TIMEOUT_MS);

  await expect(outcome).resolves.toBe('stopped');
});

test('stop pauses the player and resolves the clip as stopped', async () => {
  const outcome = output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  output.voice.stop();

  await expect(outcome).resolves.toBe('stopped');
  expect(getPlayer().isPaused).toBe(true);
});

test.each([
  ['finish', { ...ENDED, didJustFinish: true }],
  ['error', { ...LOADING, error: 'Source error' }],
])("a replaced clip's late %s event does not settle the next clip", async (_, staleEvent) => {
  const onSettled = jest.fn();
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  void output.voice.play(SECOND_CLIP, TIMEOUT_MS).then(onSettled);

  getPlayer().emit(staleEvent);
  getPlayer().currentStatus = PLAYING;
  await jest.advanceTimersByTimeAsync(ERROR_CONFIRMATION_MS);

  expect(onSettled).not.toHaveBeenCalled();
});

test('resolves as failed, before the timeout, when the player reports an error', async () => {
  const outcome = output.voice.play(MISSING_FILE, TIMEOUT_MS);
  getPlayer().emit({ ...LOADING, error: 'Source error' });
  jest.advanceTimersByTime(ERROR_CONFIRMATION_MS);

  await expect(outcome).resolves.toBe('failed');
});

test('resolves as failed when the player throws', async () => {
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  getPlayer().replace.mockImplementationOnce(() => {
    throw new Error('Invalid source');
  });

  await expect(output.voice.play(MISSING_FILE, TIMEOUT_MS)).resolves.toBe('failed');
});

test('a clip that the system refuses to play is not reported as corrupt', async () => {
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  jest.spyOn(getPlayer(), 'play').mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  const outcome = output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  getPlayer().currentStatus = { ...PLAYING, playing: false, currentTime: 0 };
  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(outcome).resolves.toBe('finished');
});

test.each([
  ['never loaded', LOADING, 'failed'],
  ['never finished', PLAYING, 'finished'],
])('a clip that %s resolves at the timeout', async (_, status, expectedOutcome) => {
  const outcome = output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  getPlayer().currentStatus = status;
  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(outcome).resolves.toBe(expectedOutcome);
});

test('pauses a stopped clip that the library resumes in the foreground', () => {
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  output.voice.stop();
  getPlayer().play();
  getPlayer().emit(PLAYING);

  expect(getPlayer().isPaused).toBe(true);
});

test('playLoop repeats at the volume set earlier', () => {
  output.music.setVolume(0.3);
  output.music.playLoop(FIRST_CLIP);

  expect(getPlayer()).toMatchObject({ loop: true, volume: 0.3, isPaused: false });
});

test('setVolume applies to the playing clip', () => {
  output.music.playLoop(FIRST_CLIP);
  output.music.setVolume(0.1);

  expect(getPlayer().volume).toBe(0.1);
});

test('release frees the player and its listener', () => {
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  output.release();

  expect(getPlayer().release).toHaveBeenCalledTimes(1);
  expect(getPlayer().listeners.size).toBe(0);
});

test('play after release creates a new player', () => {
  void output.voice.play(FIRST_CLIP, TIMEOUT_MS);
  output.release();
  void output.voice.play(SECOND_CLIP, TIMEOUT_MS);

  expect(mockPlayers.map((player) => player.isPaused)).toEqual([true, false]);
});

import { type AudioMode, setAudioModeAsync } from 'expo-audio';

const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** Passes every field, because iOS resets an omitted one to its default. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: mode === 'recording' });
}

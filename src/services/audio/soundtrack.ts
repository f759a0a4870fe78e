import { getMaxDurationMs } from '@/data/clipTimings';
import { AUDIO_ASSETS } from '@/data/generated/audioAssets';
import { toAssetUri, type MediaUri } from '@/domain/schemas/mediaUri';
import type { Settings } from '@/domain/schemas/settings';

import type { AudioChannel, PlaybackOutcome } from './audioOutput';
import { resolveSource } from '../media/resolveSource';
import type { Services } from '../services';

export type EffectName = 'chime' | 'buzz' | 'whistle' | 'pop' | 'star' | 'fanfare' | 'ride';

/** How long a clip may take beyond its duration before play moves on. */
const LOAD_TIMEOUT_MS = 3000;
const EFFECT_VOLUME_RATIO = 0.7;
const MUSIC_VOLUME = 0.35;
const DUCKED_MUSIC_VOLUME = 0.07;

interface Mix {
  settings: Settings;
  isSpeaking: boolean;
  /** False on adult screens and while the app is in the background. */
  isMusicAllowed: boolean;
}

/** Plays clips by URI on the three channels, and sets their volumes. */
export interface Soundtrack {
  playVoice(uri: MediaUri): Promise<PlaybackOutcome>;
  playEffect(name: EffectName): void;
  applyMix(mix: Mix): void;
}

export function createSoundtrack({ audio, media, logger }: Services): Soundtrack {
  let isMusicPlaying = false;

  async function playClip(channel: AudioChannel, uri: MediaUri): Promise<PlaybackOutcome> {
    const source = resolveSource(uri, AUDIO_ASSETS, media);
    const timeoutMs = getMaxDurationMs(uri) + LOAD_TIMEOUT_MS;
    const outcome = source === null ? 'failed' : await channel.play(source, timeoutMs);
    if (outcome === 'failed') logger.logError(`Clip "${uri}" is missing or corrupt`);
    return outcome;
  }

  function setMusicPlaying(shouldPlay: boolean): void {
    if (shouldPlay === isMusicPlaying) return;
    isMusicPlaying = shouldPlay;
    const theme = resolveSource(toAssetUri('music/theme'), AUDIO_ASSETS, media);
    if (shouldPlay && theme !== null) audio.music.playLoop(theme);
    else audio.music.stop();
  }

  return {
    playVoice: (uri) => playClip(audio.voice, uri),

    playEffect: (name) => void playClip(audio.effects, toAssetUri(`effects/${name}`)),

    applyMix({ settings, isSpeaking, isMusicAllowed }) {
      audio.voice.setVolume(settings.voiceVolume);
      audio.effects.setVolume(settings.voiceVolume * EFFECT_VOLUME_RATIO);
      // Ducked music follows the voice volume, so it stays below a quiet voice.
      audio.music.setVolume(isSpeaking ? DUCKED_MUSIC_VOLUME * settings.voiceVolume : MUSIC_VOLUME);
      setMusicPlaying(settings.music && isMusicAllowed);
    },
  };
}

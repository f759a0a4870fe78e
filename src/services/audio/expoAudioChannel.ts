import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { Logger } from '../services';
import type { AudioChannel, PlayableSource, PlaybackOutcome } from './audioOutput';

/** How long a clip has to start playing after an `error` event that may be its predecessor's. */
export const ERROR_CONFIRMATION_MS = 1000;

export interface ExpoAudioChannel extends AudioChannel {
  release(): void;
}

interface PendingClip {
  resolve: (outcome: PlaybackOutcome) => void;
  timers: ReturnType<typeof setTimeout>[];
}

function hasLoaded({ duration, currentTime }: AudioStatus): boolean {
  return duration > 0 || currentTime > 0;
}

function isAdvancing({ playing, currentTime }: AudioStatus): boolean {
  return playing && currentTime > 0;
}

/** The final position can be slightly less than `duration`; a new clip is still near 0. */
function isPastMidpoint({ duration, currentTime }: AudioStatus): boolean {
  return currentTime > duration / 2;
}

/**
 * Status events are queued and do not identify their clip, so an event of a replaced clip can
 * arrive during the next one. Each is confirmed against `currentStatus`, which is synchronous.
 */
export function createExpoAudioChannel(logger: Logger): ExpoAudioChannel {
  let connection: { player: AudioPlayer; subscription: { remove(): void } } | null = null;
  let pendingClip: PendingClip | null = null;
  let isStarted = false;
  let volume = 1;

  function endPlayback(outcome: PlaybackOutcome): void {
    pendingClip?.timers.forEach((timer) => clearTimeout(timer));
    pendingClip?.resolve(outcome);
    pendingClip = null;
    if (isStarted) connection?.player.pause();
    isStarted = false;
  }

  function handleStatus(player: AudioPlayer, event: AudioStatus): void {
    if (!isStarted) {
      // On return to the foreground the library resumes a clip that was stopped in the background.
      if (event.playing) player.pause();
    } else if (pendingClip && event.error) {
      const confirmError = (): void => {
        if (!isAdvancing(player.currentStatus)) endPlayback('failed');
      };
      pendingClip.timers.push(setTimeout(confirmError, ERROR_CONFIRMATION_MS));
    } else if (pendingClip && event.didJustFinish && isPastMidpoint(player.currentStatus)) {
      endPlayback('finished');
    }
  }

  function getPlayer(): AudioPlayer {
    if (!connection) {
      // By default iOS deactivates the audio session at each pause, which delays the next clip.
      const player = createAudioPlayer(null, { keepAudioSessionActive: true });
      const subscription = player.addListener('playbackStatusUpdate', (event) =>
        handleStatus(player, event),
      );
      connection = { player, subscription };
    }
    return connection.player;
  }

  /** iOS refuses to play during a phone call. The clip is intact, so its timeout ends it. */
  function requestPlayback(player: AudioPlayer): void {
    try {
      player.play();
    } catch (error) {
      logger.logError('The system refused to start playback', error);
    }
  }

  /** Returns null when the player rejects `source`. */
  function startPlayback(source: PlayableSource, isLooping: boolean): AudioPlayer | null {
    endPlayback('stopped');
    try {
      const player = getPlayer();
      player.replace(source);
      player.loop = isLooping;
      player.volume = volume;
      requestPlayback(player);
      isStarted = true;
      return player;
    } catch (error) {
      logger.logError(`Could not start playback of source=${JSON.stringify(source)}`, error);
      return null;
    }
  }

  return {
    play(source, timeoutMs) {
      const player = startPlayback(source, false);
      if (!player) return Promise.resolve('failed');

      return new Promise((resolve) => {
        const handleTimeout = (): void =>
          endPlayback(hasLoaded(player.currentStatus) ? 'finished' : 'failed');
        pendingClip = { resolve, timers: [setTimeout(handleTimeout, timeoutMs)] };
      });
    },
    playLoop(source) {
      startPlayback(source, true);
    },
    stop: () => endPlayback('stopped'),
    setVolume(newVolume) {
      if (newVolume === volume) return;
      volume = newVolume;
      if (connection) connection.player.volume = volume;
    },
    release() {
      endPlayback('stopped');
      connection?.subscription.remove();
      // `remove()` only unregisters a player; `release()` frees its decoder.
      connection?.player.release();
      connection = null;
    },
  };
}

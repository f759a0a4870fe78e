import type { AudioOutput, PlayableSource } from '@/services/audio/audioOutput';
import { createExpoAudioOutput } from '@/services/audio/expoAudioOutput';
import type { Logger } from '@/services/services';

/**
 * expo-audio discards the promise of `HTMLMediaElement.play`, which rejects when autoplay is
 * blocked, when a pause interrupts it, and for a bad source (which a status event also reports).
 */
function handlePlayRejections(onAutoplayBlocked: () => void): void {
  const { play } = HTMLMediaElement.prototype;
  HTMLAudioElement.prototype.play = function playAndHandleRejection() {
    return play.call(this).catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') onAutoplayBlocked();
    });
  };
}

/** The phone's adapter, plus a restart of the music that was blocked before the first gesture. */
export function createBrowserAudioOutput(logger: Logger): AudioOutput {
  const output = createExpoAudioOutput(logger);
  let loopSource: PlayableSource | null = null;

  function restartLoop(): void {
    if (loopSource !== null) output.music.playLoop(loopSource);
  }
  handlePlayRejections(() =>
    window.addEventListener('pointerup', restartLoop, { capture: true, once: true }),
  );

  return {
    ...output,
    music: {
      ...output.music,
      playLoop(source) {
        loopSource = source;
        output.music.playLoop(source);
      },
      stop() {
        loopSource = null;
        output.music.stop();
      },
    },
    release() {
      loopSource = null;
      output.release();
    },
  };
}

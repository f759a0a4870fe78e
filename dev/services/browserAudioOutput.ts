import type { AudioOutput, PlayableSource } from '@/services/audio/audioOutput';
import { createExpoAudioOutput } from '@/services/audio/expoAudioOutput';
import type { Logger } from '@/services/services';

const AUTOPLAY_BLOCKED = 'NotAllowedError';
/** Blocked autoplay, a pause before playback began, and a bad source (also a status event). */
const PLAY_REJECTION_NAMES = [AUTOPLAY_BLOCKED, 'AbortError', 'NotSupportedError'];

/** expo-audio discards the promise of `HTMLMediaElement.play`, so its rejections are unhandled. */
function handlePlayRejections(onAutoplayBlocked: () => void): void {
  const handleRejection = (event: PromiseRejectionEvent): void => {
    const { reason } = event;
    if (!(reason instanceof DOMException && PLAY_REJECTION_NAMES.includes(reason.name))) return;
    event.preventDefault();
    event.stopImmediatePropagation();
    if (reason.name === AUTOPLAY_BLOCKED) onAutoplayBlocked();
  };
  window.addEventListener('unhandledrejection', handleRejection, { capture: true });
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

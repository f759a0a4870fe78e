import type { Logger } from '../services';
import { setAudioMode } from './audioMode';
import type { AudioOutput } from './audioOutput';
import { createExpoAudioChannel } from './expoAudioChannel';

export function createExpoAudioOutput(logger: Logger): AudioOutput {
  setAudioMode('playback').catch((error: unknown) =>
    logger.logError('Could not set the audio mode to "playback"', error),
  );

  const voice = createExpoAudioChannel(logger);
  const effects = createExpoAudioChannel(logger);
  const music = createExpoAudioChannel(logger);
  return {
    voice,
    effects,
    music,
    release: () => [voice, effects, music].forEach((channel) => channel.release()),
  };
}

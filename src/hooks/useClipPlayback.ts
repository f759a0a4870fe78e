import { PLAYBACK_STRINGS } from '@/data/strings/stationEditorStrings';
import type { MediaUri } from '@/domain/schemas/mediaUri';

import { useStores } from './useStores';

/**
 * Returns a function that plays one clip for an adult, and explains by a toast why nothing is
 * heard. The speech store's `highlightId` equals `audioUri` while the clip plays.
 */
export function useClipPlayback(): (audioUri: MediaUri, text: string) => Promise<void> {
  const { speech, settings, toast } = useStores();

  return async (audioUri, text) => {
    const { showToast } = toast.getState();
    if (settings.getState().settings.voiceVolume === 0) return showToast(PLAYBACK_STRINGS.muted);
    const result = await speech.getState().speak([{ audioUri, text, highlightId: audioUri }]);
    if (result.status === 'failed') showToast(PLAYBACK_STRINGS.failed);
  };
}

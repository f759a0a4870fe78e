import type { ReactElement } from 'react';

import { formatPlayLabel, formatStopLabel } from '@/data/strings/stationEditorStrings';
import type { MediaUri } from '@/domain/schemas/mediaUri';
import { useClipPlayback } from '@/hooks/useClipPlayback';
import { useStoreValue } from '@/hooks/useStores';

import { IconButton } from '../adult/Button';

export function PlayButton({ audioUri, name }: { audioUri: MediaUri; name: string }): ReactElement {
  const playClip = useClipPlayback();
  const stopSpeech = useStoreValue('speech', (state) => state.stopSpeech);
  const isPlaying = useStoreValue('speech', (state) => state.highlightId === audioUri);
  return (
    <IconButton
      icon={isPlaying ? 'stop-circle' : 'volume-high'}
      accessibilityLabel={isPlaying ? formatStopLabel(name) : formatPlayLabel(name)}
      onPress={() => (isPlaying ? stopSpeech() : void playClip(audioUri, name))}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Cue } from '@/domain/cue';

import { useStores } from './useStores';

/** Speaks `cues` each time the screen gains focus, which cancels the previous screen's speech. */
export function useScreenSpeech(cues: Cue[]): void {
  const { speech } = useStores();
  const isFocused = useIsFocused();
  const speakCues = useEffectEvent(() => void speech.getState().speak(cues));

  useEffect(() => {
    if (isFocused) speakCues();
  }, [isFocused]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { createPromptCue } from '@/data/scripts/cues';
import { useActiveProfile } from '@/hooks/useActiveChild';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { useStoreValue } from '@/hooks/useStores';

import { RailMap } from './RailMap';

export function RailMapScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const profile = useActiveProfile();
  const customStationCount = useStoreValue('stations', (state) => state.customStations.length);
  const { width } = useChildLayout();
  const isFocused = useIsFocused();
  useScreenSpeech([createPromptCue('map_choose')]);

  // An adult may have deleted the active child.
  useEffect(() => {
    if (isFocused && !profile) navigation.popTo('ProfilePicker');
  }, [isFocused, profile, navigation]);

  if (!profile) return null;
  // The key resets the scroll and the locomotive when the child, the line or the orientation changes.
  return <RailMap key={`${profile.id}:${customStationCount}:${width}`} profile={profile} />;
}

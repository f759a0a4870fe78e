import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { createPromptCue } from '@/data/scripts/cues';
import { isStationPlayable } from '@/domain/rounds/exercisePlan';
import type { ChildProfile } from '@/domain/schemas/profile';
import { toStationContent } from '@/domain/schemas/station';
import { useActiveProgress } from '@/hooks/useActiveChild';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';

import { ChildBadge } from './ChildBadge';
import { getMapLayout } from './mapLayout';
import { MapStation } from './MapStation';
import { RailLine } from './RailLine';
import { ScrollButtons } from './ScrollButtons';
import { useMapMotion } from './useMapMotion';
import { GearButton, TopBar } from '../common/child/TopBar';

export function RailMap({ profile }: { profile: ChildProfile }): ReactElement {
  const navigation = useAppNavigation();
  const { speech, profiles } = useStores();
  const customStations = useStoreValue('stations', (state) => state.customStations);
  const progressByStation = useActiveProgress();
  const childLayout = useChildLayout();
  const { scale } = childLayout;

  const stops = [
    ...BUILT_IN_STATIONS.map((station) => ({ station, isPlayable: true })),
    ...customStations.map((custom) => ({
      station: custom.station,
      isPlayable: isStationPlayable(toStationContent(custom)),
    })),
  ].map((stop) => ({ ...stop, starCount: progressByStation[stop.station.id]?.stars ?? 0 }));
  const layout = getMapLayout(childLayout, stops.length);
  const parkedIndex = Math.max(
    0,
    stops.findIndex(({ station }) => station.id === profile.lastStationId),
  );
  // The first frame holds only the stations in view; the others follow in a background render.
  const mountRadius = useDeferredValue(Infinity, Math.ceil(childLayout.width / layout.spacing) - 1);
  const motion = useMapMotion({
    ...layout,
    viewWidth: childLayout.width,
    initialIndex: parkedIndex,
  });

  function openIntro(stationId: string): void {
    profiles.getState().visitStation(stationId);
    if (navigation.isFocused()) navigation.navigate('StationIntro', { stationId });
  }

  function selectStation(stationIndex: number, stationId: string, isPlayable: boolean): void {
    if (motion.wasPanned()) return;
    const { speak, stopSpeech, playEffect } = speech.getState();
    if (!isPlayable) {
      void speak([createPromptCue('station_needs_words')]);
      return;
    }
    stopSpeech();
    playEffect('ride');
    motion.rideTo(stationIndex, () => openIntro(stationId));
  }

  return (
    <View style={styles.screen}>
      <GestureDetector gesture={motion.panGesture}>
        <View style={styles.screen}>
          <RailLine layout={layout} motion={motion}>
            {stops.map((stop, index) =>
              Math.abs(index - parkedIndex) > mountRadius ? (
                <View key={stop.station.id} style={{ width: layout.spacing }} />
              ) : (
                <MapStation
                  key={stop.station.id}
                  {...stop}
                  layout={layout}
                  scale={scale}
                  onPress={() => selectStation(index, stop.station.id, stop.isPlayable)}
                />
              ),
            )}
          </RailLine>
        </View>
      </GestureDetector>
      <TopBar>
        <ChildBadge
          profile={profile}
          starCount={stops.reduce((total, stop) => total + stop.starCount, 0)}
          onPress={() => navigation.popTo('ProfilePicker')}
        />
        <GearButton />
      </TopBar>
      <ScrollButtons motion={motion} maxScroll={layout.maxScroll} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.meadow },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_ASSET_NAMES } from '@/data/prompts';
import { createPromptCue, createWelcomeCue, SHORT_PAUSE } from '@/data/scripts/cues';
import { getSceneId } from '@/data/stationArt';
import { CHILD_STRINGS } from '@/data/strings/childStrings';
import { getResumeType } from '@/domain/progress/stationRun';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import type { ExerciseType } from '@/domain/schemas/exercise';
import type { StationContent } from '@/domain/schemas/station';
import { useActiveProgress } from '@/hooks/useActiveChild';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { findStationContent } from '@/stores/stationsStore';
import { TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getStationPalette } from '@/theme/stationPalettes';

import { PULSE } from '../common/animations';
import { ChildText } from '../common/child/ChildText';
import { ExerciseStrip } from '../common/child/ExerciseStrip';
import { Scene } from '../common/child/Scene';
import { STATION_HEIGHT_RATIO, StationBuilding } from '../common/child/StationBuilding';
import { RoundButton } from '../common/child/TileButton';
import { RAILS_HEIGHT } from '../common/child/TiledLayer';
import { HomeButton, TopBar } from '../common/child/TopBar';
import { getLocomotiveBox, SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';
import { Motion } from '../common/Motion';
import { getBoxStyle } from '../common/placement';

export function StationIntroScreen({ route }: ScreenProps<'StationIntro'>): ReactElement | null {
  const customStations = useStoreValue('stations', (state) => state.customStations);
  const content = findStationContent(customStations, route.params.stationId);
  return content && <StationIntro content={content} />;
}

function StationIntro({ content }: { content: StationContent }): ReactElement {
  const { station } = content;
  const navigation = useAppNavigation();
  const { speech } = useStores();
  const progress = useActiveProgress()[station.id];
  const { width, height, insets, scale, buttonSize, topBarBottom } = useChildLayout();
  useScreenSpeech([createWelcomeCue(station), SHORT_PAUSE, createPromptCue('intro_go')]);

  const plan = getExercisePlan(content);
  const completedTypes = progress && getResumeType(progress, plan) ? progress.completedTypes : [];
  const sceneId = getSceneId(station);
  const palette = getStationPalette(sceneId);
  const railY = Math.round(height * (width > height ? 0.55 : 0.52));
  const stationHeight = Math.min(railY - topBarBottom - SPACING.sm, 320 * scale);
  const stationWidth = stationHeight / STATION_HEIGHT_RATIO;
  const stationBox = {
    x: -stationWidth * 0.2,
    y: railY - stationHeight / 2,
    width: stationWidth,
    height: stationHeight,
  };
  const locomotiveBox = getLocomotiveBox(stationWidth * 0.38, railY, stationWidth * 0.68);

  function speakName(exerciseType: ExerciseType): void {
    void speech.getState().speak([createPromptCue(`name_${EXERCISE_ASSET_NAMES[exerciseType]}`)]);
  }

  function startPlay(): void {
    if (!navigation.isFocused()) return;
    speech.getState().playEffect('whistle');
    navigation.replace('Player', { stationId: station.id });
  }

  return (
    <Scene sceneId={sceneId} railY={railY}>
      <View style={getBoxStyle(stationBox)}>
        <StationBuilding station={station} width={stationWidth} starCount={progress?.stars ?? 0} />
      </View>
      <View style={getBoxStyle(locomotiveBox)}>
        <SpeakingLocomotive width={locomotiveBox.width} />
      </View>
      <TopBar>
        <HomeButton />
        <View
          style={[styles.title, { backgroundColor: palette.soft, borderColor: palette.accent }]}
        >
          <ChildText
            role="heading"
            size={(station.title.length > 14 ? 17 : 24) * scale}
            color={palette.text}
            numberOfLines={2}
          >
            {station.title}
          </ChildText>
        </View>
        <View style={{ width: buttonSize }} />
      </TopBar>
      <View style={[styles.controls, { top: railY + RAILS_HEIGHT * scale, bottom: insets.bottom }]}>
        <ExerciseStrip plan={plan} completedTypes={completedTypes} onPress={speakName} />
        <Motion animation={PULSE}>
          <RoundButton
            icon="play"
            size={100 * scale}
            tone={TONES.green}
            hasRing
            accessibilityLabel={CHILD_STRINGS.go}
            onPress={startPlay}
          />
        </Motion>
      </View>
    </Scene>
  );
}

const styles = StyleSheet.create({
  title: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.childCard,
    borderWidth: 3,
  },
  controls: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});

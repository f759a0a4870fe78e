import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { getPromptVariantUri } from '@/data/prompts';
import { createPromptCue, SHORT_PAUSE } from '@/data/scripts/cues';
import { CHILD_STRINGS } from '@/data/strings/childStrings';
import type { Cue } from '@/domain/cue';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getStationPalette } from '@/theme/stationPalettes';

import { LandingStars, STAR_INTERVAL_MS } from './LandingStars';
import { POP_IN } from '../common/animations';
import { ChildText } from '../common/child/ChildText';
import { Confetti } from '../common/child/Confetti';
import { TileButton } from '../common/child/TileButton';
import { Icon } from '../common/Icon';
import { SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';
import { Motion } from '../common/Motion';
import { Picture } from '../common/Picture';
import { getBoxStyle } from '../common/placement';

const SPIN: CSSAnimationProperties = {
  animationName: css.keyframes({ to: { transform: [{ rotate: '360deg' }] } }),
  animationDuration: 60_000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

function getClosingScript(starCount: number | null): Cue[] {
  if (starCount === null) return [{ pauseMs: 1200 }, createPromptCue('practice_done')];
  return [
    { pauseMs: (starCount + 1.5) * STAR_INTERVAL_MS },
    { audioUri: getPromptVariantUri('station_done', starCount) },
    SHORT_PAUSE,
    createPromptCue('back_to_rails'),
  ];
}

export function StationCompleteScreen({ route }: ScreenProps<'StationComplete'>): ReactElement {
  const { sceneId, starCount } = route.params;
  const navigation = useAppNavigation();
  const { width, height, insets, scale } = useChildLayout();
  useScreenSpeech(getClosingScript(starCount));

  const raysSize = Math.max(width, height) * 1.3;
  const haloSize = Math.min(290 * scale, height * 0.38);
  const label = starCount === null ? CHILD_STRINGS.finishPractice : CHILD_STRINGS.backToRails;
  const screenStyle = {
    backgroundColor: getStationPalette(sceneId).strong,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.screen, screenStyle]}>
      <StatusBar style="light" />
      <View
        style={[
          styles.rays,
          getBoxStyle({ x: 0, y: height * 0.54, width: raysSize, height: raysSize }),
        ]}
      >
        <Motion animation={SPIN}>
          <Picture uri={toAssetUri('interface/rays')} size={raysSize} />
        </Motion>
      </View>
      <Confetti />
      {starCount === null ? (
        <Motion animation={POP_IN}>
          <Picture uri={toAssetUri('words/trophy')} size={150 * scale} />
        </Motion>
      ) : (
        <LandingStars starCount={starCount} size={100 * scale} />
      )}
      <View style={[styles.halo, { width: haloSize, height: haloSize }]}>
        <SpeakingLocomotive width={haloSize * 0.9} mood="happy" />
      </View>
      <TileButton
        accessibilityLabel={label}
        height={84 * scale}
        tone={TONES.gold}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      >
        <View style={[styles.buttonContent, { paddingHorizontal: SPACING.xxl * scale }]}>
          <Icon name="train" size={36 * scale} />
          <ChildText size={27 * scale}>{label}</ChildText>
        </View>
      </TileButton>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', overflow: 'hidden' },
  rays: { opacity: 0.3, pointerEvents: 'none' },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.thinVeil,
  },
  buttonContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { createPromptCue } from '@/data/scripts/cues';
import { formatVolume, SETTINGS_STRINGS } from '@/data/strings/settingsStrings';
import { useStoreValue } from '@/hooks/useStores';
import { COLORS, TONES } from '@/theme/colors';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';

import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { Row, RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';

/** The slider counts whole steps, since the native sliders report single-precision values. */
const STEP_COUNT = 10;
const ADJUST_ACTIONS = [
  { name: 'increment', label: SETTINGS_STRINGS.louder },
  { name: 'decrement', label: SETTINGS_STRINGS.quieter },
];

interface Props {
  /** From 0 to 1. */
  volume: number;
  onChange(volume: number): void;
}

export function VolumeControl({ volume, onChange }: Props): ReactElement {
  const speak = useStoreValue('speech', (state) => state.speak);
  const step = Math.round(volume * STEP_COUNT);
  const isMuted = volume === 0;

  function playSample(): void {
    void speak([createPromptCue('volume_sample')]);
  }

  function changeStep(nextStep: number): void {
    const clampedStep = Math.min(STEP_COUNT, Math.max(0, Math.round(nextStep)));
    if (clampedStep !== step) onChange(clampedStep / STEP_COUNT);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    changeStep(nativeEvent.actionName === 'increment' ? step + 1 : step - 1);
    playSample();
  }

  return (
    <View>
      <Row
        title={SETTINGS_STRINGS.volume}
        description={SETTINGS_STRINGS.volumeDescription}
        leading={<RowIcon name={isMuted ? 'volume-mute' : 'volume-high'} tone={TONES.blue} />}
        trailing={
          <AppText variant="heading" color={COLORS.primary}>
            {formatVolume(volume)}
          </AppText>
        }
      />
      <View style={styles.controls}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={SETTINGS_STRINGS.volume}
          aria-valuetext={formatVolume(volume)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <View aria-hidden>
            <Slider
              testID="volume-slider"
              // In a right-to-left app, the Android and iOS sliders mirror themselves.
              inverted={!I18nManager.isRTL}
              tapToSeek
              maximumValue={STEP_COUNT}
              step={1}
              value={step}
              onValueChange={changeStep}
              onSlidingComplete={playSample}
              minimumTrackTintColor={COLORS.primary}
              maximumTrackTintColor={COLORS.fieldBorder}
              thumbTintColor={COLORS.primary}
              style={styles.slider}
            />
          </View>
        </View>
        {isMuted ? (
          <Banner kind="warning" message={SETTINGS_STRINGS.muted} />
        ) : (
          <Button
            variant="secondary"
            icon="play"
            label={SETTINGS_STRINGS.playSample}
            onPress={playSample}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.lg, paddingTop: 0, gap: SPACING.sm },
  slider: { height: TOUCH_TARGET.adult },
});

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatRecordingTime, ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import type { Recording } from '@/hooks/useRecording';
import { COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { AppText } from '../common/AppText';

const BAR_COUNT = 24;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;
/** The level of the shortest bar. */
const FLOOR_DB = -60;

function getBarHeight(levelDb = FLOOR_DB): number {
  return Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * (1 - levelDb / FLOOR_DB));
}

/** Shows the latest levels of a recording, and the time since the meter was mounted. */
export function LevelMeter({ levels }: Pick<Recording, 'levels'>): ReactElement {
  const recentLevels = useStore(levels).slice(-BAR_COUNT);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View>
      <View accessible role="img" aria-label={ITEM_STRINGS.levelMeter} style={styles.bars}>
        {Array.from({ length: BAR_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index < recentLevels.length && styles.recorded,
              { height: getBarHeight(recentLevels[index]) },
            ]}
          />
        ))}
      </View>
      <AppText variant="caption">{formatRecordingTime(elapsedSeconds)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: MAX_BAR_HEIGHT,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: COLORS.inactive },
  recorded: { backgroundColor: COLORS.danger },
});

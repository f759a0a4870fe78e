import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { css, type CSSAnimationProperties } from 'react-native-reanimated';

import { formatStarCount } from '@/data/strings/commonStrings';
import { useStores } from '@/hooks/useStores';

import { Motion } from '../common/Motion';
import { Star, STAR_INDEXES } from '../common/Stars';

export const STAR_INTERVAL_MS = 550;

const LANDING: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 2.6 }, { rotate: '-40deg' }] },
    '75%': { opacity: 1, transform: [{ scale: 0.88 }, { rotate: '4deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: 420,
  animationFillMode: 'backwards',
  animationTimingFunction: 'ease-in',
};

function getLandingDelayMs(index: number): number {
  return (index + 1) * STAR_INTERVAL_MS;
}

/** Three slots, into which the earned stars land one at a time. */
export function LandingStars({
  starCount,
  size,
}: {
  starCount: number;
  size: number;
}): ReactElement {
  const { speech } = useStores();

  useEffect(() => {
    const timers = STAR_INDEXES.slice(0, starCount).map((index) =>
      setTimeout(() => speech.getState().playEffect('star'), getLandingDelayMs(index) + 250),
    );
    return () => timers.forEach(clearTimeout);
  }, [starCount, speech]);

  return (
    <View accessible role="img" aria-label={formatStarCount(starCount)} style={styles.row}>
      {STAR_INDEXES.map((index) => {
        const starSize = index === 1 ? size * 1.3 : size;
        const sideStyle = {
          marginTop: size * 0.7,
          transform: [{ rotate: `${(1 - index) * 14}deg` }],
        };
        return (
          <View key={index} style={index !== 1 && sideStyle}>
            <View style={styles.slot}>
              <Star isEarned={false} size={starSize} />
            </View>
            {index < starCount && (
              <Motion
                animation={{ ...LANDING, animationDelay: getLandingDelayMs(index) }}
                style={StyleSheet.absoluteFill}
              >
                <Star isEarned size={starSize} />
              </Motion>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  slot: { opacity: 0.35 },
});

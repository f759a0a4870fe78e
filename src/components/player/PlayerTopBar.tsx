import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHILD_STRINGS, formatRoundPosition, joinLabel } from '@/data/strings/childStrings';
import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { Turn } from '@/stores/play/playState';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { PULSE } from '../common/animations';
import { Tick } from '../common/child/ExerciseStrip';
import { RoundButton } from '../common/child/TileButton';
import { HomeButton, TopBar } from '../common/child/TopBar';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { Motion } from '../common/Motion';

/** Every finished round gets a tick, whatever its result: a child sees no score during play. */
function ProgressDots({ turn, roundIndex }: { turn: Turn; roundIndex: number }): ReactElement {
  const size = useChildLayout().buttonSize * 0.39;
  const { exerciseType, rounds } = turn.exercise;
  const finishedCount = roundIndex + (turn.state.status === 'open' ? 0 : 1);
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabel(
        EXERCISE_NAMES[exerciseType],
        formatRoundPosition(roundIndex + 1, rounds.length),
      )}
      aria-live="polite"
      style={[styles.pill, { gap: size * 0.3, padding: size * 0.4 }]}
    >
      {rounds.map((round, index) =>
        index < finishedCount ? (
          <Tick key={round.id} size={size} />
        ) : (
          <View
            key={round.id}
            style={[
              styles.dot,
              { width: size, height: size },
              index === roundIndex && styles.currentDot,
            ]}
          />
        ),
      )}
    </View>
  );
}

export function PlayerTopBar({ turn }: { turn: Turn | null }): ReactElement {
  const { replayPrompt, skipExample } = useStores().play.getState();
  const { buttonSize } = useChildLayout();
  const isMuted = useStoreValue('settings', (state) => state.settings.voiceVolume === 0);
  const isExample = turn?.roundIndex === null;

  return (
    <TopBar>
      <HomeButton />
      {turn && turn.roundIndex !== null && (
        <ProgressDots turn={turn} roundIndex={turn.roundIndex} />
      )}
      {isExample && (
        <View style={[styles.pill, { padding: buttonSize * 0.16 }]}>
          <ExerciseIcon exerciseType={turn.round.exerciseType} size={buttonSize * 0.66} />
        </View>
      )}
      {isExample ? (
        <RoundButton
          key="skip"
          icon="play-skip-back"
          size={buttonSize}
          tone={TONES.orange}
          accessibilityLabel={CHILD_STRINGS.skipExample}
          onPress={skipExample}
        />
      ) : (
        <Motion animation={isMuted && PULSE}>
          <RoundButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            size={buttonSize}
            tone={TONES.blue}
            accessibilityLabel={isMuted ? CHILD_STRINGS.replayMuted : CHILD_STRINGS.replay}
            onPress={replayPrompt}
          />
        </Motion>
      )}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.veil,
  },
  dot: { borderRadius: RADIUS.pill, backgroundColor: COLORS.inactive, transform: [{ scale: 0.8 }] },
  currentDot: {
    backgroundColor: TONES.gold.fill,
    borderWidth: 2,
    borderColor: TONES.gold.edge,
    transform: [{ scale: 1 }],
  },
});

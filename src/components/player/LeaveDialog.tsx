import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPromptCue } from '@/data/scripts/cues';
import { CHILD_STRINGS } from '@/data/strings/childStrings';
import { useChildLayout } from '@/hooks/useChildLayout';
import { useStores } from '@/hooks/useStores';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ChildText } from '../common/child/ChildText';
import { RoundButton } from '../common/child/TileButton';
import { DialogFrame } from '../common/DialogFrame';
import type { IconName } from '../common/Icon';
import { SpeakingLocomotive } from '../common/locomotive/SpeakingLocomotive';

interface Props {
  onLeave(): void;
  onStay(): void;
}

/** Pauses play and asks aloud whether to leave. */
export function LeaveDialog({ onLeave, onStay }: Props): ReactElement {
  const { play, speech } = useStores();
  const { scale } = useChildLayout();

  useEffect(() => {
    play.getState().pausePlay();
    void speech.getState().speak([createPromptCue('leave_question')]);
  }, [play, speech]);

  function resumePlay(): void {
    onStay();
    play.getState().resumePlay();
  }

  function renderChoice(
    label: string,
    icon: IconName,
    tone: Tone,
    onPress: () => void,
  ): ReactElement {
    return (
      <View style={styles.choice}>
        <RoundButton
          icon={icon}
          size={96 * scale}
          tone={tone}
          accessibilityLabel={label}
          onPress={onPress}
        />
        <ChildText aria-hidden size={18 * scale}>
          {label}
        </ChildText>
      </View>
    );
  }

  return (
    <DialogFrame onDismiss={resumePlay}>
      <View
        role="alertdialog"
        aria-label={CHILD_STRINGS.leaveTitle}
        style={[styles.dialog, { padding: SPACING.xxl * scale }]}
      >
        <SpeakingLocomotive width={150 * scale} mood="encouraging" />
        <ChildText role="heading" size={28 * scale}>
          {CHILD_STRINGS.leaveTitle}
        </ChildText>
        <View style={[styles.choices, { gap: 40 * scale }]}>
          {renderChoice(CHILD_STRINGS.leaveConfirm, 'home', TONES.blue, onLeave)}
          {renderChoice(CHILD_STRINGS.leaveCancel, 'play', TONES.green, resumePlay)}
        </View>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignItems: 'center',
    gap: SPACING.lg,
    borderRadius: RADIUS.childCard * 1.5,
    borderBottomWidth: 6,
    borderBottomColor: TONES.card.edge,
    backgroundColor: TONES.card.fill,
  },
  choices: { flexDirection: 'row' },
  choice: { alignItems: 'center', gap: SPACING.sm },
});

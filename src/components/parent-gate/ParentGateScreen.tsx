import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPromptCue } from '@/data/scripts/cues';
import { formatSumQuestion, GATE_STRINGS } from '@/data/strings/gateStrings';
import { createGateSum, GATE_ANSWER_LENGTH } from '@/domain/gateSum';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useScreenSpeech } from '@/hooks/useScreenSpeech';
import { useServices } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { HoldButton } from './HoldButton';
import { Keypad } from './Keypad';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Card } from '../common/adult/Card';
import { AppText } from '../common/AppText';

const LEFT_TO_RIGHT_MARK = '\u200E';

export function ParentGateScreen({ route }: ScreenProps<'ParentGate'>): ReactElement {
  const navigation = useAppNavigation();
  const { random } = useServices();
  const [{ firstTerm, secondTerm }, setSum] = useState(() => createGateSum(random));
  const [isUnlocked, setUnlocked] = useState(false);
  const [typedDigits, setTypedDigits] = useState('');
  const [wasWrong, setWasWrong] = useState(false);
  const statusMessage = wasWrong ? GATE_STRINGS.wrongAnswer : null;
  useAnnouncement(isUnlocked ? GATE_STRINGS.unlocked : statusMessage);
  useScreenSpeech([createPromptCue('gate_adult')]);

  function unlockKeypad(): void {
    setUnlocked(true);
    setWasWrong(false);
  }

  function addDigit(digit: string): void {
    const answer = typedDigits + digit;
    const isComplete = answer.length === GATE_ANSWER_LENGTH;
    if (!isComplete) {
      setTypedDigits(answer);
    } else if (Number(answer) === firstTerm + secondTerm) {
      navigation.replace(route.params.destination);
    } else {
      // Locking again makes guessing cost three seconds a try.
      setSum(createGateSum(random));
      setUnlocked(false);
      setTypedDigits('');
      setWasWrong(true);
    }
  }

  return (
    <AdultScreen>
      <View style={styles.column}>
        <Card>
          <AppText
            variant="title"
            isCentered
            aria-label={formatSumQuestion(firstTerm, secondTerm)}
            maxFontSizeMultiplier={1.2}
            style={styles.sum}
          >
            {`${LEFT_TO_RIGHT_MARK}${firstTerm} + ${secondTerm} = ${typedDigits.padEnd(GATE_ANSWER_LENGTH, '_')}`}
          </AppText>
          <AppText isCentered color={wasWrong ? COLORS.danger : COLORS.secondaryText}>
            {statusMessage ?? GATE_STRINGS.instruction}
          </AppText>
          <HoldButton isUnlocked={isUnlocked} onUnlock={unlockKeypad} />
        </Card>
        <Keypad isDisabled={!isUnlocked} onDigit={addDigit} onDelete={() => setTypedDigits('')} />
      </View>
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  sum: { fontSize: 40, lineHeight: 56, writingDirection: 'ltr' },
});

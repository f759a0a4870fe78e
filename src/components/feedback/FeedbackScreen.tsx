import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { COMMON_STRINGS } from '@/data/strings/commonStrings';
import {
  FEEDBACK_STRINGS,
  formatCharacterCount,
  formatFeedbackError,
  SHARE_RESULT_MESSAGES,
} from '@/data/strings/feedbackStrings';
import { MIN_FEEDBACK_LENGTH, type Feedback } from '@/domain/schemas/feedback';
import { cleanMultilineText } from '@/domain/userText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback, type FeedbackShareResult } from '@/hooks/useFeedback';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { SPACING } from '@/theme/metrics';

import { FeedbackRow } from './FeedbackRow';
import { RatingField } from './RatingField';
import { AdultScreen, useAdultContentStyle } from '../common/adult/AdultScreen';
import { Banner, FooterBanner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { Card, RowCard } from '../common/adult/Card';
import { UnsavedChangesDialog } from '../common/adult/ConfirmDialog';
import { TextField } from '../common/adult/TextField';
import { AppText } from '../common/AppText';

export function FeedbackScreen(): ReactElement {
  const contentStyle = useAdultContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const { entries, hasLoadFailed, retryLoad, addFeedback, shareFeedback } = useFeedback();
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const [typedText, setTypedText] = useState('');
  const [rating, setRating] = useState<number | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);
  const [shareResult, setShareResult] = useState<FeedbackShareResult | null>(null);

  const text = cleanMultilineText(typedText);
  const characterCount = [...text].length;
  const textError = formatFeedbackError(text);
  // Text that is still too short is an error only after a press on the submit button.
  const isErrorVisible = wasSubmitted || characterCount >= MIN_FEEDBACK_LENGTH;
  const guard = useLeaveGuard(text !== '' || rating !== null);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    setShareResult(null);
  }

  async function shareEntry(feedback: Feedback): Promise<void> {
    setShareResult(null);
    setShareResult(await shareFeedback(feedback));
  }

  async function submitFeedback(): Promise<void> {
    setSubmitted(true);
    setShareResult(null);
    if (textError) {
      scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }
    const feedback = await addFeedback({ text, rating });
    setTypedText('');
    setRating(null);
    setSubmitted(false);
    Keyboard.dismiss();
    await shareEntry(feedback);
  }

  return (
    <AdultScreen
      hasOwnScrollView
      footer={
        <>
          {errorMessage ? <FooterBanner kind="error" message={errorMessage} /> : null}
          {shareResult && (
            <FooterBanner
              kind={shareResult === 'opened' ? 'success' : 'warning'}
              message={SHARE_RESULT_MESSAGES[shareResult]}
            />
          )}
          <Button
            icon="share-outline"
            label={FEEDBACK_STRINGS.submit}
            isBusy={isRunning}
            onPress={() => void runAction(submitFeedback)}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      >
        <Card>
          <TextField
            multiline
            label={FEEDBACK_STRINGS.text}
            placeholder={FEEDBACK_STRINGS.placeholder}
            value={typedText}
            onChangeText={changeText}
            hint={formatCharacterCount(characterCount)}
            errorMessage={isErrorVisible ? textError : null}
            style={styles.input}
          />
          <RatingField rating={rating} onChange={setRating} />
        </Card>
        <AppText variant="caption" style={styles.note}>
          {FEEDBACK_STRINGS.note}
        </AppText>
        {hasLoadFailed && (
          <Banner kind="error" message={FEEDBACK_STRINGS.historyFailed}>
            <Button variant="onTint" label={COMMON_STRINGS.retry} onPress={retryLoad} />
          </Banner>
        )}
        {entries.length > 0 && (
          <RowCard title={FEEDBACK_STRINGS.history}>
            {entries.map((feedback) => (
              <FeedbackRow
                key={feedback.id}
                feedback={feedback}
                onShare={() => void runAction(() => shareEntry(feedback))}
              />
            ))}
          </RowCard>
        )}
      </ScrollView>
      <UnsavedChangesDialog guard={guard} />
    </AdultScreen>
  );
}

const styles = StyleSheet.create({
  // A taller field would grow behind the keyboard; this one scrolls instead.
  input: { maxHeight: 180 },
  note: { paddingHorizontal: SPACING.xs },
});

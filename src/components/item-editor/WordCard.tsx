import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  formatMediaOffer,
  formatSoundsSummary,
  ITEM_STRINGS,
  WORD_ERRORS,
} from '@/data/strings/itemEditorStrings';
import {
  changeWord,
  fillBuiltInMedia,
  getKnownItem,
  listFillableFields,
} from '@/domain/editor/itemDraft';
import type { ItemDraft } from '@/domain/schemas/draft';
import type { Item } from '@/domain/schemas/station';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ItemEditor } from '@/hooks/useItemEditor';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

import { Card } from '../common/adult/Card';
import { TextField } from '../common/adult/TextField';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

interface SuggestionProps {
  item: Item;
  description?: string;
  onPress(): void;
}

function WordSuggestion({ item, description, onPress }: SuggestionProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={description ? `${description}, ${item.word}` : item.word}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [styles.suggestion, pressed && styles.pressed]}
    >
      <Picture uri={item.imageUri} size={48} />
      <View style={styles.text}>
        <AppText variant="pointed">{item.word}</AppText>
        {description ? (
          <AppText variant="label" color={COLORS.primary}>
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon name="add-circle" size={28} color={COLORS.primary} />
    </Touchable>
  );
}

function MediaOffer({ editor }: { editor: ItemEditor }): ReactElement | null {
  const knownItem = getKnownItem(editor.analysis);
  const fields = knownItem ? listFillableFields(editor.draft, knownItem) : [];
  if (!knownItem || fields.length === 0 || editor.validation.wordError) return null;
  const hasAudio = fields.some((field) => field !== 'imageUri');
  return (
    <WordSuggestion
      item={knownItem}
      description={formatMediaOffer(fields.includes('imageUri'), hasAudio)}
      onPress={() => void editor.updateDraft((draft) => fillBuiltInMedia(draft, knownItem))}
    />
  );
}

export function WordCard({ editor }: { editor: ItemEditor }): ReactElement {
  const { draft, analysis, context, updateDraft, isSubmitted } = editor;
  const { wordError } = editor.validation;
  const isErrorShown = wordError !== null && (isSubmitted || wordError !== 'empty');
  const summary = wordError ? null : formatSoundsSummary(analysis.word, draft);
  useAnnouncement(summary);
  const lastEditRef = useRef<{ before: ItemDraft; after: ItemDraft } | null>(null);

  /** Consecutive keystrokes are one edit, so a partial text that is a built-in word has no effect. */
  function setWord(text: string): void {
    void updateDraft((current) => {
      const before = lastEditRef.current?.after === current ? lastEditRef.current.before : current;
      const after = changeWord(before, text, context);
      lastEditRef.current = { before, after };
      return after;
    });
  }

  return (
    <Card>
      <TextField
        label={ITEM_STRINGS.wordLabel}
        hint={draft.word === '' ? ITEM_STRINGS.wordHint : undefined}
        value={draft.word}
        errorMessage={isErrorShown ? WORD_ERRORS[wordError] : null}
        autoFocus={draft.word === ''}
        readOnly={editor.isSaving}
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
        onChangeText={setWord}
      />
      {summary ? (
        <AppText variant="pointed" color={COLORS.success} style={styles.summary}>
          {summary}
        </AppText>
      ) : null}
      <MediaOffer editor={editor} />
      {analysis.kind === 'homograph' && (
        <>
          <AppText variant="label">{ITEM_STRINGS.homographPrompt}</AppText>
          {analysis.matches.map((item) => (
            <WordSuggestion key={item.id} item={item} onPress={() => setWord(item.word)} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 56, fontFamily: FONTS.pointed, fontSize: 24 },
  summary: { marginVertical: -SPACING.xs, fontSize: 17 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.primarySoft,
  },
  text: { flex: 1 },
  pressed: { opacity: 0.65 },
});

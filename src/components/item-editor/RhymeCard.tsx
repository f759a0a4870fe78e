import { useState, type ReactElement } from 'react';

import { joinLabel } from '@/data/strings/childStrings';
import { formatRhymeTag, ITEM_STRINGS } from '@/data/strings/itemEditorStrings';
import { getKnownItem } from '@/domain/editor/itemDraft';
import { isPhonemeTag, listRhymeTags, type RhymeTag } from '@/domain/editor/rhymeTags';
import { MAX_RHYME_TAG_LENGTH } from '@/domain/schemas/station';
import type { ItemEditor } from '@/hooks/useItemEditor';
import { COLORS } from '@/theme/colors';

import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { TextField } from '../common/adult/TextField';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const COLLAPSED_TAG_COUNT = 4;

/** Returns the station's tags, after the word's own built-in tag if no other word has it. */
function getTagOptions({ draft, analysis, context }: ItemEditor): RhymeTag[] {
  const tags = listRhymeTags(context.otherItems, analysis, draft.closingUnit);
  const ownTag = [draft.rhymeGroup, getKnownItem(analysis)?.rhymeGroup].find(
    (tag) => tag && isPhonemeTag(tag),
  );
  if (!ownTag || tags.some(({ tag }) => tag === ownTag)) return tags;
  return [{ tag: ownTag, words: [analysis.word], isSuggested: false }, ...tags];
}

export function RhymeCard({ editor }: { editor: ItemEditor }): ReactElement {
  const { rhymeGroup } = editor.draft;
  const [isExpanded, setExpanded] = useState(false);
  const [typedTag, setTypedTag] = useState<string | null>(null);
  const options = getTagOptions(editor);
  // The field stays open while the typed text happens to equal an existing tag.
  const isNewTag =
    rhymeGroup !== null &&
    (rhymeGroup === typedTag || !options.some(({ tag }) => tag === rhymeGroup));
  const shownOptions = options.filter(
    ({ tag }, index) => isExpanded || index < COLLAPSED_TAG_COUNT || tag === rhymeGroup,
  );

  function setTag(tag: string | null, isTyped = false): void {
    setTypedTag(isTyped ? tag : null);
    void editor.updateDraft((draft) => ({ ...draft, rhymeGroup: tag }));
  }

  return (
    <Card title={ITEM_STRINGS.rhymeTitle}>
      <AppText variant="caption">{ITEM_STRINGS.rhymeHint}</AppText>
      <ChipGroup label={ITEM_STRINGS.rhymeGroups}>
        <Chip
          label={ITEM_STRINGS.noRhyme}
          isSelected={rhymeGroup === null}
          onPress={() => setTag(null)}
        />
        {shownOptions.map(({ tag, words, isSuggested }) => {
          const label = formatRhymeTag(tag, words);
          const isSelected = !isNewTag && tag === rhymeGroup;
          const starColor = isSelected ? COLORS.white : COLORS.warning;
          return (
            <Chip
              key={tag}
              label={label}
              accessibilityLabel={joinLabel(label, isSuggested && ITEM_STRINGS.suggestedRhyme)}
              leading={isSuggested && <Icon name="star" size={16} color={starColor} />}
              isSelected={isSelected}
              onPress={() => setTag(tag)}
            />
          );
        })}
        <Chip
          label={ITEM_STRINGS.newRhyme}
          leading={<Icon name="add" size={18} color={isNewTag ? COLORS.white : COLORS.text} />}
          isSelected={isNewTag}
          onPress={() => setTag(isNewTag ? rhymeGroup : '', true)}
        />
      </ChipGroup>
      {shownOptions.length < options.length && (
        <Button variant="plain" label={ITEM_STRINGS.allRhymes} onPress={() => setExpanded(true)} />
      )}
      {isNewTag && (
        <TextField
          label={ITEM_STRINGS.newRhymeLabel}
          placeholder={ITEM_STRINGS.newRhymePlaceholder}
          value={rhymeGroup}
          maxLength={MAX_RHYME_TAG_LENGTH}
          autoFocus={typedTag === ''}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => setTag(text, true)}
        />
      )}
    </Card>
  );
}

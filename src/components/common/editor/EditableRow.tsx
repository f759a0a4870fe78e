import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaUri } from '@/domain/schemas/mediaUri';
import { useLargeText } from '@/hooks/useLargeText';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Thumbnail } from './Thumbnail';
import { IconButton } from '../adult/Button';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  imageUri: MediaUri | null;
  title: string;
  description: string;
  editLabel: string;
  deleteLabel: string;
  onEdit(): void;
  onDelete(): void;
  /** Further buttons, before the delete button. */
  children?: ReactNode;
}

/** A row that opens an editor, with buttons that a screen reader reaches separately. */
export function EditableRow(props: Props): ReactElement {
  const { imageUri, title, description, editLabel, deleteLabel, onEdit, onDelete } = props;
  const isLargeText = useLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${editLabel}, ${description}`}
        onPress={onEdit}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Thumbnail uri={imageUri} />
        <View style={styles.text}>
          <AppText variant="pointed">{title}</AppText>
          <AppText variant="caption">{description}</AppText>
        </View>
        {!isLargeText && <Icon name="create-outline" size={22} color={COLORS.primary} />}
      </Touchable>
      {props.children}
      <IconButton
        icon="trash-outline"
        color={COLORS.secondaryText}
        accessibilityLabel={deleteLabel}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  pressed: { backgroundColor: COLORS.pressed },
  text: { flex: 1 },
});

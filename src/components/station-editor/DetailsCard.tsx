import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStationIconUri } from '@/data/stationArt';
import { STATION_STRINGS } from '@/data/strings/stationEditorStrings';
import type { StationEditor } from '@/hooks/useStationEditor';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Card } from '../common/adult/Card';
import { PictureRow } from '../common/adult/PictureRow';
import { TextField } from '../common/adult/TextField';
import { PicturePicker } from '../common/editor/PicturePicker';
import { Thumbnail } from '../common/editor/Thumbnail';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function DetailsCard({ editor }: { editor: StationEditor }): ReactElement {
  const { draft, updateDraft, customStation, titleErrorMessage, isChanged, saveStation } = editor;
  const [isPickerOpen, setPickerOpen] = useState(false);
  const iconUri = getStationIconUri(draft.iconId);
  const iconButton = (
    <Touchable
      accessibilityLabel={STATION_STRINGS.changeIcon}
      onPress={() => setPickerOpen(true)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Thumbnail uri={iconUri} size={76} />
      <View style={styles.badge}>
        <Icon name="swap-horizontal" size={16} color={COLORS.white} />
      </View>
    </Touchable>
  );
  return (
    <Card>
      <PictureRow picture={iconButton}>
        <TextField
          label={STATION_STRINGS.titleLabel}
          placeholder={STATION_STRINGS.titlePlaceholder}
          value={draft.title}
          errorMessage={titleErrorMessage}
          autoFocus={!customStation}
          returnKeyType="done"
          onChangeText={(title) => void updateDraft((current) => ({ ...current, title }))}
          onSubmitEditing={() => isChanged && void saveStation()}
        />
      </PictureRow>
      {isPickerOpen && (
        <PicturePicker
          title={STATION_STRINGS.iconPickerTitle}
          selectedUri={iconUri}
          onPick={({ id }) => void updateDraft((current) => ({ ...current, iconId: id }))}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  badge: {
    position: 'absolute',
    bottom: -SPACING.xs,
    end: -SPACING.xs,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: COLORS.white,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primary,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_NAMES } from '@/data/strings/commonStrings';
import { PROFILE_STRINGS } from '@/data/strings/profileStrings';
import { GROUPS } from '@/domain/schemas/profile';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { SPACING } from '@/theme/metrics';

import { Card } from '../common/adult/Card';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { PictureRow } from '../common/adult/PictureRow';
import { TextField } from '../common/adult/TextField';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface Props {
  form: ProfileForm;
  /** An empty name is an error only after the first press on Save. */
  wasSubmitted: boolean;
}

export function DetailsCard({ form, wasSubmitted }: Props): ReactElement {
  const { fields, cleanName, nameError, isNameDuplicate, updateFields } = form;
  return (
    <Card>
      <PictureRow picture={<Avatar profile={fields} size={76} />}>
        <TextField
          label={PROFILE_STRINGS.name}
          placeholder={PROFILE_STRINGS.namePlaceholder}
          value={fields.name}
          onChangeText={(name) => updateFields({ name })}
          hint={isNameDuplicate ? PROFILE_STRINGS.duplicateName : undefined}
          errorMessage={wasSubmitted || cleanName !== '' ? nameError : null}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </PictureRow>
      <View style={styles.group}>
        <ChipGroup isLabelVisible label={PROFILE_STRINGS.group}>
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={GROUP_NAMES[group]}
              isSelected={group === fields.group}
              onPress={() => updateFields({ group })}
            />
          ))}
        </ChipGroup>
        <AppText variant="caption">{PROFILE_STRINGS.groupHint}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});

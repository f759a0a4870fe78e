import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUP_NAMES } from '@/data/strings/commonStrings';
import { formatSelectorLabel, PROGRESS_STRINGS } from '@/data/strings/progressStrings';
import { compareNames } from '@/domain/progress/childOverview';
import { GROUPS, type ChildProfile } from '@/domain/schemas/profile';
import { useStoreValue } from '@/hooks/useStores';
import { COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { OptionsDialog } from './OptionsDialog';
import { Chip, ChipGroup } from '../adult/Chip';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  profile: ChildProfile;
  /** Follows the name of the group. */
  detail?: string;
  onSelect(childId: string): void;
}

/** Shows the selected child, and opens a dialog of all children by group and name. */
export function ChildSelector({ profile, detail, onSelect }: Props): ReactElement {
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const [isOpen, setOpen] = useState(false);
  const groupName = GROUP_NAMES[profile.group];

  function handleSelect(childId: string): void {
    setOpen(false);
    onSelect(childId);
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={formatSelectorLabel(profile)}
        accessibilityHint={detail}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.selector, pressed && styles.pressed]}
      >
        <Avatar profile={profile} size={48} />
        <View style={styles.text}>
          <AppText variant="heading">{profile.name}</AppText>
          <AppText variant="caption">{detail ? `${groupName} · ${detail}` : groupName}</AppText>
        </View>
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={20} color={COLORS.primary} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionsDialog title={PROGRESS_STRINGS.chooseChild} onClose={() => setOpen(false)}>
          {GROUPS.map((group) => (
            <GroupOptions
              key={group}
              title={GROUP_NAMES[group]}
              profiles={profiles.filter((option) => option.group === group).sort(compareNames)}
              selectedId={profile.id}
              onSelect={handleSelect}
            />
          ))}
        </OptionsDialog>
      )}
    </View>
  );
}

interface GroupOptionsProps {
  title: string;
  profiles: ChildProfile[];
  selectedId: string;
  onSelect(childId: string): void;
}

function GroupOptions(props: GroupOptionsProps): ReactElement | null {
  const { title, profiles, selectedId, onSelect } = props;
  if (profiles.length === 0) return null;
  return (
    <View style={styles.group}>
      <AppText variant="label" color={COLORS.secondaryText} role="heading" style={styles.title}>
        {title}
      </AppText>
      <ChipGroup label={title}>
        {profiles.map((profile) => (
          <Chip
            key={profile.id}
            label={profile.name}
            isSelected={profile.id === selectedId}
            onPress={() => onSelect(profile.id)}
            leading={
              <View style={styles.chipAvatar}>
                <Avatar profile={profile} size={30} />
              </View>
            }
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.adultCard,
    backgroundColor: COLORS.white,
  },
  pressed: { backgroundColor: COLORS.pressed },
  text: { flex: 1 },
  chevron: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.primarySoft,
  },
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs },
  chipAvatar: { marginStart: -SPACING.sm },
});

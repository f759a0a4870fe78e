import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPlayedDate } from '@/data/strings/dateStrings';
import {
  describeOverview,
  formatWeakSounds,
  OVERVIEW_STRINGS,
} from '@/data/strings/overviewStrings';
import { getAccuracyPercent } from '@/domain/progress/accuracy';
import type { ChildOverview } from '@/domain/progress/childOverview';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS } from '@/theme/colors';

import { SkillCell } from './SkillCell';
import { STATUS_STYLES } from './statusStyles';
import { useTableLayout } from './useTableLayout';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  overview: ChildOverview;
  now: Date;
}

export function ChildRow({ overview, now }: Props): ReactElement {
  const { profile, skills, weakSounds, lastPlayedTime, isInactive } = overview;
  const navigation = useAppNavigation();
  const layout = useTableLayout();
  const dateColor = isInactive ? STATUS_STYLES.inactive.color : COLORS.secondaryText;
  return (
    <Touchable
      accessibilityLabel={describeOverview(overview, now)}
      onPress={() => navigation.navigate('Progress', { childId: profile.id })}
      style={({ pressed }) => [layout.rowStyle, pressed && styles.pressed]}
    >
      <View style={layout.nameStyle}>
        <Avatar profile={profile} size={layout.isWide ? 40 : 26} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {profile.name}
          </AppText>
          <View style={styles.date}>
            {isInactive && lastPlayedTime !== null && (
              <Icon name={STATUS_STYLES.inactive.icon} size={11} color={dateColor} />
            )}
            <AppText variant="caption" color={dateColor} style={styles.detail}>
              {lastPlayedTime === null
                ? OVERVIEW_STRINGS.neverPlayed
                : formatPlayedDate(lastPlayedTime, now)}
            </AppText>
          </View>
          {weakSounds.length > 0 && (
            <AppText
              variant="caption"
              color={COLORS.danger}
              numberOfLines={1}
              style={styles.detail}
            >
              {formatWeakSounds(overview)}
            </AppText>
          )}
        </View>
      </View>
      <View style={layout.cellsStyle}>
        {skills.map(({ exerciseType, rating, recentScore }) => (
          <View key={exerciseType} style={layout.cellStyle}>
            <SkillCell rating={rating} percent={getAccuracyPercent(recentScore)} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: COLORS.pressed },
  text: { flex: 1, paddingStart: 6, paddingEnd: 2 },
  name: { fontSize: 14, lineHeight: 18 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  detail: { flexShrink: 1, fontSize: 12, lineHeight: 17 },
});

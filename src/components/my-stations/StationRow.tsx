import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStationIconUri } from '@/data/stationArt';
import { joinLabel } from '@/data/strings/childStrings';
import { formatItemCount } from '@/data/strings/commonStrings';
import { formatStationStatus } from '@/data/strings/stationEditorStrings';
import { countMissingItems } from '@/domain/editor/stationDraft';
import type { CustomStation } from '@/domain/schemas/station';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Row } from '../common/adult/Row';
import { Thumbnail } from '../common/editor/Thumbnail';
import { Icon } from '../common/Icon';

export function StationRow({ customStation }: { customStation: CustomStation }): ReactElement {
  const navigation = useAppNavigation();
  const { station, items } = customStation;
  const missingCount = countMissingItems(customStation);
  const isPlayable = missingCount === 0;
  return (
    <Row
      title={station.title}
      description={joinLabel(formatItemCount(items.length), formatStationStatus(missingCount))}
      leading={
        <View>
          <Thumbnail uri={getStationIconUri(station.iconId)} size={52} />
          <View style={styles.badge}>
            <Icon
              name={isPlayable ? 'checkmark-circle' : 'alert-circle'}
              size={20}
              color={isPlayable ? COLORS.success : COLORS.warning}
            />
          </View>
        </View>
      }
      onPress={() => navigation.navigate('StationEditor', { stationId: station.id })}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    bottom: -SPACING.xs,
    end: -SPACING.xs,
    borderRadius: SPACING.md,
    backgroundColor: COLORS.white,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStationIconUri } from '@/data/stationArt';
import {
  BACKUP_STRINGS,
  formatChildCount,
  formatChildPreview,
  formatCreationTime,
  formatStationPreview,
  IMPORT_STRINGS,
} from '@/data/strings/backupStrings';
import { formatStationCount } from '@/data/strings/commonStrings';
import type { ArchivePreview, StationPreview } from '@/domain/backup/archivePreview';
import { COLORS, TONES } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

import { Banner } from '../common/adult/Banner';
import { Card, RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Picture } from '../common/Picture';

const PICTURE_SIZE = 40;

function StationRow({ stationPreview }: { stationPreview: StationPreview }): ReactElement {
  const { title, iconId } = stationPreview.station;
  return (
    <Row
      title={title}
      description={formatStationPreview(stationPreview)}
      leading={<Picture uri={getStationIconUri(iconId)} size={PICTURE_SIZE} />}
    />
  );
}

function WordList({ words }: { words: string[] }): ReactElement {
  return (
    <Card title={BACKUP_STRINGS.words}>
      <View style={styles.words}>
        {words.map((word, index) => (
          <View key={index} style={styles.word}>
            <AppText variant="pointed">{word}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function ArchiveContents({ preview }: { preview: ArchivePreview }): ReactElement {
  const { kind, createdAt, children, stations } = preview;
  const words = kind === 'station' ? stations.flatMap((station) => station.words) : [];
  return (
    <>
      <RowCard>
        <Row
          title={IMPORT_STRINGS[kind].fileTitle}
          description={formatCreationTime(createdAt)}
          leading={<RowIcon name="document" tone={TONES.blue} />}
        />
      </RowCard>
      <Banner kind="info" message={IMPORT_STRINGS[kind].mergeNote} />
      {children.length > 0 && (
        <RowCard title={formatChildCount(children.length)}>
          {children.map((child) => (
            <Row
              key={child.profile.id}
              title={child.profile.name}
              description={formatChildPreview(child)}
              leading={<Avatar profile={child.profile} size={PICTURE_SIZE} />}
            />
          ))}
        </RowCard>
      )}
      {stations.length > 0 && (
        <RowCard title={kind === 'backup' ? formatStationCount(stations.length) : undefined}>
          {stations.map((stationPreview) => (
            <StationRow key={stationPreview.station.id} stationPreview={stationPreview} />
          ))}
        </RowCard>
      )}
      {words.length > 0 && <WordList words={words} />}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  word: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.background,
  },
});

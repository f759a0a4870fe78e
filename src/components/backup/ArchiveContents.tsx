import type { ReactElement } from 'react';

import {
  BACKUP_STRINGS,
  formatCreationTime,
  formatStationPreview,
  IMPORT_STRINGS,
} from '@/data/strings/backupStrings';
import type { ArchivePreview } from '@/domain/backup/archivePreview';
import { toAssetUri } from '@/domain/schemas/mediaUri';
import { TONES } from '@/theme/colors';

import { Banner } from '../common/adult/Banner';
import { RowCard } from '../common/adult/Card';
import { Row, RowIcon } from '../common/adult/Row';
import { Avatar } from '../common/Avatar';
import { Picture } from '../common/Picture';

const PICTURE_SIZE = 40;

export function ArchiveContents({ preview }: { preview: ArchivePreview }): ReactElement {
  const { kind, createdAt, children, stations } = preview;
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
        <RowCard title={BACKUP_STRINGS.children}>
          {children.map(({ profile, isNew }) => (
            <Row
              key={profile.id}
              title={profile.name}
              description={isNew ? BACKUP_STRINGS.newChild : BACKUP_STRINGS.existingChild}
              leading={<Avatar profile={profile} size={PICTURE_SIZE} />}
            />
          ))}
        </RowCard>
      )}
      {stations.length > 0 && (
        <RowCard title={BACKUP_STRINGS.stations}>
          {stations.map((stationPreview) => {
            const { id, title, iconId } = stationPreview.station;
            return (
              <Row
                key={id}
                title={title}
                description={formatStationPreview(stationPreview)}
                leading={<Picture uri={toAssetUri(`words/${iconId}`)} size={PICTURE_SIZE} />}
              />
            );
          })}
        </RowCard>
      )}
    </>
  );
}

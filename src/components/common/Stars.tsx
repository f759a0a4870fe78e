import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStarCount } from '@/data/strings/commonStrings';
import { toAssetUri } from '@/domain/schemas/mediaUri';

import { Picture } from './Picture';

export const STAR_INDEXES = [0, 1, 2] as const;

export function Star({ isEarned, size }: { isEarned: boolean; size: number }): ReactElement {
  return <Picture uri={toAssetUri(`interface/${isEarned ? 'star' : 'star_empty'}`)} size={size} />;
}

interface Props {
  starCount: number;
  size: number;
  /** Raises the middle star. */
  isArched?: boolean;
}

export function Stars({ starCount, size, isArched = false }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={formatStarCount(starCount)} style={styles.row}>
      {STAR_INDEXES.map((index) => (
        <View key={index} style={isArched && index !== 1 && { marginTop: size * 0.36 }}>
          <Star isEarned={index < starCount} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
});

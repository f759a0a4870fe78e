import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFileName, type MediaUri } from '@/domain/schemas/mediaUri';
import { COLORS } from '@/theme/colors';

import { Icon } from '../Icon';
import { ItemPicture } from '../ItemPicture';

const DRAWING_SIZE_RATIO = 0.78;

interface Props {
  /** Null shows a placeholder. */
  uri: MediaUri | null;
  size?: number;
}

/** A picture on a tinted square. A photo fills it. */
export function Thumbnail({ uri, size = 48 }: Props): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.2 }]}>
      {uri === null ? (
        <Icon name="image-outline" size={size / 2} color={COLORS.fieldBorder} />
      ) : (
        <ItemPicture uri={uri} size={getFileName(uri) ? size : size * DRAWING_SIZE_RATIO} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.background,
  },
});

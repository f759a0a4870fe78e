import type { ReactElement } from 'react';

import { getFileName, type MediaUri } from '@/domain/schemas/mediaUri';

import { Picture } from './Picture';

/** A word's square picture: a drawing is shown whole, and a photo fills a rounded square. */
export function ItemPicture({ uri, size }: { uri: MediaUri; size: number }): ReactElement {
  return getFileName(uri) === null ? (
    <Picture uri={uri} size={size} />
  ) : (
    <Picture uri={uri} size={size} contentFit="cover" style={{ borderRadius: size * 0.14 }} />
  );
}

import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import type { MediaUri } from '@/domain/schemas/mediaUri';
import { useImageSource } from '@/hooks/useImageSource';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition' | 'tintColor'> {
  uri: MediaUri;
  /** The side of a square picture. Other shapes take their size from `style`. */
  size?: number;
}

/** A decorative bundled image or photo. */
export function Picture({ uri, size, style, ...props }: Props): ReactElement {
  return (
    <Image
      source={useImageSource(uri)}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      accessibilityLabel=""
      aria-hidden
      style={[{ width: size, height: size }, style]}
      {...props}
    />
  );
}

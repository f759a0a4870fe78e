import type { ReactElement } from 'react';

import { useIsScreenCovered } from '@/hooks/useIsScreenCovered';
import { useStoreValue } from '@/hooks/useStores';

import { Locomotive, LOCOMOTIVE_ASPECT_RATIO, type LocomotiveProps } from './Locomotive';
import type { Box } from '../placement';

/** A locomotive whose mouth moves while the voice plays. */
export function SpeakingLocomotive(props: Omit<LocomotiveProps, 'isSpeaking'>): ReactElement {
  const isCovered = useIsScreenCovered();
  const isSpeaking = useStoreValue('speech', (state) => state.isSpeaking && !isCovered);
  return <Locomotive {...props} isSpeaking={isSpeaking} />;
}

/** Returns the box of a locomotive of `width` that stands on rails whose top is at `railY`. */
export function getLocomotiveBox(x: number, railY: number, width: number): Box {
  const height = width / LOCOMOTIVE_ASPECT_RATIO;
  return { x, y: railY - height / 2 + 1, width, height };
}

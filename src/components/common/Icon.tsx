import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { COLORS } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = COLORS.text }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

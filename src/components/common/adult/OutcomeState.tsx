import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme/colors';

import { EmptyState } from './StatusViews';
import { Icon } from '../Icon';

const KINDS = {
  success: { icon: 'checkmark-circle', color: COLORS.success, fill: COLORS.successSoft },
  error: { icon: 'alert-circle', color: COLORS.danger, fill: COLORS.dangerSoft },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A success or a failure that fills the screen. Screen readers announce it. */
export function OutcomeState({ kind, title, message, children }: Props): ReactElement {
  const { icon, color, fill } = KINDS[kind];
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      title={title}
      message={message}
      picture={<Icon name={icon} size={96} color={color} />}
      backdropColor={fill}
    >
      {children}
    </EmptyState>
  );
}

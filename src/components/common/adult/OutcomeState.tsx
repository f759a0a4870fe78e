import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MESSAGE_KINDS } from './messageKinds';
import { EmptyState } from './StatusViews';
import { Icon } from '../Icon';

interface Props {
  kind: 'success' | 'error';
  title: string;
  message: string;
  children?: ReactNode;
}

/** A success or a failure that fills the screen. Screen readers announce it. */
export function OutcomeState({ kind, title, message, children }: Props): ReactElement {
  const { icon, color, fill } = MESSAGE_KINDS[kind];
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

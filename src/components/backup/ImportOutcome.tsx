import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { COLORS } from '@/theme/colors';

import { EmptyState } from '../common/adult/StatusViews';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const KINDS = {
  success: { icon: 'checkmark-circle', color: COLORS.success, fill: COLORS.successSoft },
  error: { icon: 'alert-circle', color: COLORS.danger, fill: COLORS.dangerSoft },
} as const;

interface Props {
  kind: keyof typeof KINDS;
  title: string;
  message: string;
  note?: string;
}

export function ImportOutcome({ kind, title, message, note }: Props): ReactElement {
  const { icon, color, fill } = KINDS[kind];
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      title={title}
      message={message}
      picture={<Icon name={icon} size={96} color={color} />}
      backdropColor={fill}
    >
      {note ? (
        <AppText variant="caption" isCentered>
          {note}
        </AppText>
      ) : null}
    </EmptyState>
  );
}

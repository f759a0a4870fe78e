import type { OverviewStatus } from '@/domain/progress/childOverview';
import { COLORS } from '@/theme/colors';

import type { IconName } from '../common/Icon';

export const STATUS_STYLES: Record<OverviewStatus, { color: string; icon: IconName }> = {
  needsHelp: { color: COLORS.danger, icon: 'flag' },
  inactive: { color: COLORS.warning, icon: 'time' },
  active: { color: COLORS.success, icon: 'checkmark-circle' },
};

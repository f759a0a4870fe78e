import { COLORS } from '@/theme/colors';

export const MESSAGE_KINDS = {
  info: { icon: 'information-circle', color: COLORS.primary, fill: COLORS.primarySoft },
  success: { icon: 'checkmark-circle', color: COLORS.success, fill: COLORS.successSoft },
  warning: { icon: 'warning', color: COLORS.warning, fill: COLORS.warningSoft },
  error: { icon: 'alert-circle', color: COLORS.danger, fill: COLORS.dangerSoft },
} as const;

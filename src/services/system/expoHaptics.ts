import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics, Logger } from '../services';

export function createExpoHaptics(logger: Logger): Haptics {
  const logFailure = (error: unknown): void => logger.logError('Haptic feedback failed', error);
  return {
    signalTouch: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logFailure),
    signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
  };
}

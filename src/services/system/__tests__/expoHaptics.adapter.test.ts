import { impactAsync, notificationAsync } from 'expo-haptics';

import { createFakeLogger } from '@test/fakes/fakeSystem';

import { createExpoHaptics } from '../expoHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('a touch is a light impact', () => {
  createExpoHaptics(createFakeLogger()).signalTouch();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a success is a success notification', () => {
  createExpoHaptics(createFakeLogger()).signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('logs a failure instead of leaving an unhandled rejection', async () => {
  const logger = createFakeLogger();
  const cause = new Error('No vibrator');
  jest.mocked(impactAsync).mockRejectedValueOnce(cause);

  createExpoHaptics(logger).signalTouch();
  await Promise.resolve();

  expect(logger.errors).toEqual([{ message: 'Haptic feedback failed', cause }]);
});

import { type PermissionResponse, PermissionStatus } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { createExpoPermissions } from '../expoPermissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const permissions = createExpoPermissions();

function createResponse(status: PermissionStatus, canAskAgain: boolean): PermissionResponse {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 'never' };
}

describe.each([
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
] as const)('%s', (name, getAsync, requestAsync) => {
  test.each([
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
  ])('status=%s with canAskAgain=%s is %s', async (status, canAskAgain, expectedStatus) => {
    jest.mocked(getAsync).mockResolvedValue(createResponse(status, canAskAgain));

    await expect(permissions.getStatus(name)).resolves.toBe(expectedStatus);
  });

  test("a request returns the user's answer", async () => {
    jest.mocked(requestAsync).mockResolvedValue(createResponse(PermissionStatus.DENIED, false));

    await expect(permissions.requestPermission(name)).resolves.toBe('blocked');
  });
});

test('the photo library needs no permission', async () => {
  await expect(permissions.getStatus('photoLibrary')).resolves.toBe('granted');
  await expect(permissions.requestPermission('photoLibrary')).resolves.toBe('granted');
});

test("opens the app's page in the system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

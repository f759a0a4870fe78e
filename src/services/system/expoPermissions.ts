import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Permissions, PermissionStatus } from './permissions';

function toPermissionStatus(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/**
 * `photoLibrary` is always granted: the system picker runs outside the app and hands over only the
 * chosen photo, so the app never asks for access to the library.
 */
export function createExpoPermissions(): Permissions {
  return {
    async getStatus(name) {
      switch (name) {
        case 'microphone':
          return toPermissionStatus(await getRecordingPermissionsAsync());
        case 'camera':
          return toPermissionStatus(await Camera.getCameraPermissionsAsync());
        case 'photoLibrary':
          return 'granted';
      }
    },
    async requestPermission(name) {
      switch (name) {
        case 'microphone':
          return toPermissionStatus(await requestRecordingPermissionsAsync());
        case 'camera':
          return toPermissionStatus(await Camera.requestCameraPermissionsAsync());
        case 'photoLibrary':
          return 'granted';
      }
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { getMemberKey } from '@/storage/keys';
import { CUSTOM_STATION_ID } from '@test/builders/items';
import { pressControl } from '@test/support/renderApp';

import { createStationServices, enterText, openNewWord, restartApp } from './editorSupport';

const CAMERA_FAILED = /המצלמה לא פועלת כרגע/;

describe('a camera that fails to start', () => {
  beforeEach(async () => {
    await openNewWord(await createStationServices());
    await pressControl('מצלמה');
    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError', { message: 'In use' });
  });

  test('is reported, and the shutter is disabled', () => {
    expect(screen.getByText(CAMERA_FAILED)).toBeOnTheScreen();
    expect(screen.getByLabelText('צילום')).toBeDisabled();
  });

  test('starts after a retry', async () => {
    await pressControl('ניסיון נוסף');
    fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

    expect(screen.queryByText(CAMERA_FAILED)).toBeNull();
    expect(screen.getByLabelText('צילום')).toBeEnabled();
  });
});

describe('resuming a draft whose station is unreadable', () => {
  beforeEach(async () => {
    const services = await createStationServices();
    await openNewWord(services);
    await enterText('המילה', 'ספרון');
    await services.storage.setItem(getMemberKey('station', CUSTOM_STATION_ID), '{');
    await restartApp(services);
    await pressControl(/^המשך הטיוטה/);
  });

  test('reports the missing station', () => {
    expect(screen.getByText('התחנה לא נמצאה')).toBeOnTheScreen();
  });

  test('leads back to the draft', async () => {
    await pressControl('חזרה');

    expect(screen.getByLabelText(/^המשך הטיוטה/)).toBeOnTheScreen();
  });
});

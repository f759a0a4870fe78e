import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { MAX_RECORDING_MS } from '@/data/clipTimings';
import type { FakePermissions } from '@test/fakes/fakeSystem';
import { getPlayedClips } from '@test/support/playedClips';
import { advanceTime, pressControl } from '@test/support/renderApp';

import { pressHeaderBack } from './adultSupport';
import {
  createStationServices,
  enterText,
  fillWord,
  getStoredItems,
  openNewWord,
  RECORD_WORD,
  recordClip,
  type EditorServices,
} from './editorSupport';

const PLAY_WORD = 'השמעת המילה השלמה';
const OPEN_SETTINGS = 'פתיחת הגדרות המכשיר';

async function openEditor(statuses: Partial<FakePermissions['statuses']> = {}) {
  const services = await createStationServices();
  Object.assign(services.permissions.statuses, statuses);
  await openNewWord(services);
  return services;
}

async function setAppActive({ lifecycle }: EditorServices, isActive: boolean) {
  act(() => lifecycle.setActive(isActive));
  await advanceTime(20);
}

async function startCamera() {
  await pressControl('מצלמה');
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
}

afterEach(() => jest.restoreAllMocks());

describe('permissions', () => {
  test('acceptance 10: a denied microphone disables recording with an explanation, and blocks Save', async () => {
    const services = await openEditor({ microphone: 'denied' });

    await enterText('המילה', 'שָׁלוֹם');
    await pressControl('גלריה');
    await pressControl('שמירה');

    expect(screen.getByText(/אין גישה למיקרופון.*בהגדרות המכשיר/)).toBeOnTheScreen();
    expect(screen.getByLabelText(RECORD_WORD)).toBeDisabled();
    expect(screen.getByLabelText('שמירה')).toBeDisabled();
    expect(await getStoredItems(services)).toEqual([]);
  });

  test('the microphone is requested by the first recording', async () => {
    const { permissions, recorder } = await openEditor({ microphone: 'undetermined' });
    expect(permissions.requestedNames).toEqual([]);

    await pressControl(RECORD_WORD);

    expect(permissions.requestedNames).toEqual(['microphone']);
    expect(recorder.isRecording).toBe(true);
  });

  test('a denied microphone can be requested again', async () => {
    await openEditor({ microphone: 'denied' });

    await pressControl('מתן גישה');

    expect(screen.getByLabelText(RECORD_WORD)).toBeEnabled();
  });

  test('a blocked microphone is checked again on return from the system settings', async () => {
    const services = await openEditor({ microphone: 'blocked' });
    expect(screen.queryByLabelText('מתן גישה')).toBeNull();

    await pressControl(OPEN_SETTINGS);
    services.permissions.statuses.microphone = 'granted';
    await setAppActive(services, true);

    expect(services.permissions.settingsOpenCount).toBe(1);
    expect(screen.getByLabelText(RECORD_WORD)).toBeEnabled();
  });

  test.each([
    ['camera', 'מצלמה', /אין גישה למצלמה/],
    ['photoLibrary', 'גלריה', /אין גישה לגלריה/],
  ])('a blocked %s is explained, and a drawing can be picked', async (name, label, message) => {
    await openEditor({ [name]: 'blocked' });

    await pressControl(label);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(OPEN_SETTINGS)).toBeOnTheScreen();
    await pressControl('איורים');
    await pressControl('עָנָן');

    expect(screen.getByLabelText('התמונה שנבחרה')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('takes a photo that is resized before it is stored', async () => {
    const photo = {
      uri: 'file:///cache/full.jpg',
      width: 4000,
      height: 3000,
      format: 'jpg' as const,
    };
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(photo);
    const { photos, repository } = await openEditor();

    await startCamera();
    await pressControl('צילום');

    expect(photos.resizedSourceUris).toEqual([photo.uri]);
    expect(await repository.getDrafts()).toMatchObject([{ imageUri: 'media:imported-1.jpg' }]);
  });

  test('reports a failed capture and stays open', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('In use'));
    await openEditor();

    await startCamera();
    await pressControl('צילום');

    expect(screen.getByText(/המצלמה לא פועלת כרגע/)).toBeOnTheScreen();
    expect(screen.getByLabelText('צילום')).toBeEnabled();
  });
});

describe('a recording', () => {
  test('shows its level and time, and disables the other recording and Save', async () => {
    await openEditor();

    await pressControl(RECORD_WORD);
    await advanceTime(2000);

    expect(screen.getByLabelText('עוצמת ההקלטה')).toBeOnTheScreen();
    expect(screen.getByText('2 מתוך 15 שניות')).toBeOnTheScreen();
    expect(screen.getByLabelText('הקלטת המילה בצלילים')).toBeDisabled();
    expect(screen.getByLabelText('שמירה')).toBeDisabled();
  });

  test('is played back', async () => {
    const { audio, media } = await openEditor();

    await recordClip();
    await pressControl(PLAY_WORD);

    expect(getPlayedClips(audio.voice)).toContain(media.resolveUri('imported-1.m4a'));
  });

  test('of the separate sounds is saved with the item', async () => {
    const services = await openEditor();

    await fillWord('שָׁלוֹם');
    await recordClip('הקלטת המילה בצלילים');
    await pressControl('שמירה');

    expect(await getStoredItems(services)).toMatchObject([
      { segmentedAudioUri: 'media:imported-3.m4a' },
    ]);
  });

  test('that was replaced is deleted when the item is saved', async () => {
    const { media } = await openEditor();

    await fillWord('שָׁלוֹם');
    await recordClip();
    await pressControl('שמירה');

    expect(await media.listFileNames()).toEqual(['imported-1.jpg', 'imported-3.m4a']);
  });

  test('stops at the time limit and is kept', async () => {
    const { recorder } = await openEditor();

    await pressControl(RECORD_WORD);
    await advanceTime(MAX_RECORDING_MS);

    expect(recorder.isRecording).toBe(false);
    expect(screen.getByText(/נעצרה אחרי 15 שניות/)).toBeOnTheScreen();
    expect(screen.getByLabelText(PLAY_WORD)).toBeOnTheScreen();
  });

  test('of silence gets a warning', async () => {
    const { recorder } = await openEditor();
    recorder.levelsDb = [-70, -55];

    await recordClip();

    expect(screen.getByText(/כמעט לא שמענו קול/)).toBeOnTheScreen();
  });

  test.each(['start', 'stop'] as const)('that fails to %s is reported', async (method) => {
    const { recorder } = await openEditor();
    recorder.failingMethod = method;

    await pressControl(RECORD_WORD);
    await advanceTime(MAX_RECORDING_MS);

    expect(screen.getByText(/ההקלטה לא הצליחה/)).toBeOnTheScreen();
    expect(screen.getByLabelText(RECORD_WORD)).toBeEnabled();
  });

  test('stops and is kept when the app leaves the foreground', async () => {
    const services = await openEditor();
    await pressControl(RECORD_WORD);

    await setAppActive(services, false);

    expect(services.recorder.isRecording).toBe(false);
    expect(await services.repository.getDrafts()).toMatchObject([
      { audioUri: 'media:imported-1.m4a' },
    ]);
  });

  test('stops and is dropped when the editor is left', async () => {
    const { recorder, media } = await openEditor();
    await pressControl(RECORD_WORD);

    await pressHeaderBack();
    await pressControl('יציאה בלי לשמור');

    expect(recorder.isRecording).toBe(false);
    expect(await media.listFileNames()).toEqual([]);
  });
});

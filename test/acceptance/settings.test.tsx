import { fireEvent, screen } from '@testing-library/react-native';

import { getPlayedClips } from '@test/support/playedClips';
import { advanceTime, pressControl } from '@test/support/renderApp';

import { createServicesWithStorage, pressHeaderBack, STORAGE_FULL_MESSAGE } from './adultSupport';
import { openAdultScreen } from './progressSupport';

async function openSettings() {
  const services = await createServicesWithStorage();
  await openAdultScreen('הגדרות', services);
  return services;
}

async function slideToStep(step: number) {
  const slider = screen.getByTestId('volume-slider', { includeHiddenElements: true });
  const event = { nativeEvent: { value: step } };
  fireEvent(slider, 'onRNCSliderValueChange', event);
  fireEvent(slider, 'onRNCSliderSlidingComplete', event);
  await advanceTime(20);
}

async function adjustVolume(actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByLabelText('עוצמת הקול'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(20);
}

test('the slider stores the volume and plays the sample at it', async () => {
  const { audio, repository } = await openSettings();

  await slideToStep(4);

  expect(await repository.getSettings()).toMatchObject({ voiceVolume: 0.4 });
  expect(audio.voice.volume).toBe(0.4);
  expect(getPlayedClips(audio.voice).at(-1)).toBe('prompts/volume_sample');
});

test('a screen reader lowers the volume by one step', async () => {
  await openSettings();

  await adjustVolume('decrement');

  expect(screen.getByLabelText('עוצמת הקול')).toHaveAccessibilityValue({ text: '90%' });
});

test('a screen reader cannot raise the volume above the maximum', async () => {
  const { audio } = await openSettings();

  await adjustVolume('increment');

  expect(audio.voice.volume).toBe(1);
});

test('a volume of zero shows a warning', async () => {
  await openSettings();

  await slideToStep(0);

  expect(screen.getByText(/הקול מושתק, ולכן/)).toBeOnTheScreen();
});

test('turning the music off silences the next child screen', async () => {
  const { audio } = await openSettings();

  await pressControl('מוזיקת רקע');
  await pressHeaderBack();
  await pressControl('חזרה למשחק');

  expect(screen.getByLabelText('נועה')).toBeOnTheScreen();
  expect(audio.music.isLooping).toBe(false);
});

test('turning the hint off is stored at once', async () => {
  const { repository } = await openSettings();

  await pressControl('רמז');

  expect(await repository.getSettings()).toMatchObject({ hint: false });
});

test('right-to-left is on and cannot be changed', async () => {
  await openSettings();

  const control = screen.getByRole('switch', { name: 'תצוגה מימין לשמאל' });

  expect(control).toBeChecked();
  expect(control).toBeDisabled();
});

test('a failed save is shown, and the switch returns to the stored value', async () => {
  const { storage } = await openSettings();
  storage.isFull = true;

  await pressControl('רמז');

  expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('רמז')).toBeChecked();
});

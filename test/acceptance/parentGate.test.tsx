import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  passGate,
  pressControl,
  readGateAnswer,
  renderApp,
} from '../support/renderApp';

const HOLD_LABEL = /^לחיצה ארוכה/;

async function holdButton(durationMs: number) {
  const button = screen.getByLabelText(HOLD_LABEL);
  fireEvent(button, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
}

beforeEach(async () => {
  await renderApp();
  await pressControl('הוספת ילד/ה');
});

test('two short holds do not add up to three seconds', async () => {
  await holdButton(2000);
  await holdButton(2000);

  expect(screen.getByLabelText('1')).toBeDisabled();
});

test("a screen reader's double tap enables the keypad after three seconds", async () => {
  fireEvent(screen.getByLabelText(HOLD_LABEL), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime(3000);

  expect(screen.getByLabelText('1')).toBeEnabled();
});

test('a wrong answer brings a new sum and locks the keypad', async () => {
  const firstAnswer = readGateAnswer();
  await holdButton(3000);

  await pressControl('1');
  await pressControl('1');

  expect(readGateAnswer()).not.toBe(firstAnswer);
  expect(screen.getByLabelText('1')).toBeDisabled();
});

test('the gate is locked again after a return to a child screen', async () => {
  await passGate();
  fireEvent.changeText(screen.getByLabelText('שם'), 'נועה');
  await pressControl('שמירה');

  await pressControl('הוספת ילד/ה');

  expect(screen.getByLabelText('1')).toBeDisabled();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPlayedClips } from '../support/playedClips';
import {
  createServicesAt,
  clearPlayedClips,
  getCardGesture,
  getOption,
  getOptions,
  getPosition,
  giveAnswer,
  JUNGLE,
  openPlayer,
  requireRound,
  startExercise,
} from '../support/playRounds';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function tapRepeatedly(label: string, tapCount: number) {
  for (let index = 0; index < tapCount; index += 1) {
    fireEvent.press(getOption(label));
    await advanceTime(200);
  }
}

test('repeated taps on the correct answer score once, even across the change of round', async () => {
  const { services, round } = await startExercise('wordCount');

  await tapRepeatedly(round.correct[0], 15);

  expect(screen.getByLabelText(/סבב 2 מתוך 5/)).toBeOnTheScreen();
  expect(await services.repository.getAttempts('child-1')).toHaveLength(1);
  expect(getPlayedClips(services.audio.effects)).not.toContain('effects/buzz');
});

test('repeated taps on a wrong answer cost one try', async () => {
  const { services, round } = await startExercise('wordCount');

  await tapRepeatedly(round.wrong[0], 10);
  await giveAnswer(services, round.correct);

  expect(await services.repository.getAttempts('child-1')).toMatchObject([{ tries: 2 }]);
});

test('two fingers on two wrong answers cost one try', async () => {
  const { services, round } = await startExercise('wordCount');

  fireEvent.press(getOption('1'));
  fireEvent.press(getOption('6'));
  await advanceTime(1000);
  await giveAnswer(services, round.correct);

  expect(await services.repository.getAttempts('child-1')).toMatchObject([{ tries: 2 }]);
});

test('a second tap on Go that lands on a wrong answer costs no try', async () => {
  const services = await createServicesAt();
  await openPlayer(services);
  await advanceTime(250);

  fireEvent.press(getOption('1'));
  await giveAnswer(services, (await requireRound(services)).correct);

  expect(await services.repository.getAttempts('child-1')).toMatchObject([{ tries: 1 }]);
});

test('a second tap on Go that lands on a basket does not interrupt the instruction', async () => {
  const services = await createServicesAt({ exerciseType: 'opening' });
  await openPlayer(services);
  clearPlayedClips(services);

  fireEvent.press(getOptions()[0]);
  await advanceTime(20);

  expect(getPlayedClips(services.audio.voice)).toEqual([]);
});

test('a second tap on Continue that lands on a wrong answer costs no try', async () => {
  const { services, round } = await startExercise('wordCount');
  await pressControl('חזרה למפה');
  await pressControl('ממשיכים');
  await advanceTime(250);

  await giveAnswer(services, round.wrong);
  await advanceTime(1000);
  await giveAnswer(services, round.correct);

  expect(await services.repository.getAttempts('child-1')).toMatchObject([{ tries: 1 }]);
});

test('a card held across a round change does not score in the next round', async () => {
  const { services, round } = await startExercise('opening');
  const [word, basketLabel] = round.correct;
  const { handlers } = getCardGesture(word);
  const [from, to] = [getPosition(word), getPosition(basketLabel!)];
  await giveAnswer(services, round.correct);
  await requireRound(services);
  clearPlayedClips(services);

  await act(async () =>
    handlers.onFinalize({ translationX: to.x - from.x, translationY: to.y - from.y }, true),
  );
  await advanceTime(20);

  expect(getPlayedClips(services.audio.effects)).toEqual([]);
  expect(await services.repository.getAttempts('child-1')).toHaveLength(1);
});

test('a second tap on the home button does not leave without an answer to the dialog', async () => {
  await startExercise('wordCount');
  const homeButton = screen.getByLabelText('חזרה למפה');

  fireEvent.press(homeButton);
  fireEvent.press(homeButton);
  await advanceTime(20);

  expect(screen.getByLabelText('ממשיכים')).toBeOnTheScreen();
});

test('repeated taps on a station do not restart the ride', async () => {
  await renderApp(await createServicesAt());
  await pressControl('נועה');

  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    await pressControl(JUNGLE);
    await advanceTime(520);
  }

  expect(screen.getByLabelText('יוצאים לדרך')).toBeOnTheScreen();
});

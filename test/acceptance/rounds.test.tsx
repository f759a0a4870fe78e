import { fireEvent, screen } from '@testing-library/react-native';

import { requireBuiltInContent } from '../builders/stations';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Answer } from '../support/findAnswer';
import { getPlayedClips } from '../support/playedClips';
import {
  createServicesAt,
  dragCard,
  clearPlayedClips,
  getLabel,
  getOption,
  getPosition,
  giveAnswer,
  missRound,
  openPlayer,
  playToEnd,
  requireRound,
  startExercise,
} from '../support/playRounds';
import { advanceTime, pressControl } from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };

function getGlowingLabels() {
  return screen
    .queryAllByLabelText(/התשובה הנכונה/)
    .map((element) => getLabel(element).split(',')[0]);
}

function getAttempts(services: FakeServices) {
  return services.repository.getAttempts('child-1');
}

test('acceptance 3: tapping 4 for a four-word sentence plays the chime and loads the next round', async () => {
  const { services, round: firstRound } = await startExercise('wordCount');
  let round = firstRound;
  let roundNumber = 1;
  for (; round.correct[0] !== '4'; roundNumber += 1) {
    await giveAnswer(services, round.correct);
    round = await requireRound(services);
  }

  await giveAnswer(services, ['4']);
  expect(getPlayedClips(services.audio.effects)).toEqual(['effects/chime']);
  await requireRound(services);

  expect(screen.getByLabelText(`ספירת מילים, סבב ${roundNumber + 1} מתוך 5`)).toBeOnTheScreen();
});

test('acceptance 4: a picture dropped in the wrong basket springs back and costs one try', async () => {
  const { services, round } = await startExercise('opening');
  const start = getPosition(round.correct[0]);

  await giveAnswer(services, round.wrong);
  expect(getPosition(round.correct[0]).y).toBeGreaterThan(start.y + 50);
  await advanceTime(2000);
  expect(getPosition(round.correct[0]).y).toBeCloseTo(start.y, 0);
  await giveAnswer(services, round.correct);

  expect(await getAttempts(services)).toMatchObject([{ correct: true, tries: 2 }]);
});

test.each([
  ['wordCount', (answer: Answer) => answer],
  ['rhyme', (answer: Answer) => answer],
  ['opening', (answer: Answer) => answer.slice(1)],
] as const)(
  'acceptance 5: the correct option glows after the second miss in %s',
  async (exerciseType, getExpected) => {
    const { services, round } = await startExercise(exerciseType);

    await missRound(services, round, 1);
    expect(getGlowingLabels()).toEqual([]);
    await missRound(services, round, 1);

    expect(getGlowingLabels()).toEqual(getExpected(round.correct));
  },
);

test('nothing glows after two misses with the hint off', async () => {
  const services = await createServicesAt();
  await services.repository.saveSettings({ voiceVolume: 1, music: true, hint: false });
  await openPlayer(services);

  await missRound(services, await requireRound(services), 2);

  expect(getGlowingLabels()).toEqual([]);
});

test('the third miss shows the answer and records the round as incorrect', async () => {
  const { services, round } = await startExercise('blend');

  await missRound(services, round, 3);

  expect(getGlowingLabels()).toEqual(round.correct);
  expect(await getAttempts(services)).toMatchObject([{ correct: false, tries: 3 }]);
});

test('a drop on empty space costs no try', async () => {
  const { services, round } = await startExercise('rhyme');

  await dragCard(round.correct[0], { x: 0, y: 0 });
  await advanceTime(1000);
  await giveAnswer(services, round.correct);

  expect(await getAttempts(services)).toMatchObject([{ tries: 1 }]);
});

test('tapping a card only speaks it', async () => {
  const { services, round } = await startExercise('rhyme');
  const [word] = round.correct;
  const item = requireBuiltInContent('jungle').items.find((candidate) => candidate.word === word);
  clearPlayedClips(services);

  await dragCard(word, getPosition(word));

  expect(getPlayedClips(services.audio.voice)).toEqual([`words/${item?.id}`]);
  expect(getPlayedClips(services.audio.effects)).toEqual([]);
});

test('tapping a basket speaks its sound', async () => {
  const { services, round } = await startExercise('opening');
  clearPlayedClips(services);

  fireEvent.press(getOption(round.correct[1]!));

  expect(getPlayedClips(services.audio.voice)).toEqual([expect.stringMatching(/^units\//)]);
});

test('the baskets keep the pictures of earlier rounds', async () => {
  const { services, round } = await startExercise('opening');

  await giveAnswer(services, round.correct);
  await giveAnswer(services, (await requireRound(services)).correct);
  await requireRound(services);

  expect(screen.getAllByTestId('sorted-picture', HIDDEN)).toHaveLength(2);
});

test('no wagon gives the count away before the hint', async () => {
  const { services, round } = await startExercise('segment');

  await missRound(services, round, 1);
  await advanceTime(2000);

  expect(screen.queryAllByTestId(/^wagon-/, HIDDEN)).toEqual([]);
});

test('the hint lights one wagon per unit', async () => {
  const { services, round } = await startExercise('segment');

  await missRound(services, round, 2);
  await advanceTime(2000);

  expect(screen.getAllByTestId('wagon-lit', HIDDEN)).toHaveLength(Number(round.correct[0]));
});

test('the replay button shows that the voice is muted', async () => {
  const services = await createServicesAt();
  await services.repository.saveSettings({ voiceVolume: 0, music: true, hint: true });

  await openPlayer(services);

  expect(screen.getByLabelText('השמעה חוזרת, הקול מושתק')).toBeOnTheScreen();
});

test('the replay button repeats the sentence', async () => {
  const { services } = await startExercise('wordCount');
  const sentenceClip = getPlayedClips(services.audio.voice).find((clip) =>
    clip.startsWith('sentences/'),
  );
  clearPlayedClips(services);

  await pressControl('השמעה חוזרת');

  expect(getPlayedClips(services.audio.voice)).toEqual([sentenceClip]);
});

test('a station can be completed through accessibility actions, without dragging', async () => {
  const services = await createServicesAt();
  await openPlayer(services);

  await playToEnd(services, async (_services, [label, targetLabel]) => {
    clearPlayedClips(services);
    const option = getOption(label);
    const action = option.props.accessibilityActions?.find(
      (candidate: { label?: string }) => candidate.label === `העברה אל ${targetLabel}`,
    );
    if (action)
      fireEvent(option, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    else fireEvent.press(option);
  });

  expect(screen.getByLabelText('3 כוכבים')).toBeOnTheScreen();
});

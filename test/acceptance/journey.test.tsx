import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildProfile } from '../builders/profiles';
import { getPlayedClips } from '../support/playedClips';
import {
  createServicesAt,
  getLabel,
  giveAnswer,
  JUNGLE,
  missRound,
  openPlayer,
  playToEnd,
  requireRound,
  RIDE_DURATION_MS,
  rideToStation,
  startExercise,
} from '../support/playRounds';
import {
  advanceTime,
  createServicesWith,
  openAdultHome,
  pressControl,
  renderApp,
} from '../support/renderApp';

function getStripLabels() {
  return screen.getAllByRole('button').map(getLabel).slice(1, -1);
}

function getLocomotiveOffset() {
  return getAnimatedStyle(screen.getByTestId('map-locomotive', { includeHiddenElements: true }))
    .transform[0].translateX;
}

async function openMap() {
  const services = await renderApp(await createServicesWith({ profiles: [buildProfile()] }));
  await pressControl('נועה');
  return services;
}

test('acceptance 1: a fresh install shows only "Add child", which opens the gate', async () => {
  await renderApp();
  expect(screen.getAllByRole('button').map(getLabel)).toEqual(['הוספת ילד/ה']);

  await pressControl('הוספת ילד/ה');

  expect(screen.getByText(/\d\d \+ \d\d/)).toBeOnTheScreen();
});

test('the empty picker speaks to the adult', async () => {
  const services = await renderApp();

  expect(getPlayedClips(services.audio.voice)).toEqual(['prompts/picker_empty']);
});

test('acceptance 2: the locomotive rides to the jungle, whose intro shows the fixed order', async () => {
  await openMap();

  await pressControl(JUNGLE);
  await advanceTime(RIDE_DURATION_MS - 200);
  expect(screen.queryByLabelText('יוצאים לדרך')).toBeNull();
  await advanceTime(300);

  expect(getStripLabels()).toEqual([
    'ספירת מילים, הבא בתור',
    'חרוזים',
    'צליל פותח',
    'פירוק לצלילים',
    'הרכבת מילה',
    'צליל סוגר',
    'השמטת הברה',
  ]);
});

test('the locomotive stays behind, to the right, when the map scrolls to later stations', async () => {
  await openMap();

  await pressControl('לתחנות הבאות');
  await advanceTime(600);

  expect(getLocomotiveOffset()).toBeGreaterThan(200);
});

test('the intro speaks the welcome of its station', async () => {
  const services = await openMap();

  await rideToStation(JUNGLE);

  expect(getPlayedClips(services.audio.voice)).toContain('welcomes/jungle');
});

test('the last visited station is stored', async () => {
  const services = await openMap();

  await rideToStation(JUNGLE);

  expect(await services.repository.getProfiles()).toMatchObject([{ lastStationId: 'jungle' }]);
});

test('acceptance 6: a station without deletion is complete after the closing sound', async () => {
  const services = await createServicesAt({ stationId: 'farm', exerciseType: 'closing' });
  await openPlayer(services, /^חווה,/);

  const boardIds = await playToEnd(services);

  expect(boardIds.every((boardId) => boardId.startsWith('board-closing'))).toBe(true);
  expect(screen.getByLabelText('חזרה למסילה')).toBeOnTheScreen();
});

test('acceptance 7: leaving during blend resumes at its first round, with earlier exercises ticked', async () => {
  const services = await createServicesAt({ exerciseType: 'segment' });
  await openPlayer(services);
  for (let roundCount = 0; roundCount < 7; roundCount += 1) {
    await giveAnswer(services, (await requireRound(services)).correct);
  }
  await requireRound(services);
  expect(screen.getByLabelText('הרכבת מילה, סבב 3 מתוך 5')).toBeOnTheScreen();

  await pressControl('חזרה למפה');
  await pressControl('כן, למפה');
  await rideToStation(JUNGLE);
  expect(getStripLabels().slice(0, 5)).toEqual([
    'ספירת מילים, הושלם',
    'חרוזים, הושלם',
    'צליל פותח, הושלם',
    'פירוק לצלילים, הושלם',
    'הרכבת מילה, הבא בתור',
  ]);
  await pressControl('יוצאים לדרך');

  expect(screen.getByLabelText('הרכבת מילה, סבב 1 מתוך 5')).toBeOnTheScreen();
});

test('acceptance 8: a run of first tries shows 3 stars at its end, on the map and in Progress', async () => {
  const services = await createServicesAt();
  await openPlayer(services);

  expect(await playToEnd(services)).toHaveLength(35);
  expect(screen.getByLabelText('3 כוכבים')).toBeOnTheScreen();
  await pressControl('חזרה למסילה');
  expect(screen.getByLabelText('ג׳ונגל, 3 כוכבים')).toBeOnTheScreen();
  await openAdultHome();
  await pressControl(/^התקדמות/);
  expect(screen.getByLabelText(/3 כוכבים/)).toBeOnTheScreen();
});

test('four first tries in five give 2 stars, which survive a restart', async () => {
  const { services, round } = await startExercise('deletion');
  await missRound(services, round, 1);
  await giveAnswer(services, round.correct);
  await playToEnd(services);

  screen.unmount();
  await renderApp(services);
  await pressControl('נועה');

  expect(screen.getByLabelText('ג׳ונגל, 2 כוכבים')).toBeOnTheScreen();
});

test('the leave dialog is spoken', async () => {
  const { services } = await startExercise('wordCount');

  await pressControl('חזרה למפה');

  expect(getPlayedClips(services.audio.voice).at(-1)).toBe('prompts/leave_question');
});

test('staying in the leave dialog continues the same round', async () => {
  const { services, round } = await startExercise('wordCount');
  await pressControl('חזרה למפה');

  await pressControl('ממשיכים');
  await advanceTime(1000);
  await giveAnswer(services, round.correct);

  expect(getPlayedClips(services.audio.effects)).toEqual(['effects/chime']);
});

test("the child's avatar leads back to the picker", async () => {
  await openMap();

  await pressControl(/^החלפת ילד\/ה/);

  expect(screen.getByLabelText('הוספת ילד/ה')).toBeOnTheScreen();
});

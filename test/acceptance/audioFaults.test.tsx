import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPlayedClips } from '../support/playedClips';
import {
  createServicesAt,
  clearPlayedClips,
  giveAnswer,
  openPlayer,
  requireRound,
  startExercise,
} from '../support/playRounds';
import { advanceTime, openAdultHome, pressControl, renderApp } from '../support/renderApp';

/** Returns a predicate that selects the first sentence that is played. */
function selectFirstSentence() {
  let firstSentence: string | undefined;
  return (source: unknown) => {
    const { uri } = source as { uri: string };
    if (uri.startsWith('sentences/')) firstSentence ??= uri;
    return uri === firstSentence;
  };
}

test('ten fast taps on replay leave one script playing', async () => {
  const { services } = await startExercise('wordCount');
  clearPlayedClips(services);

  for (let index = 0; index < 10; index += 1) fireEvent.press(screen.getByLabelText('השמעה חוזרת'));
  await advanceTime(3000);

  expect(
    getPlayedClips(services.audio.voice).filter((clip) => clip.includes('question')),
  ).toHaveLength(1);
});

test("a round's speech does not continue after leaving the player", async () => {
  const { services } = await startExercise('rhyme');
  await pressControl('השמעה חוזרת');
  await pressControl('חזרה למפה');
  clearPlayedClips(services);

  await pressControl('כן, למפה');
  await advanceTime(20_000);

  expect(getPlayedClips(services.audio.voice)).toEqual(['prompts/map_choose']);
});

test('voice and music stop in the background', async () => {
  const { services } = await startExercise('rhyme');
  await pressControl('השמעה חוזרת');
  clearPlayedClips(services);

  act(() => services.lifecycle.setActive(false));
  expect([services.audio.voice.currentSource, services.audio.music.currentSource]).toEqual([
    null,
    null,
  ]);
  await advanceTime(20_000);

  expect(getPlayedClips(services.audio.voice)).toEqual([]);
});

test('play continues on return from the background during the praise', async () => {
  const { services, round } = await startExercise('wordCount');
  await giveAnswer(services, round.correct);
  act(() => services.lifecycle.setActive(false));
  await advanceTime(5000);

  act(() => services.lifecycle.setActive(true));
  await requireRound(services);

  expect(screen.getByLabelText(/סבב 2 מתוך 5/)).toBeOnTheScreen();
});

test('clips that never finish do not block play', async () => {
  const { services, round } = await startExercise('wordCount');
  services.audio.voice.shouldNeverFinish = () => true;

  await giveAnswer(services, round.correct);
  await requireRound(services);

  expect(screen.getByLabelText(/סבב 2 מתוך 5/)).toBeOnTheScreen();
});

test('a corrupt clip skips its round, unscored, and is logged', async () => {
  const services = await createServicesAt();
  services.audio.voice.shouldFail = selectFirstSentence();

  await openPlayer(services);
  await requireRound(services);

  expect(screen.getByLabelText(/סבב 2 מתוך 5/)).toBeOnTheScreen();
  expect(await services.repository.getAttempts('child-1')).toEqual([]);
  expect(services.logger.errors).toMatchObject([
    { message: expect.stringContaining('asset:sentences/jungle_') },
  ]);
});

test('the music is quieter while the locomotive speaks', async () => {
  const services = await renderApp();
  const duckedVolume = services.audio.music.volume;

  await advanceTime(500);

  expect(services.audio.music.isLooping).toBe(true);
  expect(duckedVolume).toBeLessThan(services.audio.music.volume / 2);
});

test('adult screens have no music', async () => {
  const services = await renderApp(await createServicesAt());

  await openAdultHome();

  expect(services.audio.music.currentSource).toBeNull();
});

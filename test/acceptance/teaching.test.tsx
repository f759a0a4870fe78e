import { screen } from '@testing-library/react-native';

import { buildProfile } from '../builders/profiles';
import type { FakeServices } from '../fakes/createFakeServices';
import { getPlayedClips } from '../support/playedClips';
import {
  createServicesAt,
  clearPlayedClips,
  getOptions,
  giveAnswer,
  JUNGLE,
  missRound,
  openPlayer,
  requireRound,
  rideToStation,
  startExercise,
} from '../support/playRounds';
import { advanceTime, createServicesWith, pressControl } from '../support/renderApp';

function getVoiceClips(services: FakeServices) {
  return getPlayedClips(services.audio.voice);
}

async function openFirstExample() {
  const services = await createServicesWith({ profiles: [buildProfile()] });
  await openPlayer(services);
  return services;
}

describe('the worked example', () => {
  test('shows the gesture with a hand', async () => {
    await openFirstExample();

    await advanceTime(2000);

    expect(screen.getByTestId('gesture-hand')).toBeOnTheScreen();
  });

  test('leads to the first round and is not scored', async () => {
    const services = await openFirstExample();

    await advanceTime(7000);

    expect(screen.getByLabelText('ספירת מילים, סבב 1 מתוך 5')).toBeOnTheScreen();
    expect(await services.repository.getAttempts('child-1')).toEqual([]);
  });

  test('does not return once it was skipped', async () => {
    await openFirstExample();

    await pressControl('דילוג על ההדגמה');
    await pressControl('חזרה למפה');
    await pressControl('כן, למפה');
    await rideToStation(JUNGLE);
    await pressControl('יוצאים לדרך');

    expect(screen.getByLabelText('ספירת מילים, סבב 1 מתוך 5')).toBeOnTheScreen();
  });
});

test('the first miss repeats the word without isolating its sound', async () => {
  const { services, round } = await startExercise('opening');
  const wordClip = getVoiceClips(services).find((clip) => clip.startsWith('words/'));

  await missRound(services, round, 1);
  await advanceTime(2000);

  expect(getVoiceClips(services)).toEqual([expect.stringMatching(/^prompts\/retry_/), wordClip]);
});

test('the second miss says the word and then its opening unit', async () => {
  const { services, round } = await startExercise('opening');

  await missRound(services, round, 2);
  await advanceTime(2000);

  expect(getVoiceClips(services).slice(-3)).toEqual([
    expect.stringMatching(/^words\//),
    'prompts/starts_with',
    expect.stringMatching(/^units\//),
  ]);
});

test.each(['blend', 'deletion'] as const)('%s does not name its options', async (exerciseType) => {
  const { services } = await startExercise(exerciseType);

  const wordClips = getVoiceClips(services).filter((clip) => clip.startsWith('words/'));

  expect(wordClips).toHaveLength(exerciseType === 'deletion' ? 1 : 0);
});

test('a pairs round names every picture', async () => {
  const { services } = await startExercise('rhyme');

  expect(getVoiceClips(services).filter((clip) => clip.startsWith('words/'))).toHaveLength(
    getOptions().length,
  );
});

test('the prompt does not repeat before 8 idle seconds', async () => {
  const { services } = await startExercise('wordCount');
  clearPlayedClips(services);

  await advanceTime(7500);

  expect(getVoiceClips(services)).toEqual([]);
});

test('the prompt repeats twice for an idle child, and no more', async () => {
  const { services } = await startExercise('wordCount');
  clearPlayedClips(services);

  await advanceTime(60_000);

  expect(getVoiceClips(services).filter((clip) => clip.startsWith('sentences/'))).toHaveLength(2);
});

test('consecutive rounds get different praise', async () => {
  const { services, round } = await startExercise('wordCount');
  await giveAnswer(services, round.correct);
  const nextRound = await requireRound(services);
  const [firstPraise] = getVoiceClips(services);

  await giveAnswer(services, nextRound.correct);
  await advanceTime(600);

  expect(getVoiceClips(services)[0]).toMatch(/^prompts\/praise_/);
  expect(getVoiceClips(services)[0]).not.toBe(firstPraise);
});

test.each([
  { profile: { group: 'kg' }, pictureCount: 4 },
  { profile: { group: 'g1' }, pictureCount: 5 },
  { profile: { group: 'kg', fixedLevels: { rhyme: 3 } }, pictureCount: 6 },
] as const)(
  'a child with $profile gets $pictureCount pictures to pair',
  async ({ profile, pictureCount }) => {
    await openPlayer(await createServicesAt({ exerciseType: 'rhyme', profile }));

    expect(getOptions()).toHaveLength(pictureCount);
  },
);

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { SETTINGS_KEY } from '@/storage/keys';

import { giveAnswer, giveWrongAnswer, playToEnd } from '../../../test/e2e/support/playRounds';
import type { PreviewPage } from '../../../test/e2e/support/previewPage';
import { openAdultScreen, openExercise, tapInOrder, waitForOpenRound } from '../actions';
import { writeStoredText } from '../previewStorage';
import type { Capture, Scenario } from '../scenario';

const FAST_PLAYBACK_RATE = 4;

async function solveRounds(preview: PreviewPage, roundCount: number): Promise<void> {
  for (let index = 0; index < roundCount; index += 1) {
    await giveAnswer(preview, (await waitForOpenRound(preview)).correct);
  }
}

/** Speech at normal speed keeps a passing state on the screen for long enough to capture it. */
async function runAtNormalSpeed(preview: PreviewPage, action: () => Promise<void>): Promise<void> {
  await preview.setPlaybackRate(1);
  await action();
  await preview.setPlaybackRate(FAST_PLAYBACK_RATE);
}

async function captureHintAndReveal(preview: PreviewPage, capture: Capture): Promise<void> {
  const round = await waitForOpenRound(preview);
  await giveWrongAnswer(preview, round);
  await giveWrongAnswer(preview, round);
  await capture('hint');
  await runAtNormalSpeed(preview, async () => {
    await giveAnswer(preview, round.wrong);
    await capture('reveal', 1200);
  });
}

async function captureRound(
  preview: PreviewPage,
  capture: Capture,
  stateName: string,
): Promise<void> {
  await waitForOpenRound(preview);
  await capture(stateName);
}

async function captureLitWagons(preview: PreviewPage, capture: Capture): Promise<void> {
  const round = await waitForOpenRound(preview);
  await runAtNormalSpeed(preview, async () => {
    await giveAnswer(preview, round.correct);
    await preview.page.getByTestId('wagon-lit').first().waitFor();
    await capture('correct', 100);
  });
}

export const PLAYER_SCENARIOS: Scenario[] = [
  {
    name: '10-first-round',
    sampleName: 'family',
    async run(preview, capture) {
      await tapInOrder(preview, 'מאיה');
      await preview.rideToStation('ג׳ונגל');
      await preview.tap('יוצאים לדרך');
      await preview.page.getByTestId('gesture-hand').waitFor({ state: 'attached' });
      await capture('worked-example', 500);
      await waitForOpenRound(preview);
      await tapInOrder(preview, 'חזרה למפה');
      await capture('leave-dialog');
      const mutedSettings = JSON.stringify({ ...DEFAULT_SETTINGS, voiceVolume: 0 });
      await writeStoredText(preview, SETTINGS_KEY, mutedSettings);
      await openExercise(preview, { stationId: 'home', exerciseType: 'rhyme', level: 1 });
      await capture('muted', 1200);
    },
  },
  {
    name: '11-word-count',
    sampleName: 'family',
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'farm', exerciseType: 'wordCount', level: 3 });
      await captureRound(preview, capture, 'question');
      await captureHintAndReveal(preview, capture);
    },
  },
  {
    name: '12-rhyme',
    sampleName: 'family',
    tabletStateNames: ['pairs'],
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'sea', exerciseType: 'rhyme', level: 3 });
      await captureRound(preview, capture, 'pairs');
      await captureHintAndReveal(preview, capture);
      await solveRounds(preview, 3);
      const lastRound = await waitForOpenRound(preview);
      await giveAnswer(preview, lastRound.correct);
      await preview.page.getByTestId('celebration').waitFor();
      await runAtNormalSpeed(preview, () => capture('celebration'));
    },
  },
  {
    name: '13-opening',
    sampleName: 'family',
    tabletStateNames: ['baskets'],
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'jungle', exerciseType: 'opening', level: 1 });
      await solveRounds(preview, 2);
      await captureRound(preview, capture, 'baskets');
      await solveRounds(preview, 1);
      await captureRound(preview, capture, 'pairs');
      await openExercise(preview, { stationId: 'holidays', exerciseType: 'opening', level: 3 });
      await captureRound(preview, capture, 'three-baskets');
      await captureHintAndReveal(preview, capture);
    },
  },
  {
    name: '14-segment',
    sampleName: 'family',
    tabletStateNames: ['correct'],
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'sea', exerciseType: 'segment', level: 3 });
      await captureRound(preview, capture, 'question');
      await captureLitWagons(preview, capture);
    },
  },
  {
    name: '15-blend',
    sampleName: 'family',
    tabletStateNames: ['question'],
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'sky_tales', exerciseType: 'blend', level: 3 });
      await captureRound(preview, capture, 'question');
      await captureHintAndReveal(preview, capture);
    },
  },
  {
    name: '16-closing',
    sampleName: 'family',
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'food_kitchen', exerciseType: 'closing', level: 3 });
      await solveRounds(preview, 2);
      await captureRound(preview, capture, 'baskets');
      await solveRounds(preview, 1);
      await captureRound(preview, capture, 'pairs');
    },
  },
  {
    name: '17-station-end',
    sampleName: 'family',
    tabletStateNames: ['stars'],
    async run(preview, capture) {
      await openExercise(preview, { stationId: 'jungle', exerciseType: 'deletion', level: 2 });
      await captureRound(preview, capture, 'deletion');
      await playToEnd(preview);
      await capture('stars', 2400);
    },
  },
  {
    name: '18-practice',
    sampleName: 'family',
    async run(preview, capture) {
      await openAdultScreen(preview, 'תרגול ממוקד');
      await capture('setup');
      await tapInOrder(preview, /^צליל פותח/, /^עיצור בלבד/, 'הצליל ק');
      await capture('sound-and-mode');
      // The round driver solves only the default mode.
      await tapInOrder(preview, /^עיצור ותנועה/);
      await preview.tap('התחלה ומסירת המכשיר');
      await captureRound(preview, capture, 'round');
      await playToEnd(preview);
      await capture('trophy', 1500);
    },
  },
];

import type { Locator } from '@playwright/test';

import { getBuiltInContent } from '@/data/builtInStations';
import type { ChildRecord } from '@/domain/progress/childRecord';
import { getExercisePlan } from '@/domain/rounds/exercisePlan';
import type { ExerciseType, Level } from '@/domain/schemas/exercise';
import type { ChildProfile } from '@/domain/schemas/profile';
import { getMemberKey, getRecordKey } from '@/storage/keys';

import { updateStoredValue } from './previewStorage';
import { waitForRound, type OpenRound } from '../../test/e2e/support/playRounds';
import type { PreviewPage } from '../../test/e2e/support/previewPage';

export const CHILD_NAME = 'נועה';
const CHILD_ID = 'sample-child-0';
/** The time that a screen or a dialog takes to appear. */
const TRANSITION_MS = 350;

export async function tapInOrder(
  preview: PreviewPage,
  ...labels: (string | RegExp)[]
): Promise<void> {
  for (const label of labels) {
    await preview.tap(label);
    await preview.page.waitForTimeout(TRANSITION_MS);
  }
}

export function goBack(preview: PreviewPage): Promise<void> {
  return tapInOrder(preview, /back$/i);
}

export async function openAdultScreen(
  preview: PreviewPage,
  ...labels: (string | RegExp)[]
): Promise<void> {
  await preview.openAdultHome();
  await tapInOrder(preview, ...labels);
}

export function fillField({ page }: PreviewPage, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).filter({ visible: true }).fill(text);
}

export async function scrollToCenter(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export function scrollToText({ page }: PreviewPage, text: RegExp): Promise<void> {
  return scrollToCenter(page.getByText(text).first());
}

export async function waitForOpenRound(preview: PreviewPage): Promise<OpenRound> {
  const round = await waitForRound(preview);
  if (!round) throw new Error('Expected an open round, but the closing screen is shown');
  return round;
}

/** Restarts the app and opens the map of the first sample child, parked at `stationId`. */
export async function openMapAt(preview: PreviewPage, stationId: string): Promise<void> {
  await updateStoredValue<ChildProfile>(preview, getMemberKey('profile', CHILD_ID), (profile) => ({
    ...profile,
    lastStationId: stationId,
  }));
  await preview.page.reload();
  await tapInOrder(preview, CHILD_NAME);
}

/** Starts the exercise by storing an unfinished run that resumes there. */
export async function openExercise(
  preview: PreviewPage,
  options: { stationId: string; exerciseType: ExerciseType; level: Level },
): Promise<void> {
  const { stationId, exerciseType, level } = options;
  const content = getBuiltInContent(stationId);
  const plan = content ? getExercisePlan(content) : [];
  if (!content || !plan.includes(exerciseType)) {
    throw new Error(`stationId="${stationId}" has no exercise "${exerciseType}"`);
  }
  const completedTypes = plan.slice(0, plan.indexOf(exerciseType));
  const roundCount = completedTypes.length * 5;

  await updateStoredValue<{ record: ChildRecord }>(preview, getRecordKey(CHILD_ID), (head) => {
    head.record.progressByStation[stationId] = {
      childId: CHILD_ID,
      stationId,
      runId: 'screenshot-run',
      completedTypes,
      currentType: exerciseType,
      runScore: { roundCount, firstTryCount: roundCount },
      stars: 0,
      updatedAt: new Date().toISOString(),
    };
    return head;
  });
  await updateStoredValue<ChildProfile>(preview, getMemberKey('profile', CHILD_ID), (profile) => ({
    ...profile,
    fixedLevels: { [exerciseType]: level },
  }));
  await openMapAt(preview, stationId);
  await preview.rideToStation(content.station.title);
  await preview.clearPlayedClips();
  await preview.tap('יוצאים לדרך');
}

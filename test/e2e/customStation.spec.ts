import { expect, test } from './support/fixtures';
import { playToEnd } from './support/playRounds';
import type { PreviewPage } from './support/previewPage';

const TITLE = 'המילים שלנו';
const RECORDING_MS = 1200;

/** Two pairs by rhyme, by opening sound and by closing sound. `id` is the lexicon id. */
const WORDS = [
  { id: 'balloon', text: 'בלון' },
  { id: 'soap', text: 'סבון' },
  { id: 'onion', text: 'בצל' },
  { id: 'basket', text: 'סל' },
];

async function takePhoto(preview: PreviewPage): Promise<void> {
  await preview.tap('מצלמה');
  await expect(preview.getControl('צילום')).toBeEnabled();
  await preview.tap('צילום');
  await expect(preview.getControl('התמונה שנבחרה')).toBeVisible();
  await expect(preview.getControl('צילום')).toBeHidden();
}

/** Records the clip named `title`, plays it back, and returns the URL that played. */
async function recordClip(preview: PreviewPage, title: string): Promise<string> {
  await preview.tap(`הקלטת ${title}`);
  await preview.page.waitForTimeout(RECORDING_MS);
  await preview.tap(`סיום ההקלטה של ${title}`);
  await preview.clearPlayedClips();
  await preview.tap(`השמעת ${title}`);
  await expect.poll(() => preview.getPlayedClips()).toEqual([expect.stringMatching(/^blob:/)]);
  return (await preview.getPlayedClips()).join();
}

/** The round solver knows a word by its bundled clips, so each recording is reported as one. */
function aliasRecordings(preview: PreviewPage, assetIdByUrl: Map<string, string>): void {
  const getPlayedClips = preview.getPlayedClips.bind(preview);
  preview.getPlayedClips = async () =>
    (await getPlayedClips()).map((clip) => assetIdByUrl.get(clip) ?? clip);
}

test('an adult photographs and records four words, and a child plays their station', async ({
  page,
  preview,
}) => {
  await page.goto('/');
  await preview.addChild('נועה');
  await preview.openAdultHome();
  await preview.tap('התחנות שלי');
  await preview.tap('הוספת תחנה');
  await page.getByRole('textbox', { name: 'שם התחנה' }).fill(TITLE);
  await preview.tap('המשך להוספת מילים');
  await preview.tap('מילה חדשה');

  const assetIdByUrl = new Map<string, string>();
  const wordField = page.getByRole('textbox', { name: 'המילה' });
  for (const { id, text } of WORDS) {
    await wordField.fill(text);
    await takePhoto(preview);
    assetIdByUrl.set(await recordClip(preview, 'המילה השלמה'), `words/${id}`);
    assetIdByUrl.set(await recordClip(preview, 'המילה בצלילים'), `segmented/${id}`);
    await preview.tap('שמירה ועוד מילה');
    await expect(wordField).toHaveValue('');
  }
  await preview.tap(/back/i);
  await expect(page.getByText('התחנה מוכנה למשחק, ויש בה 5 תרגילים.')).toBeVisible();

  for (let screenCount = 3; screenCount > 0; screenCount -= 1) await preview.tap(/back/i);
  await preview.tap('נועה');
  await preview.rideToStation(TITLE);
  aliasRecordings(preview, assetIdByUrl);
  await preview.tap('יוצאים לדרך');
  const boardIds = await playToEnd(preview);

  const exerciseTypes = new Set(boardIds.map((boardId) => boardId.split('-')[1]));
  expect([...exerciseTypes]).toEqual(['rhyme', 'opening', 'segment', 'blend', 'closing']);
  await expect(preview.getControl('3 כוכבים')).toBeVisible();
});

import { expect, test } from './support/fixtures';
import { PreviewPage } from './support/previewPage';

async function openBackupScreen(preview: PreviewPage): Promise<void> {
  await preview.openAdultHome();
  await preview.tap('גיבוי ושחזור');
}

async function pickBackup(preview: PreviewPage, buffer: Buffer): Promise<void> {
  await preview.tap('שחזור מגיבוי');
  await preview.pickFile('בחירת קובץ', buffer);
}

test.beforeEach(async ({ page, preview }) => {
  await page.goto('/?sample=family');
  await openBackupScreen(preview);
});

test('a renamed backup restores on another device and survives a restart', async ({
  preview,
  browser,
}) => {
  const backup = await preview.downloadFile('יצירת גיבוי');
  const otherDevice = await PreviewPage.create(await browser.newPage());
  await otherDevice.page.goto('/');
  await otherDevice.addChild('דנה');
  await openBackupScreen(otherDevice);

  await pickBackup(otherDevice, backup);
  await otherDevice.tap('שחזור');
  await expect(otherDevice.page.getByText('השחזור הושלם')).toBeVisible();
  await otherDevice.page.reload();

  await expect(otherDevice.getControl('נועה')).toBeVisible();
  await expect(otherDevice.getControl('דנה')).toBeVisible();
  await otherDevice.page.close();
});

test('a truncated backup is refused with the cause', async ({ page, preview }) => {
  const backup = await preview.downloadFile('יצירת גיבוי');

  await pickBackup(preview, backup.subarray(0, backup.length / 2));

  await expect(page.getByText(/הקובץ נקטע באמצע/)).toBeVisible();
});

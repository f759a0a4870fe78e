import type { PreviewPage } from '../../test/e2e/support/previewPage';

/** Evaluates `requestCode` on the object store of dev/services/indexedDbStorage.ts. */
function runRequest<Result>({ page }: PreviewPage, requestCode: string): Promise<Result> {
  return page.evaluate(`new Promise((resolve) => {
    indexedDB.open('tslili-storage').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      const request = transaction.objectStore('values').${requestCode};
      transaction.oncomplete = () => resolve(request.result);
    };
  })`);
}

/** The app reads the new text after a reload. */
export async function writeStoredText(
  preview: PreviewPage,
  key: string,
  text: string,
): Promise<void> {
  await runRequest(preview, `put(${JSON.stringify(text)}, ${JSON.stringify(key)})`);
}

export async function updateStoredValue<Value>(
  preview: PreviewPage,
  key: string,
  update: (value: Value) => Value,
): Promise<void> {
  const text = await runRequest<string>(preview, `get(${JSON.stringify(key)})`);
  await writeStoredText(preview, key, JSON.stringify(update(JSON.parse(text))));
}

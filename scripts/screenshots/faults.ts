import type { PreviewPage } from '../../test/e2e/support/previewPage';

// Each fault replaces a browser API, and lasts until the next reload.

const STALL_PERCENTAGE = 40;
const TRANSFER_PERCENTAGE_CODE = `Number(document.querySelector('[aria-valuenow]')?.ariaValueNow)`;

/** Returns a script after which the object store's `methodName` throws `errorName`. */
export function createStorageFaultScript(methodName: 'get' | 'put', errorName: string): string {
  return `void (IDBObjectStore.prototype.${methodName} = () => {
    throw new DOMException('Injected fault', '${errorName}');
  })`;
}

export async function fillStorage({ page }: PreviewPage): Promise<void> {
  await page.evaluate(createStorageFaultScript('put', 'QuotaExceededError'));
}

export async function failReads({ page }: PreviewPage): Promise<void> {
  await page.evaluate(createStorageFaultScript('get', 'UnknownError'));
}

/** A transaction that starts while `conditionCode` is true never completes. */
export async function stallStorage({ page }: PreviewPage, conditionCode = 'true'): Promise<void> {
  await page.evaluate(`{
    const { transaction } = IDBDatabase.prototype;
    const createRequest = () => ({});
    const store = {
      transaction: {},
      get: createRequest,
      getAllKeys: createRequest,
      put: createRequest,
      delete: createRequest,
    };
    IDBDatabase.prototype.transaction = function (...args) {
      return ${conditionCode} ? { objectStore: () => store } : transaction.apply(this, args);
    };
  }`);
}

/** Starts an export or an import with `buttonLabel`, and waits until it has stalled part-way. */
export async function stallTransfer(preview: PreviewPage, buttonLabel: string): Promise<void> {
  const conditionCode = `${TRANSFER_PERCENTAGE_CODE} >= ${STALL_PERCENTAGE}`;
  await stallStorage(preview, conditionCode);
  await preview.tap(buttonLabel);
  await preview.page.waitForFunction(conditionCode);
}

/** The preview shares a file by downloading it. */
export async function disableSharing({ page }: PreviewPage): Promise<void> {
  await page.evaluate('delete HTMLAnchorElement.prototype.download');
}

/** Rejects requests for the camera and the microphone with `errorName`. */
export async function failMediaDevices({ page }: PreviewPage, errorName: string): Promise<void> {
  await page.evaluate(`void (navigator.mediaDevices.getUserMedia = async () => {
    throw new DOMException('Injected fault', '${errorName}');
  })`);
}

export async function muteMicrophone({ page }: PreviewPage): Promise<void> {
  await page.evaluate(`{
    const { getUserMedia } = MediaDevices.prototype;
    navigator.mediaDevices.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      for (const track of stream.getAudioTracks()) track.enabled = false;
      return stream;
    };
  }`);
}

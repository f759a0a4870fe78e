import { screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import Papa from 'papaparse';

import type { FakeServices } from '@test/fakes/createFakeServices';
import { pressControl } from '@test/support/renderApp';

import { buildHits, createHistory, ITAI, NOA, openAdultScreen } from './progressSupport';

const PDF_OPTION = /^דוח PDF/;
const CSV_OPTION = /^טבלת סבבים/;

async function openExport(name = NOA.name): Promise<FakeServices> {
  const services = await createHistory(buildHits(3), [{ ...NOA, name }]);
  await openAdultScreen('התקדמות', services);
  await pressControl('ייצוא');
  return services;
}

function readCsvNames({ documents }: FakeServices): (string | undefined)[] {
  const text = Buffer.from(documents.sharedFiles[0]?.bytes ?? []).toString('utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return data.map((row) => row['שם']);
}

test('the PDF report is right-to-left and keeps markup in a name as text', async () => {
  const { documents } = await openExport('<b>');
  await pressControl(PDF_OPTION);

  const [file] = documents.sharedFiles;
  expect(file?.mimeType).toBe('application/pdf');
  expect(file?.html).toContain('dir="rtl"');
  expect(file?.html).toContain('<h1><bdi>&#60;b&#62;</bdi></h1>');
});

test('the CSV file starts with a UTF-8 byte order mark', async () => {
  const { documents } = await openExport();
  await pressControl(CSV_OPTION);

  expect([...(documents.sharedFiles[0]?.bytes.slice(0, 3) ?? [])]).toEqual([0xef, 0xbb, 0xbf]);
});

test('the CSV file keeps a formula in a name as text', async () => {
  const services = await openExport('=1+1');
  await pressControl(CSV_OPTION);

  expect(readCsvNames(services)).toEqual(["'=1+1", "'=1+1", "'=1+1"]);
});

test.each([
  ['כולם', ['נועה', 'איתי', 'איתי']],
  ['כיתה א׳', ['איתי', 'איתי']],
])(
  'the group CSV file has the attempts of the children listed under %s',
  async (filter, expectedNames) => {
    const services = await createHistory([...buildHits(1), ...buildHits(2, { childId: ITAI.id })]);
    await openAdultScreen('מבט על הקבוצה', services);
    await pressControl(filter);
    await pressControl('ייצוא');
    await pressControl(CSV_OPTION);

    expect(readCsvNames(services)).toEqual(expectedNames);
  },
);

test('the dialog stays open after sharing', async () => {
  await openExport();
  await pressControl(PDF_OPTION);

  expect(screen.getByLabelText(CSV_OPTION)).toBeOnTheScreen();
});

test('unavailable sharing is reported', async () => {
  const { documents } = await openExport();
  documents.isSharingAvailable = false;
  await pressControl(PDF_OPTION);

  expect(screen.getByText('אי אפשר לשתף קבצים במכשיר הזה.')).toBeOnTheScreen();
});

test('full storage is reported, and nothing is shared', async () => {
  const { documents } = await openExport();
  documents.isFull = true;
  await pressControl(CSV_OPTION);

  expect(screen.getByText(/אין מספיק מקום פנוי/)).toBeOnTheScreen();
  expect(documents.sharedFiles).toEqual([]);
});

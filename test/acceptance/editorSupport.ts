import { screen } from '@testing-library/react-native';

import type { Item } from '@/domain/schemas/station';
import { buildCustomStation } from '@test/builders/stations';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { advanceTime, openAdultHome, pressControl, renderApp } from '@test/support/renderApp';

import { createServicesWithStorage, typeText } from './adultSupport';

export const STATION_TITLE = /^התחנה שלי,/;
export const RECORD_WORD = /^הקלט.* המילה השלמה$/;
const STOP_RECORDING = /^סיום ההקלטה/;

export type EditorServices = Awaited<ReturnType<typeof createServicesWithStorage>>;

/** Returns services with one child, and one custom station that holds `items`. */
export async function createStationServices(items: Item[] = []): Promise<EditorServices> {
  const services = await createServicesWithStorage();
  await services.repository.saveCustomStation(buildCustomStation(items));
  return services;
}

export async function openMyStations(services: FakeServices): Promise<void> {
  await renderApp(services);
  await openAdultHome();
  await pressControl(/^התחנות שלי/);
}

export async function openStation(services: FakeServices): Promise<void> {
  await openMyStations(services);
  await pressControl(STATION_TITLE);
}

export async function openNewWord(services: FakeServices): Promise<void> {
  await openStation(services);
  await pressControl(/^מילה חדשה/);
}

/** Terminates the app, starts it on the same storage, and opens My stations. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await openMyStations(services);
}

export async function enterText(label: string, text: string): Promise<void> {
  typeText(label, text);
  await advanceTime(20);
}

export async function recordClip(label: string | RegExp = RECORD_WORD): Promise<void> {
  await pressControl(label);
  await advanceTime(800);
  await pressControl(STOP_RECORDING);
}

/** Enters `word`, a photo from the library and a recording. */
export async function fillWord(word: string): Promise<void> {
  await enterText('המילה', word);
  await pressControl('גלריה');
  await recordClip();
}

export async function getStoredItems({ repository }: FakeServices): Promise<Item[]> {
  return (await repository.getCustomStations())[0]?.items ?? [];
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { CustomStation } from '@/domain/schemas/station';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

/** Advances the fake timers, and lets the promises and renders that follow run. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

interface StoredData {
  profiles?: ChildProfile[];
  stations?: CustomStation[];
}

export async function createServicesWith({
  profiles = [],
  stations = [],
}: StoredData): Promise<FakeServices> {
  const services = createFakeServices();
  await services.repository.open();
  for (const profile of profiles) await services.repository.saveProfile(profile);
  for (const station of stations) await services.repository.saveCustomStation(station);
  return services;
}

/** Starts the whole app under fake timers. Call `screen.unmount()` first to simulate a restart. */
export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  jest.useFakeTimers();
  render(<App services={services} />);
  await advanceTime(50);
  return services;
}

/** Presses the one control whose accessibility label matches `label`. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(20);
}

export function readGateAnswer(): number {
  const terms = String(screen.getByText(/\d+ \+ \d+/).props.children).match(/\d+/g) ?? [];
  return Number(terms[0]) + Number(terms[1]);
}

export async function passGate(): Promise<void> {
  fireEvent(screen.getByLabelText(/^לחיצה ארוכה/), 'pressIn');
  await advanceTime(3000);
  for (const digit of String(readGateAnswer())) await pressControl(digit);
}

/** Goes from the profile picker or the map, which need one child, to Adult home. */
export async function openAdultHome(): Promise<void> {
  await pressControl('אזור המבוגרים');
  await passGate();
}

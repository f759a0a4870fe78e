import { fireEvent, screen } from '@testing-library/react-native';

import type { ChildProfile } from '@/domain/schemas/profile';
import { buildProfile } from '@test/builders/profiles';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createInMemoryRepository } from '@test/fakes/inMemoryRepository';
import { createInMemoryStorage, type InMemoryStorage } from '@test/fakes/inMemoryStorage';
import { advanceTime } from '@test/support/renderApp';

export const STORAGE_FULL_MESSAGE = /אין מספיק מקום פנוי/;

/** Returns services with `profiles` stored, and their storage for injecting faults. */
export async function createServicesWithStorage(
  profiles: ChildProfile[] = [buildProfile()],
): Promise<FakeServices & { storage: InMemoryStorage }> {
  const storage = createInMemoryStorage();
  const services = createFakeServices({ repository: createInMemoryRepository(storage) });
  await services.repository.open();
  for (const profile of profiles) await services.repository.saveProfile(profile);
  return { ...services, storage };
}

/** Presses Back in the native header. The event bubbles from any control to its screen. */
export async function pressHeaderBack(): Promise<void> {
  fireEvent(screen.getAllByRole('button')[0], 'headerBackButtonClicked');
  await advanceTime(20);
}

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

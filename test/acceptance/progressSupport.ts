import type { Attempt } from '@/domain/schemas/attempt';
import type { ChildProfile } from '@/domain/schemas/profile';
import { buildAttempts } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';
import type { FakeServices } from '@test/fakes/createFakeServices';
import {
  createServicesWith,
  openAdultHome,
  pressControl,
  renderApp,
} from '@test/support/renderApp';

/** One day before the time of the fake clock. */
const YESTERDAY = '2027-01-09T09:00:00.000Z';

export const NOA = buildProfile({ id: 'noa', name: 'נועה', group: 'kg' });
export const ITAI = buildProfile({ id: 'itai', name: 'איתי', group: 'g1' });

export function buildHits(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return buildAttempts(count, { childId: NOA.id, at: YESTERDAY, ...overrides });
}

export function buildMisses(count: number, overrides: Partial<Attempt> = {}): Attempt[] {
  return buildHits(count, { tries: 2, wrongAnswers: ['2'], ...overrides });
}

/** Twelve closing rounds on /s/, in seven of which Noa chose /sh/. */
export const WEAK_SOUND_ATTEMPTS = [
  ...buildHits(5, { exerciseType: 'closing', targetSound: 's' }),
  ...buildMisses(7, { exerciseType: 'closing', targetSound: 's', wrongAnswers: ['sh'] }),
];

export async function createHistory(
  attempts: Attempt[],
  profiles: ChildProfile[] = [NOA, ITAI],
): Promise<FakeServices> {
  const services = await createServicesWith({ profiles });
  for (const [index, attempt] of attempts.entries()) {
    const change = { attempt: { ...attempt, id: `stored-${index}` } };
    await services.repository.updateChildRecord(attempt.childId, change);
  }
  return services;
}

/** Starts the app and opens the row of Adult home whose label starts with `title`. */
export async function openAdultScreen(
  title: string,
  services: FakeServices,
): Promise<FakeServices> {
  await renderApp(services);
  await openAdultHome();
  await pressControl(new RegExp(`^${title}, `));
  return services;
}

import { createRepository } from '@/storage/createRepository';
import type { Repository } from '@/storage/repository';

import { createInMemoryStorage, type InMemoryStorage } from './inMemoryStorage';

/** Pass `storage` to inspect the stored values or to inject write faults. */
export function createInMemoryRepository(
  storage: InMemoryStorage = createInMemoryStorage(),
): Repository {
  return createRepository(storage);
}

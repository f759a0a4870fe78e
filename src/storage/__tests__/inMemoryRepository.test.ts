import { createInMemoryRepository } from '@test/fakes/inMemoryRepository';
import { createInMemoryStorage } from '@test/fakes/inMemoryStorage';

import { describeRepositoryContract } from './repositoryContract';

const storage = createInMemoryStorage();

afterEach(() => storage.values.clear());

describeRepositoryContract(() => createInMemoryRepository(storage));

import { DEFAULT_SETTINGS } from '@/domain/schemas/settings';
import { buildAttempt, buildAttempts, buildStationProgress } from '@test/builders/attempts';
import {
  buildRecordedStation,
  buildSavedFeedback,
  buildUnsavedItem,
} from '@test/builders/backupData';
import { buildProfile } from '@test/builders/profiles';

import type { Repository } from '../repository';

/** Within one test, every repository from `createSubject` must use the same, initially empty, storage. */
export function describeRepositoryContract(createSubject: () => Repository): void {
  let repository: Repository;

  async function restartRepository(): Promise<void> {
    repository = createSubject();
    await repository.open();
  }

  async function playStation(childId: string, stationId: string, count: number): Promise<void> {
    const progress = buildStationProgress({ childId, stationId });
    for (const attempt of buildAttempts(count, { id: stationId, childId, stationId })) {
      await repository.updateChildRecord(childId, { attempt, progress });
    }
  }

  beforeEach(restartRepository);

  test('a fresh install reads as null or empty', async () => {
    expect(await repository.getSettings()).toBeNull();
    expect(await repository.getNotices()).toBeNull();
    expect(await repository.getChildRecord('child-1')).toBeNull();
    expect(await repository.getProfiles()).toEqual([]);
    expect(await repository.getUnreadableKeys()).toEqual([]);
  });

  test('every kind of value survives a restart', async () => {
    const notices = [{ kind: 'writeFailed' as const, isStorageFull: true }];
    await repository.saveSettings(DEFAULT_SETTINGS);
    await repository.saveNotices(notices);
    await repository.saveProfile(buildProfile());
    await repository.saveCustomStation(buildRecordedStation());
    await repository.saveDraft(buildUnsavedItem());
    await repository.saveFeedback(buildSavedFeedback());

    await restartRepository();

    expect(await repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(await repository.getNotices()).toEqual(notices);
    expect(await repository.getProfiles()).toEqual([buildProfile()]);
    expect(await repository.getCustomStations()).toEqual([buildRecordedStation()]);
    expect(await repository.getDrafts()).toEqual([buildUnsavedItem()]);
    expect(await repository.getFeedback()).toEqual([buildSavedFeedback()]);
  });

  test('saving an existing id replaces the value', async () => {
    await repository.saveProfile(buildProfile());
    await repository.saveProfile(buildProfile({ name: 'תמר' }));
    expect(await repository.getProfiles()).toEqual([buildProfile({ name: 'תמר' })]);
  });

  test('profiles are returned in creation order', async () => {
    await repository.saveProfile(buildProfile({ id: 'new', createdAt: '2026-10-01T08:00:00Z' }));
    await repository.saveProfile(buildProfile({ id: 'old', createdAt: '2026-01-01T08:00:00Z' }));
    expect((await repository.getProfiles()).map(({ id }) => id)).toEqual(['old', 'new']);
  });

  test('overlapping calls run in call order', async () => {
    const ids = ['a', 'b', 'c'];
    const saves = ids.map((id) => repository.saveProfile(buildProfile({ id })));
    expect((await repository.getProfiles()).map(({ id }) => id)).toEqual(ids);
    await Promise.all(saves);
  });

  test('an invalid value is refused with its key and is not stored', async () => {
    await expect(repository.saveProfile(buildProfile({ name: '' }))).rejects.toThrow(
      'Invalid value for key "@tslili/profile/child-1"',
    );
    expect(await repository.getProfiles()).toEqual([]);
  });

  test('deleting a draft keeps the other drafts', async () => {
    await repository.saveDraft(buildUnsavedItem());
    await repository.saveDraft(buildUnsavedItem({ id: 'draft-2' }));
    await repository.deleteDraft('draft-1');
    expect(await repository.getDrafts()).toEqual([buildUnsavedItem({ id: 'draft-2' })]);
  });

  test('a record change of an unknown child is ignored', async () => {
    await repository.updateChildRecord('child-1', { attempt: buildAttempt() });
    expect(await repository.getChildRecord('child-1')).toBeNull();
  });

  describe('with two children', () => {
    beforeEach(async () => {
      await repository.saveProfile(buildProfile());
      await repository.saveProfile(buildProfile({ id: 'child-2' }));
    });

    test('a history that spans chunks is returned oldest first', async () => {
      await playStation('child-1', 'jungle', 230);
      expect(await repository.getAttempts('child-1')).toEqual(buildAttempts(230, { id: 'jungle' }));
    });

    test.each([1, 120])('repeating all of the last 20 of %i attempts adds none', async (count) => {
      await playStation('child-1', 'jungle', count);
      for (const attempt of buildAttempts(count, { id: 'jungle' }).slice(-20)) {
        await repository.updateChildRecord('child-1', { attempt });
      }
      expect(await repository.getAttempts('child-1')).toHaveLength(count);
    });

    test("deleting a profile deletes only that child's history", async () => {
      await playStation('child-1', 'jungle', 130);
      await playStation('child-2', 'jungle', 2);
      await repository.deleteProfile('child-1');
      expect(await repository.getChildRecord('child-1')).toBeNull();
      expect(await repository.getAttempts('child-1')).toEqual([]);
      expect(await repository.getAttempts('child-2')).toHaveLength(2);
    });

    test('a reset leaves the record as if the station had never been played', async () => {
      await playStation('child-1', 'sea', 5);
      const expectedRecord = await repository.getChildRecord('child-1');
      await playStation('child-1', 'jungle', 130);
      await repository.resetStation('child-1', 'jungle');
      expect(await repository.getChildRecord('child-1')).toEqual(expectedRecord);
      expect(await repository.getAttempts('child-1')).toHaveLength(5);
    });

    test("deleting a station deletes its drafts and every child's history at it", async () => {
      await repository.saveCustomStation(buildRecordedStation());
      await repository.saveDraft(buildUnsavedItem());
      await playStation('child-1', 'family', 3);
      await playStation('child-2', 'family', 3);
      await playStation('child-2', 'jungle', 2);
      await repository.deleteCustomStation('family');
      expect(await repository.getCustomStations()).toEqual([]);
      expect(await repository.getDrafts()).toEqual([]);
      expect(await repository.getAttempts('child-1')).toEqual([]);
      expect(await repository.getAttempts('child-2')).toHaveLength(2);
    });
  });
}

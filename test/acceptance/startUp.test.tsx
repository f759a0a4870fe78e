import { screen } from '@testing-library/react-native';

import { getMemberKey } from '@/storage/keys';

import { buildProfile } from '../builders/profiles';
import { buildCustomStation } from '../builders/stations';
import { createFakeServices } from '../fakes/createFakeServices';
import { createInMemoryRepository } from '../fakes/inMemoryRepository';
import { createInMemoryStorage } from '../fakes/inMemoryStorage';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const STATION_READ_MS = 2000;

async function renderWithSlowStation() {
  const storage = createInMemoryStorage();
  const repository = createInMemoryRepository(storage);
  const customStation = buildCustomStation();
  await repository.open();
  await repository.saveProfile(buildProfile());
  await repository.saveCustomStation(customStation);

  const { getItem } = storage;
  storage.getItem = async (key) => {
    if (key === getMemberKey('station', customStation.station.id)) {
      await new Promise((resolve) => setTimeout(resolve, STATION_READ_MS));
    }
    return getItem(key);
  };
  await renderApp(createFakeServices({ repository }));
}

test('the picker does not wait for the custom stations', async () => {
  await renderWithSlowStation();

  expect(screen.getByLabelText('נועה')).toBeOnTheScreen();
});

test('the map opens only when it has the custom stations', async () => {
  await renderWithSlowStation();

  await pressControl('נועה');
  expect(screen.queryByLabelText(/^ג׳ונגל,/)).toBeNull();
  await advanceTime(STATION_READ_MS);

  expect(screen.getByLabelText(/^התחנה שלי,/)).toBeOnTheScreen();
});

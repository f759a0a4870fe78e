import { screen } from '@testing-library/react-native';

import { NewerFormatError } from '@/domain/newerFormatError';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a failed start can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(services.repository, 'open').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp(services);

  await pressControl('ניסיון נוסף');

  expect(screen.getByLabelText('הוספת ילד/ה')).toBeOnTheScreen();
});

test('a failure to read the stations after the picker has opened can be retried', async () => {
  const services = createFakeServices();
  jest.spyOn(services.repository, 'getCustomStations').mockRejectedValueOnce(new Error('Locked'));
  await renderApp(services);

  await pressControl('ניסיון נוסף');

  expect(screen.getByLabelText('הוספת ילד/ה')).toBeOnTheScreen();
});

test('data from a newer release asks for an update', async () => {
  const services = createFakeServices();
  jest.spyOn(services.repository, 'open').mockRejectedValue(new NewerFormatError(2, 1));

  await renderApp(services);

  expect(screen.getByText('צריך לעדכן את צלילי')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, whose button returns to the picker', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices({
    random: () => {
      throw new Error('The gate cannot create its sum');
    },
  });
  await renderApp(services);

  await pressControl('הוספת ילד/ה');
  expect(screen.getByText('אופס, הקטר נעצר')).toBeOnTheScreen();
  await pressControl('ניסיון נוסף');

  expect(screen.getByLabelText('הוספת ילד/ה')).toBeOnTheScreen();
});

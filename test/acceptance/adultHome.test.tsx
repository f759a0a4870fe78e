import { screen } from '@testing-library/react-native';

import type { Notice } from '@/domain/schemas/notice';
import { SETTINGS_KEY } from '@/storage/keys';
import { WRITE_RETRY_DELAY_MS } from '@/stores/recordsStore';
import { buildProfile } from '@test/builders/profiles';
import { giveAnswer, openPlayer, requireRound } from '@test/support/playRounds';
import { advanceTime, openAdultHome, pressControl, renderApp } from '@test/support/renderApp';

import { createServicesWithStorage, pressHeaderBack } from './adultSupport';
import { openAdultScreen } from './progressSupport';
import packageManifest from '../../package.json';

const PENDING_WRITE_MESSAGE = /עוד לא נשמרו כי אין מקום פנוי/;
const RESOLVED_WRITE_MESSAGE = /הסבבים שחיכו נשמרו/;

async function openHomeWithNotices(notices: Notice[]) {
  const services = await createServicesWithStorage();
  await services.repository.saveNotices(notices);
  await renderApp(services);
  await openAdultHome();
  return services;
}

/** Plays one round while the storage is full, then opens Adult home. */
async function openHomeWithPendingWrite() {
  const services = await createServicesWithStorage([buildProfile({ lastStationId: 'jungle' })]);
  await services.repository.updateChildRecord('child-1', { demonstratedType: 'wordCount' });
  await openPlayer(services);
  const round = await requireRound(services);
  services.storage.isFull = true;
  await giveAnswer(services, round.correct);
  await pressControl('חזרה למפה');
  await pressControl('כן, למפה');
  await openAdultHome();
  return services;
}

describe('the rows', () => {
  test('lead to every adult area', async () => {
    await openHomeWithNotices([]);

    const titles = screen
      .getAllByRole('button')
      .map((button) => button.props.accessibilityLabel.split(',')[0]);

    expect(titles).toEqual([
      'התקדמות',
      'מבט על הקבוצה',
      'תרגול ממוקד',
      'ילדים',
      'התחנות שלי',
      'גיבוי ושחזור',
      'הגדרות',
      'שליחת משוב',
      'אודות',
      'חזרה למשחק',
    ]);
  });

  test('describe the current settings', async () => {
    await openAdultScreen('הגדרות', await createServicesWithStorage());

    await pressControl('רמז');
    await pressHeaderBack();

    expect(screen.getByText('קול 100% · עם מוזיקה · בלי רמז')).toBeOnTheScreen();
  });
});

describe('skipped audio', () => {
  const notices: Notice[] = [
    { kind: 'audioSkipped', text: 'קוף' },
    { kind: 'audioSkipped', text: 'פיל' },
  ];

  test('is reported by a toast that names the words', async () => {
    await openHomeWithNotices(notices);

    expect(screen.getByText(/ההקלטות של „קוף”, „פיל” חסרות/)).toBeOnTheScreen();
  });

  test('is reported only once', async () => {
    await openHomeWithNotices(notices);

    await pressControl('חזרה למשחק');
    await openAdultHome();

    expect(screen.queryByText(/דילגנו/)).toBeNull();
  });
});

describe('a failed write', () => {
  test('is reported with its cause while it is pending', async () => {
    await openHomeWithPendingWrite();

    expect(screen.getByText(PENDING_WRITE_MESSAGE)).toBeOnTheScreen();
  });

  test('is stored by the retry button once there is space', async () => {
    const { storage, repository } = await openHomeWithPendingWrite();
    storage.isFull = false;

    await pressControl('לשמור עכשיו');

    expect(screen.getByText(RESOLVED_WRITE_MESSAGE)).toBeOnTheScreen();
    expect(await repository.getAttempts('child-1')).toHaveLength(1);
  });

  test('is reported as stored after an automatic retry', async () => {
    const { storage } = await openHomeWithPendingWrite();
    storage.isFull = false;

    await advanceTime(WRITE_RETRY_DELAY_MS);

    expect(screen.getByText(RESOLVED_WRITE_MESSAGE)).toBeOnTheScreen();
  });

  test('is cleared once it has been reported as stored', async () => {
    const { repository } = await openHomeWithNotices([
      { kind: 'writeFailed', isStorageFull: true },
    ]);

    expect(screen.getByText(RESOLVED_WRITE_MESSAGE)).toBeOnTheScreen();
    expect(await repository.getNotices()).toEqual([]);
  });
});

test('unreadable data shows a banner that leads to Backup', async () => {
  const services = await createServicesWithStorage();
  services.storage.values.set(SETTINGS_KEY, '{"voiceVol');
  await renderApp(services);
  await openAdultHome();

  await pressControl('לפרטים ולשחזור');

  expect(screen.getByLabelText(/^שחזור מגיבוי/)).toBeOnTheScreen();
});

describe('About', () => {
  test('shows the version of the release as a beta', async () => {
    await openAdultScreen('אודות', await createServicesWithStorage());

    expect(screen.getByText(`גרסת בטא ${packageManifest.version}`)).toBeOnTheScreen();
  });

  test('leads to the licence of the voice', async () => {
    await openAdultScreen('אודות', await createServicesWithStorage());

    await pressControl(/^רישיונות ותודות/);
    await pressControl(/^MBROLA hb2/);

    expect(screen.getByText(/Created by Esther Raizen/)).toBeOnTheScreen();
  });
});

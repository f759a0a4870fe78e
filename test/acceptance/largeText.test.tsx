import { act, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';

import { Locomotive } from '@/components/common/locomotive/Locomotive';
import { MAX_ITEM_COUNT } from '@/domain/schemas/station';
import { buildItems, buildPlayableItems } from '@test/builders/items';
import { pressControl } from '@test/support/renderApp';

import {
  createStationServices,
  enterText,
  fillWord,
  getStoredItems,
  openNewWord,
  openStation,
} from './editorSupport';
import { buildHits, createHistory, openAdultScreen, WEAK_SOUND_ATTEMPTS } from './progressSupport';

const PHONE_WINDOW = { width: 360, height: 640, scale: 2 };
const SAVE_AND_ADD = 'שמירה ועוד מילה';

function setFontScale(fontScale) {
  const metrics = { ...PHONE_WINDOW, fontScale };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

/** Returns the axis, `row` or `column`, on which the closest view around both elements lays them out. */
function getLayoutAxis(first, second) {
  let view = first.parent;
  while (view.type !== 'View' || view.findAll((node) => node === second).length === 0) {
    view = view.parent;
  }
  return StyleSheet.flatten(view.props.style)?.flexDirection === 'row' ? 'row' : 'column';
}

function isInScrollView(element) {
  return element !== null && (element.type === ScrollView || isInScrollView(element.parent));
}

async function openWithHistory(title) {
  await openAdultScreen(title, await createHistory([...buildHits(10), ...WEAK_SOUND_ATTEMPTS]));
}

describe.each([
  { fontScale: 1, axis: 'row' },
  { fontScale: 2, axis: 'column' },
])('at fontScale $fontScale, a $axis holds', ({ fontScale, axis }) => {
  beforeEach(() => setFontScale(fontScale));

  test("a child's name and play button", async () => {
    await openWithHistory('ילדים');

    const name = screen.getByLabelText(/^עריכת נועה/);
    expect(getLayoutAxis(name, screen.getByLabelText('למשחק של נועה'))).toBe(axis);
  });

  test("a skill's name and accuracy", async () => {
    await openWithHistory('התקדמות');

    const row = within(screen.getByLabelText(/^צליל סוגר, /));
    expect(getLayoutAxis(row.getByText('צליל סוגר'), row.getByText('42%'))).toBe(axis);
  });

  test("a weak sound's misses and practice button", async () => {
    await openWithHistory('התקדמות');

    const misses = screen.getByText(/^7 טעויות ב־12 סבבים$/);
    expect(getLayoutAxis(misses, screen.getByLabelText(/^תרגול הצליל/))).toBe(axis);
  });

  test("a child's name and cells in the group table", async () => {
    await openWithHistory('מבט על הקבוצה');

    const row = within(screen.getByLabelText(/^נועה\. /));
    expect(getLayoutAxis(row.getByText('נועה'), row.getByText('42'))).toBe(axis);
  });

  test("the group's status counts", async () => {
    await openWithHistory('מבט על הקבוצה');

    const [first, second] = screen.getAllByLabelText(/^[^.]+: \d+$/);
    expect(getLayoutAxis(first, second)).toBe(axis);
  });

  test("a station's icon and title field", async () => {
    await openStation(await createStationServices());

    const icon = screen.getByLabelText('החלפת סמל התחנה');
    expect(getLayoutAxis(icon, screen.getByLabelText('שם התחנה'))).toBe(axis);
  });
});

describe('at fontScale 2', () => {
  beforeEach(() => setFontScale(2));

  test('a word is saved with the button that adds another', async () => {
    const services = await createStationServices();
    await openNewWord(services);
    await fillWord('חֲלוֹם');

    await pressControl(SAVE_AND_ADD);

    expect(await getStoredItems(services)).toMatchObject([{ word: 'חֲלוֹם' }]);
  });

  test('the validation summary scrolls apart from the Save button', async () => {
    await openNewWord(await createStationServices());
    await enterText('המילה', 'ספרון');

    await pressControl('שמירה');

    expect(isInScrollView(screen.getByText(/^נשאר להשלים/))).toBe(true);
    expect(isInScrollView(screen.getByLabelText('שמירה'))).toBe(false);
  });

  test('the word library reports a full station without a banner', async () => {
    const items = buildItems(Array.from({ length: MAX_ITEM_COUNT - 1 }, () => ({})));
    await openStation(await createStationServices(items));
    await pressControl('מילים מוכנות');

    await pressControl('עָנָן');

    expect(screen.getByText('התחנה מלאה')).toBeOnTheScreen();
    expect(screen.queryByText(/וזה המספר המרבי/)).toBeNull();
  });
});

describe('a change from fontScale 1 to 2', () => {
  beforeEach(() => setFontScale(1));

  test('moves the second save button from the footer into the form', async () => {
    await openNewWord(await createStationServices());
    expect(isInScrollView(screen.getByLabelText(SAVE_AND_ADD))).toBe(false);

    setFontScale(2);

    expect(isInScrollView(screen.getByLabelText(SAVE_AND_ADD))).toBe(true);
  });

  test('reduces the word library from three columns to two', async () => {
    await openStation(await createStationServices(buildPlayableItems()));
    await pressControl('מילים מוכנות');
    expect(screen.getByLabelText('עָנָן')).toHaveStyle({ width: 104 });

    setFontScale(2);

    expect(screen.getByLabelText('עָנָן')).toHaveStyle({ width: 160 });
  });

  test("gives an exercise's name a line of its own in a station's results", async () => {
    await openWithHistory('התקדמות');
    const getName = () => within(screen.getByLabelText(/^צליל סוגר: דיוק/)).getByText('צליל סוגר');
    expect(getName()).not.toHaveStyle({ width: '100%' });

    setFontScale(2);

    expect(getName()).toHaveStyle({ width: '100%' });
  });

  test("removes an empty state's picture", async () => {
    await openWithHistory('התחנות שלי');
    const pictureCount = screen.UNSAFE_queryAllByType(Locomotive).length;

    setFontScale(2);

    expect(screen.UNSAFE_queryAllByType(Locomotive)).toHaveLength(pictureCount - 1);
  });

  test("removes the summary from the practice screen's footer", async () => {
    await openWithHistory('תרגול ממוקד');
    expect(screen.getByText(/ · צליל פותח$/)).toBeOnTheScreen();

    setFontScale(2);

    expect(screen.queryByText(/ · צליל פותח$/)).toBeNull();
  });

  test("narrows a confirmation dialog's padding", async () => {
    await openStation(await createStationServices());
    await pressControl('מחיקת התחנה');
    expect(screen.getByLabelText(/^למחוק את/)).toHaveStyle({ padding: 24 });

    setFontScale(2);

    expect(screen.getByLabelText(/^למחוק את/)).toHaveStyle({ padding: 12 });
  });
});

import { BUILT_IN_STATIONS } from '@/data/builtInStations';
import { GENERIC_SCENE_ID } from '@/data/stationArt';

import { COLORS, TONES } from '../colors';
import { getStationPalette } from '../stationPalettes';

const TEXT_RATIO = 4.5;
const LARGE_TEXT_RATIO = 3;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['text', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'divider'],
  ['primary', 'background'],
  ['primary', 'primarySoft'],
  ['success', 'successSoft'],
  ['warning', 'warningSoft'],
  ['danger', 'dangerSoft'],
  ['danger', 'background'],
  ['white', 'primary'],
  ['white', 'success'],
  ['white', 'danger'],
] as const)('%s text on %s meets WCAG AA', (foreground, background) => {
  expect(getContrast(COLORS[foreground], COLORS[background])).toBeGreaterThanOrEqual(TEXT_RATIO);
});

test.each(['red', 'orange', 'green', 'teal', 'blue', 'purple'] as const)(
  'a large white numeral on %s meets WCAG AA',
  (name) => {
    expect(getContrast(COLORS.white, TONES[name].fill)).toBeGreaterThanOrEqual(LARGE_TEXT_RATIO);
  },
);

test.each([...BUILT_IN_STATIONS.map(({ id }) => id), GENERIC_SCENE_ID])(
  'the titles of %s meet WCAG AA',
  (sceneId) => {
    const { strong, text, soft } = getStationPalette(sceneId);

    expect(
      Math.min(getContrast(COLORS.white, strong), getContrast(text, soft)),
    ).toBeGreaterThanOrEqual(TEXT_RATIO);
  },
);

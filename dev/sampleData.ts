import { getBuiltInContents } from '@/data/builtInStations';
import {
  AVATAR_COUNT,
  GROUPS,
  PROFILE_COLOR_COUNT,
  type ChildProfile,
} from '@/domain/schemas/profile';
import type { CustomStation } from '@/domain/schemas/station';
import type { Services } from '@/services/services';

import { simulateHistory } from './samples/sampleHistory';

const CREATED_AT_MS = Date.parse('2026-09-01T08:00:00Z');
const LONGEST_NAME = 'אלכסנדרה־מרים בן־דוד';
const LONGEST_TITLE = 'מילים לתרגול בבית עם אבא ואימא';
const NAMES = `נועה איתי מאיה יונתן תמר אורי שירה דניאל אביגיל עומר יעל אריאל ליה איתן רוני הלל מיכל
  נועם אלה עידו טליה רפאל הילה אדם גילי יואב עלמה לביא רותם אלון שחר נטע אמיר ליבי בן גאיה עמית
  תהל ארי`.split(/\s+/);

interface Sample {
  childCount: number;
  runCount: number;
  stationCount: number;
}

const SAMPLES: Record<string, Sample | undefined> = {
  family: { childCount: 3, runCount: 15, stationCount: 2 },
  class: { childCount: 32, runCount: 10, stationCount: 2 },
  long_history: { childCount: 32, runCount: 100, stationCount: 2 },
  limits: { childCount: 40, runCount: 3, stationCount: 30 },
};

function createProfile(index: number): ChildProfile {
  return {
    id: `sample-child-${index}`,
    name: [...NAMES.slice(0, 4), LONGEST_NAME, ...NAMES.slice(4)][index] ?? '',
    avatarId: index % AVATAR_COUNT,
    colorId: index % PROFILE_COLOR_COUNT,
    group: GROUPS[index % GROUPS.length] ?? 'kg',
    fixedLevels: {},
    lastStationId: 'jungle',
    createdAt: new Date(CREATED_AT_MS + index).toISOString(),
  };
}

/** The second station has three words, so it is grey on the map. */
function createStations(stationCount: number): CustomStation[] {
  const contents = getBuiltInContents();
  return [...contents, ...contents, ...contents].slice(0, stationCount).map((content, index) => {
    const id = `sample-station-${index}`;
    const items = content.items.slice(0, index === 1 ? 3 : 16);
    return {
      station: {
        id,
        title: ['המילים של הגן', 'מילים מהטיול', LONGEST_TITLE][index] ?? `תרגול ${index + 1}`,
        iconId: items[0]?.id ?? content.station.iconId,
        builtIn: false,
        order: contents.length + index,
        hasDeletion: false,
        createdAt: new Date(CREATED_AT_MS + index).toISOString(),
      },
      items: items.map((item) => ({ ...item, stationId: id })),
    };
  });
}

/** Fills an empty preview. The third child, and every eighth after, has not played. */
export async function loadSampleData(
  name: string,
  { repository, getNow }: Services,
): Promise<void> {
  const sample = SAMPLES[name];
  if (!sample)
    throw new Error(`Unknown sample "${name}"; expected ${Object.keys(SAMPLES).join(', ')}`);
  await repository.open();
  if ((await repository.getProfiles()).length > 0) return;

  const profiles = Array.from({ length: sample.childCount }, (_, index) => createProfile(index));
  await repository.importData({
    settings: null,
    profiles,
    stations: createStations(sample.stationCount),
    feedback: [],
    async readHistory(childId) {
      const index = profiles.findIndex(({ id }) => id === childId);
      return simulateHistory(
        createProfile(index),
        index,
        index % 8 === 2 ? 0 : sample.runCount,
        getNow(),
      );
    },
  });
}

import { getBuiltInContents } from '@/data/builtInStations';
import { replayRuns } from '@/domain/progress/replayRuns';
import { createSeededRandom, shuffle } from '@/domain/random';
import { getCorrectMove } from '@/domain/rounds/applyMove';
import { toStationContent } from '@/domain/schemas/station';
import { buildProfile } from '@test/builders/profiles';
import { buildCustomStation } from '@test/builders/stations';

import { addStation, openDevice } from './device';
import {
  installFakeTimers,
  listMoves,
  startApp,
  waitForOpenTurn,
  type RunningApp,
} from './runningApp';

const CUSTOM_STATION = buildCustomStation();
const CONTENTS = [...getBuiltInContents(), toStationContent(CUSTOM_STATION)];
const GUESS_RATE = 0.25;
const FIRST_VISIT_MOVE_COUNT = 9;

const random = createSeededRandom(1);

async function playStation(app: RunningApp, stationId: string, maxMoveCount: number) {
  const { startStation, submitMove } = app.stores.play.getState();
  startStation(stationId);
  for (let moveCount = 0; moveCount < maxMoveCount; moveCount++) {
    const turn = await waitForOpenTurn(app);
    if (!turn) return;
    const [guess] = shuffle(listMoves(turn.round), random);
    submitMove(turn.id, random() < GUESS_RATE ? guess! : getCorrectMove(turn.round));
  }
}

beforeAll(installFakeTimers);

test.each(CONTENTS)(
  'replaying $station.id gives the progress that play stored',
  async (content) => {
    const stationId = content.station.id;
    const device = await openDevice();
    await device.repository.saveProfile(buildProfile({ group: 'older' }));
    await addStation(device, CUSTOM_STATION);
    const app = await startApp(device);
    await app.stores.profiles.getState().selectChild('child-1');

    await playStation(app, stationId, FIRST_VISIT_MOVE_COUNT);
    await playStation(app, stationId, Infinity);

    const { attempts, progressByStation } = await app.device.repository.getChildHistory('child-1');
    expect(progressByStation[stationId]?.currentType).toBeNull();
    expect(replayRuns(attempts, content)).toEqual(progressByStation[stationId]);
  },
);

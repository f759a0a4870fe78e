import {
  type LexiconEntry,
  lexiconSchema,
  type StationFile,
  stationFileSchema,
} from '@/data/contentSchemas';

import { listFiles, readJsonFile } from '../assets/files';

const LEXICON_PATH = 'src/data/lexicon.json';
const STATION_DIRECTORY = 'src/data/stations';

export interface Content {
  lexicon: LexiconEntry[];
  stations: StationFile[];
}

function readStationFile(fileName: string): StationFile {
  const projectPath = `${STATION_DIRECTORY}/${fileName}`;
  const station = readJsonFile(projectPath, stationFileSchema);
  if (fileName !== `${station.id}.json`) {
    throw new Error(`${projectPath} has id "${station.id}", which differs from its file name`);
  }
  return station;
}

/** Reads the lexicon and the stations, sorted by `order`. Throws if a file violates its schema. */
export function readContent(): Content {
  const stations = listFiles(STATION_DIRECTORY, '.json').map(readStationFile);
  return {
    lexicon: readJsonFile(LEXICON_PATH, lexiconSchema),
    stations: stations.sort((first, second) => first.order - second.order),
  };
}

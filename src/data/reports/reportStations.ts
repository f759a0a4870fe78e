import { sumScores } from '@/domain/progress/accuracy';
import type { StationResult } from '@/domain/progress/stationResults';
import type { ChildReport } from '@/domain/reports/childReport';
import { markup, type Markup } from '@/domain/reports/markup';
import { EXERCISE_TYPES } from '@/domain/schemas/exercise';
import { MAX_STAR_COUNT } from '@/domain/schemas/stationProgress';

import { formatShortDate } from '../strings/dateStrings';
import { formatAccuracy, INSIGHT_STRINGS } from '../strings/insightStrings';
import { EXERCISE_SHORT_NAMES } from '../strings/overviewStrings';
import { formatOmittedStations, REPORT_STRINGS } from '../strings/reportStrings';

/** The number of table rows that fit below the skills and the sounds. */
const MAX_ROW_COUNT = 15;
const COMPACT_COLUMN_COUNT = 3;

function renderStars(starCount: number): Markup {
  const earnedStars = '★'.repeat(starCount);
  const otherStars = '☆'.repeat(MAX_STAR_COUNT - starCount);
  return markup`<td class="stars"><span class="earned">${earnedStars}</span>${otherStars}</td>`;
}

function renderDetailedRow(result: StationResult, now: Date): Markup {
  const cells = EXERCISE_TYPES.map((exerciseType) => {
    const exercise = result.exercises.find((entry) => entry.exerciseType === exerciseType);
    return markup`<td class="center">${exercise ? formatAccuracy(exercise.score) : '–'}</td>`;
  });
  return markup`<tr><td><bdi>${result.station.title}</bdi></td>${renderStars(result.stars)}${cells}
    <td class="center muted">${formatShortDate(result.lastPlayedTime, now)}</td></tr>`;
}

/** One row per station, with the accuracy of each exercise. */
function renderDetailedTable(results: StationResult[], now: Date): Markup {
  const exerciseHeaders = EXERCISE_TYPES.map(
    (exerciseType) => markup`<th class="center">${EXERCISE_SHORT_NAMES[exerciseType]}</th>`,
  );
  return markup`<table class="stations">
    <tr><th style="width:27%">${REPORT_STRINGS.station}</th><th>${REPORT_STRINGS.stars}</th>
      ${exerciseHeaders}<th class="center" style="width:10%">${REPORT_STRINGS.date}</th></tr>
    ${results.map((result) => renderDetailedRow(result, now))}
  </table>`;
}

function renderCompactRow({ station, stars, exercises }: StationResult): Markup {
  const score = sumScores(exercises.map((exercise) => exercise.score));
  return markup`<tr><td><bdi>${station.title}</bdi></td>${renderStars(stars)}
    <td class="center">${formatAccuracy(score)}</td></tr>`;
}

/** Several tables side by side, with the overall accuracy of each station. */
function renderCompactTables(results: StationResult[]): Markup {
  const shownResults = results.slice(0, MAX_ROW_COUNT * COMPACT_COLUMN_COUNT);
  const omittedCount = results.length - shownResults.length;
  const rowCount = Math.ceil(shownResults.length / COMPACT_COLUMN_COUNT);
  const tables = Array.from({ length: COMPACT_COLUMN_COUNT }, (_, columnIndex) => {
    const rows = shownResults.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount);
    return markup`<table>
      <tr><th style="width:60%">${REPORT_STRINGS.station}</th><th>${REPORT_STRINGS.stars}</th>
        <th class="center">${REPORT_STRINGS.accuracy}</th></tr>
      ${rows.map(renderCompactRow)}
    </table>`;
  });
  return markup`<div class="columns">${tables}</div>
    ${omittedCount > 0 ? markup`<p class="note">${formatOmittedStations(omittedCount)}</p>` : null}`;
}

export function renderStations({ stations, createdAt }: ChildReport): Markup | null {
  if (stations.length === 0) return null;
  const isDetailed = stations.length <= MAX_ROW_COUNT;
  return markup`<h2>${INSIGHT_STRINGS.stations}</h2>
    ${isDetailed ? renderDetailedTable(stations, createdAt) : renderCompactTables(stations)}
    <p class="note">${REPORT_STRINGS.stationNote}</p>`;
}

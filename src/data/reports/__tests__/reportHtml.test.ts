import { applyRecordChange, EMPTY_CHILD_RECORD } from '@/domain/progress/childRecord';
import { createChildReport } from '@/domain/reports/childReport';
import type { Station } from '@/domain/schemas/station';
import { buildAttempts } from '@test/builders/attempts';
import { buildProfile } from '@test/builders/profiles';

import { renderReportHtml } from '../reportHtml';

const NOW = new Date('2026-09-03T08:00:00Z');

function createTitles(stationCount: number): string[] {
  return Array.from({ length: stationCount }, (_, index) => `נושא ${index}`);
}

/** Renders the report of a child with five first-try rounds at each station of `titles`. */
function renderReport(titles: string[], name = 'נועה'): string {
  const stations = titles.map((title, order): Station => ({
    id: `station-${order}`,
    title,
    iconId: 'lion',
    builtIn: false,
    order,
    hasDeletion: false,
    createdAt: NOW.toISOString(),
  }));
  const record = stations
    .flatMap(({ id }) => buildAttempts(5, { stationId: id }))
    .reduce((result, attempt) => applyRecordChange(result, { attempt }), EMPTY_CHILD_RECORD);
  return renderReportHtml(createChildReport(buildProfile({ name }), record, stations, NOW));
}

describe('renderReportHtml', () => {
  test('keeps markup in a name or a station title as text', () => {
    const html = renderReport(['<i>'], '<u>');
    expect(html).toContain('&#60;u&#62;');
    expect(html).toContain('&#60;i&#62;');
    expect(html).not.toMatch(/<[iu]>/);
  });

  test('rates no skill from fewer than 10 rounds', () => {
    const html = renderReport(createTitles(1));
    expect(html).toContain('מעט נתונים');
    expect(html).not.toContain('שליטה טובה');
  });

  test('lists all of 44 stations', () => {
    expect(renderReport(createTitles(44)).match(/נושא \d+/g)).toHaveLength(44);
  });

  test('counts the stations that do not fit the page', () => {
    expect(renderReport(createTitles(50))).toContain('עוד 5 תחנות');
  });

  test('says that it is not a diagnosis', () => {
    expect(renderReport([])).toContain('אינו אבחון');
  });
});

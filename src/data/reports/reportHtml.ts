import { formatSound } from '@/domain/phonology/letters';
import { isConclusive } from '@/domain/progress/accuracy';
import type { SoundInsight } from '@/domain/progress/soundInsights';
import { formatPolyline, getChartPoints } from '@/domain/reports/chartGeometry';
import type { ChildReport, SkillReport } from '@/domain/reports/childReport';
import { markup, type Markup } from '@/domain/reports/markup';
import { COLORS } from '@/theme/colors';

import { renderStations } from './reportStations';
import { REPORT_STYLES } from './reportStyles';
import { COMMON_STRINGS, EXERCISE_NAMES, GROUP_NAMES } from '../strings/commonStrings';
import { formatFullDate } from '../strings/dateStrings';
import {
  describeSuggestion,
  describeTrend,
  DIRECTION_NAMES,
  formatAccuracy,
  formatConfusions,
  formatMisses,
  formatScore,
  formatSkillLevel,
  INSIGHT_STRINGS,
  RATING_NAMES,
} from '../strings/insightStrings';
import { formatOmittedSounds, REPORT_STRINGS } from '../strings/reportStrings';

const MAX_SOUND_ROW_COUNT = 3;

function renderHeader({ profile, createdAt, lastPlayedTime }: ChildReport): Markup {
  const lastPlayed =
    lastPlayedTime === null ? INSIGHT_STRINGS.noPractice : formatFullDate(lastPlayedTime);
  return markup`<header>
    <div>
      <p class="line brand">${COMMON_STRINGS.appName} · ${REPORT_STRINGS.title}</p>
      <h1><bdi>${profile.name}</bdi></h1>
    </div>
    <div class="facts muted">
      <p>${REPORT_STRINGS.group}: ${GROUP_NAMES[profile.group]}</p>
      <p>${REPORT_STRINGS.lastPlayed}: ${lastPlayed}</p>
      <p>${REPORT_STRINGS.createdAt} ${formatFullDate(createdAt)}</p>
    </div>
  </header>`;
}

function renderChart({ trend }: SkillReport, weekCount: number): Markup {
  const points = getChartPoints({ x: 6, y: 5, width: 148, height: 22, weekCount }, trend.weeks);
  const circles = points.map(
    (point) =>
      markup`<circle cx="${point.x}" cy="${point.y}" r="2.2" fill="${point.isConclusive ? COLORS.primary : COLORS.white}"/>`,
  );
  return markup`<svg viewBox="0 0 160 32" role="img" aria-label="${describeTrend(trend)}">
    <rect y="1" width="160" height="30" rx="4" fill="${COLORS.background}"/>
    <g stroke="${COLORS.primary}" stroke-width="1.3" stroke-linejoin="round">
      <polyline points="${formatPolyline(points)}" fill="none"/>${circles}
    </g>
  </svg>`;
}

function renderSkillRow(skill: SkillReport, weekCount: number): Markup {
  const { exerciseType, recentScore, rating, trend } = skill;
  return markup`<tr>
    <td><b>${EXERCISE_NAMES[exerciseType]}</b></td>
    <td><b>${isConclusive(recentScore) ? formatAccuracy(recentScore) : '–'}</b></td>
    <td>${rating === 'unplayed' ? '–' : formatScore(recentScore)}</td>
    <td><span class="pill ${rating}">${RATING_NAMES[rating]}</span></td>
    <td>${formatSkillLevel(skill)}</td>
    <td>${trend.weeks.length > 0 ? renderChart(skill, weekCount) : null}</td>
    <td class="note">${trend.direction && DIRECTION_NAMES[trend.direction]}</td>
  </tr>`;
}

function renderSkills({ skills, chartWeekCount }: ChildReport): Markup {
  return markup`<h2>${INSIGHT_STRINGS.skills}</h2>
    <table class="skills">
      <tr>
        <th style="width:15.5%">${REPORT_STRINGS.skill}</th>
        <th style="width:7.5%">${REPORT_STRINGS.accuracy}</th>
        <th style="width:13%">${REPORT_STRINGS.firstTries}</th>
        <th style="width:14.5%">${REPORT_STRINGS.rating}</th>
        <th style="width:14%">${REPORT_STRINGS.level}</th>
        <th style="width:23%">${REPORT_STRINGS.trend}</th>
        <th></th>
      </tr>
      ${skills.map((skill) => renderSkillRow(skill, chartWeekCount))}
    </table>
    <p class="note">${INSIGHT_STRINGS.accuracyNote} ${INSIGHT_STRINGS.hollowPointNote}</p>`;
}

function renderSoundRow(sound: SoundInsight): Markup {
  return markup`<tr>
    <td class="letter" style="width:6%">${formatSound(sound.consonant)}</td>
    <td style="width:30%">${formatMisses(sound)}</td>
    <td>${formatConfusions(sound)}</td>
  </tr>`;
}

function renderSounds({ weakSounds }: ChildReport): Markup {
  const heading = markup`<h2>${INSIGHT_STRINGS.sounds}</h2>`;
  if (weakSounds.length === 0) {
    return markup`${heading}<p>${INSIGHT_STRINGS.noWeakSounds}.</p>
      <p class="note">${INSIGHT_STRINGS.soundRule}</p>`;
  }
  const omittedLetters = weakSounds
    .slice(MAX_SOUND_ROW_COUNT)
    .map((sound) => formatSound(sound.consonant));
  return markup`${heading}
    <table class="sounds">${weakSounds.slice(0, MAX_SOUND_ROW_COUNT).map(renderSoundRow)}</table>
    ${omittedLetters.length > 0 ? markup`<p class="note line">${formatOmittedSounds(omittedLetters)}</p>` : null}`;
}

/** Returns a self-contained right-to-left document that prints on one A4 page. */
export function renderReportHtml(report: ChildReport): string {
  const { title, reason } = describeSuggestion(report.suggestion);
  return markup`<!DOCTYPE html>
<html lang="he" dir="rtl">
  <head>
    <meta charset="utf-8">
    <title>${REPORT_STRINGS.title}: ${report.profile.name}</title>
    <style>${REPORT_STYLES}</style>
  </head>
  <body>
    ${renderHeader(report)}
    <section class="suggestion"><h2>${title}</h2><p>${reason}</p></section>
    ${renderSkills(report)}
    ${renderSounds(report)}
    ${renderStations(report)}
    <footer class="note">${REPORT_STRINGS.disclaimer}</footer>
  </body>
</html>`.source;
}

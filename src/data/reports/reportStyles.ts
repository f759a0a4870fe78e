import { markup } from '@/domain/reports/markup';
import { COLORS, TONES } from '@/theme/colors';

/**
 * Sizes are in millimetres and the content is at most 260 mm tall, which fits an A4 page. No cell
 * wraps, so the height does not depend on which Hebrew font the device has.
 */
export const REPORT_STYLES = markup`
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 3.1mm/1.4 -apple-system, Rubik, 'Noto Sans Hebrew', Arial, sans-serif; color: ${COLORS.text}; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 6mm;
  padding-bottom: 2.5mm; border-bottom: 0.7mm solid ${COLORS.primary}; }
header > div { min-width: 0; }
h1 { font-size: 6.4mm; line-height: 1.3; }
h2 { font-size: 3.8mm; margin: 4mm 0 1mm; }
h1, td, th, .line { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
.brand { color: ${COLORS.primary}; font-weight: 700; }
.facts { flex: none; text-align: end; }
.muted, th { color: ${COLORS.secondaryText}; }
.note { color: ${COLORS.secondaryText}; font-size: 2.6mm; margin-top: 1mm; }
.suggestion { margin-top: 4mm; padding: 2.5mm 4mm; border-radius: 2.5mm; background: ${COLORS.primarySoft}; }
.suggestion h2 { margin: 0; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { font-size: 2.6mm; font-weight: 400; }
th, td { padding: 0 1mm; text-align: start; border-bottom: 0.2mm solid ${COLORS.divider}; }
.center { text-align: center; }
.skills td { height: 8.6mm; }
.skills svg { display: block; width: 40mm; height: 8mm; }
.sounds td { height: 6mm; }
.letter { font-size: 4.2mm; font-weight: 700; }
.stations td { height: 5.4mm; font-size: 2.9mm; }
.columns { display: flex; gap: 5mm; align-items: flex-start; }
.columns > table { flex: 1; }
.columns td { height: 5mm; font-size: 2.7mm; }
.pill { padding: 0.3mm 2mm; border-radius: 3mm; background: ${COLORS.background}; }
.pill.strong { background: ${COLORS.successSoft}; color: ${COLORS.success}; }
.pill.developing { background: ${COLORS.warningSoft}; color: ${COLORS.warning}; }
.pill.weak { background: ${COLORS.dangerSoft}; color: ${COLORS.danger}; font-weight: 700; }
.stars { color: ${TONES.gold.edge}; }
footer { margin-top: 4mm; }
`;

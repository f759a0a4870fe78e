import { markup } from '@/domain/reports/markup';
import { COLORS, TONES } from '@/theme/colors';

/**
 * The content is at most 250 mm tall, which leaves a reserve on A4 for the print scale of a web view.
 * No cell wraps, so the height hardly depends on which Hebrew font the device has.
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
.skills td { height: 8.2mm; }
.skills svg { display: block; width: 37mm; height: 7.4mm; }
.sounds td { height: 6mm; }
.letter { font-size: 4.2mm; font-weight: 700; }
.stations td { height: 4.9mm; font-size: 2.9mm; }
.columns { display: flex; gap: 5mm; align-items: flex-start; }
.columns > table { flex: 1; }
.columns td { height: 4.7mm; font-size: 2.7mm; }
.pill { padding: 0.3mm 2mm; border-radius: 3mm; background: ${COLORS.background}; }
.pill.strong { background: ${COLORS.successSoft}; color: ${COLORS.success}; }
.pill.developing { background: ${COLORS.warningSoft}; color: ${COLORS.warning}; }
.pill.weak { background: ${COLORS.dangerSoft}; color: ${COLORS.danger}; font-weight: 700; }
.stars { color: ${COLORS.fieldBorder}; }
.earned { color: ${TONES.orange.fill}; }
footer { margin-top: 4mm; }
`;

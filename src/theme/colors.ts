/** A fill and the darker bottom edge that goes with it. */
export interface Tone {
  fill: string;
  edge: string;
}

/** White numerals and icons on these fills reach the 3:1 contrast of large text. */
export const TONES = {
  red: { fill: '#F2543D', edge: '#CF3D2B' },
  orange: { fill: '#DE740B', edge: '#B25C06' },
  gold: { fill: '#FFC933', edge: '#E39A12' },
  green: { fill: '#2BA061', edge: '#1E7B49' },
  teal: { fill: '#1B9E96', edge: '#147973' },
  blue: { fill: '#3D8BF2', edge: '#2868BF' },
  purple: { fill: '#8C62E0', edge: '#6B45B8' },
  card: { fill: '#FFFDF7', edge: '#E3D5B8' },
} satisfies Record<string, Tone>;

export const COLORS = {
  text: '#27324D',
  secondaryText: '#5B667D',
  white: '#FFFFFF',
  background: '#F1F2F5',
  divider: '#E3E6EC',
  fieldBorder: '#8891A4',
  pressed: '#E9ECF2',
  primary: '#2868BF',
  primarySoft: '#E4EEFC',
  success: '#1E7B49',
  successSoft: '#E2F4E9',
  warning: '#8F5200',
  warningSoft: '#FFF3D6',
  danger: '#BF3222',
  dangerSoft: '#FDE9E6',
  scrim: 'rgba(39, 50, 77, 0.6)',
  shadow: 'rgba(39, 50, 77, 0.14)',
  veil: 'rgba(255, 255, 255, 0.86)',
  thinVeil: 'rgba(255, 255, 255, 0.42)',
  glow: '#FFEE99',
  inactive: '#C9D0DC',
  skyTop: '#8FD6FA',
  skyBottom: '#E3F6FD',
  meadow: '#8AD37C',
} as const;

/** Indexed by `ChildProfile.colorId`. */
export const PROFILE_COLORS = [
  { ...TONES.orange, soft: '#FFDDBD' },
  { ...TONES.blue, soft: '#CCE4FF' },
  { ...TONES.purple, soft: '#E4D6FF' },
  { ...TONES.green, soft: '#CBF0CF' },
  { ...TONES.red, soft: '#FFD3CC' },
  { ...TONES.gold, soft: '#FFF0AD' },
  { fill: '#E255A1', edge: '#B83A7F', soft: '#FFD6EC' },
] as const;

export function getProfileColor(colorId: number): Tone & { soft: string } {
  return PROFILE_COLORS[colorId] ?? PROFILE_COLORS[0];
}

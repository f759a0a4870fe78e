import type { ProfileTile } from '@/domain/profileTiles';
import type { ExerciseType, Level } from '@/domain/schemas/exercise';
import { childProfileSchema, MAX_NAME_LENGTH, type ChildProfile } from '@/domain/schemas/profile';

import { EXERCISE_NAMES, formatCount, formatLevel, GROUP_NAMES } from './commonStrings';
import { getAvatar } from '../avatars';

export const PROFILE_STRINGS = {
  listTitle: 'ילדים',
  emptyMessage: 'הוסיפו ילד או ילדה כדי להתחיל לשחק. לכל אחד יהיו כוכבים והתקדמות משלו.',
  active: 'משחק/ת עכשיו',
  play: 'למשחק',
  editTitle: 'עריכת פרטים',
  name: 'שם',
  namePlaceholder: 'שם פרטי או כינוי',
  duplicateName: 'כבר יש ילד/ה בשם הזה. כדאי להוסיף אות משם המשפחה.',
  group: 'קבוצה',
  groupHint: 'הקבוצה קובעת באיזו רמה מתחילים.',
  tile: 'דמות וצבע',
  tileHint: 'כך הילדים מזהים את עצמם בלי לקרוא.',
  avatar: 'דמות',
  color: 'צבע',
  chooseUnusedTile: 'בחירת צירוף פנוי',
  levels: 'רמות הקושי',
  levelsHint:
    'רמה אוטומטית עולה אחרי הצלחות ויורדת כשקשה. רמה 1 מתאימה לגן, 2 לכיתה א׳ ו־3 לגדולים.',
  levelsFailed: 'לא הצלחנו לטעון את הרמות.',
  automatic: 'אוטומטית',
  delete: 'מחיקת הילד/ה',
  restore: 'יש לכם גיבוי? שחזור מקובץ',
} as const;

/** Indexed by `ChildProfile.colorId`. */
export const PROFILE_COLOR_NAMES = ['כתום', 'כחול', 'סגול', 'ירוק', 'אדום', 'צהוב', 'ורוד'];

/** Returns null when the cleaned `name` is valid. */
export function formatNameError(name: string): string | null {
  if (childProfileSchema.shape.name.safeParse(name).success) return null;
  return name === '' ? 'כתבו שם או כינוי.' : `השם ארוך מדי. אפשר עד ${MAX_NAME_LENGTH} תווים.`;
}

function formatTile({ avatarId, colorId }: ProfileTile): string {
  return `${getAvatar(avatarId).label} בצבע ${PROFILE_COLOR_NAMES[colorId]}`;
}

export function formatTileConflict(owner: ChildProfile): string {
  return `ל${owner.name} כבר יש ${formatTile(owner)}.`;
}

export function formatTileConflictError(owner: ChildProfile): string {
  return `כדי לשמור, בחרו דמות או צבע שונים משל ${owner.name}.`;
}

export function formatFixedLevelCount(fixedLevelCount: number): string {
  if (fixedLevelCount === 0) return 'אוטומטיות בכל התרגילים';
  return `${formatCount(fixedLevelCount, 'תרגיל אחד', 'תרגילים')} ברמה קבועה`;
}

export function formatCurrentLevel(level: Level): string {
  return `עכשיו: ${formatLevel(level)}`;
}

/** `level` is undefined for the automatic option. */
export function formatLevelOption(exerciseType: ExerciseType, level: Level | undefined): string {
  const option = level ? `${formatLevel(level)} קבועה` : 'רמה אוטומטית';
  return `${EXERCISE_NAMES[exerciseType]}: ${option}`;
}

export function formatEditLabel({ name, group }: ChildProfile, isActive: boolean): string {
  const label = `עריכת ${name}, ${GROUP_NAMES[group]}`;
  return isActive ? `${label}, ${PROFILE_STRINGS.active}` : label;
}

export function formatPlayLabel(name: string): string {
  return `${PROFILE_STRINGS.play} של ${name}`;
}

export function formatDeleteTitle(name: string): string {
  return `למחוק את ${name}?`;
}

export function formatDeleteMessage(name: string): string {
  return `הכוכבים, ההתקדמות וכל הסבבים של ${name} יימחקו מהמכשיר. אי אפשר לבטל את המחיקה.`;
}

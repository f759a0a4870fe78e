import { formatCount } from './commonStrings';
import { APP_VERSION } from '../appVersion';

export const ABOUT_STRINGS = {
  title: 'אודות',
  version: `גרסת בטא ${APP_VERSION}`,
  summary:
    'משחק לתרגול מודעות פונולוגית בעברית, לגילאי 5 עד 8: חרוזים, צליל פותח וסוגר, פירוק מילים והרכבתן, כהכנה לקריאה ולכתיבה.',
  guideSection: 'איך משתמשים',
  privacySection: 'פרטיות',
  limitsSection: 'חשוב לדעת',
  licenses: 'רישיונות ותודות',
  licensesDescription: 'הציורים, הגופנים, הקול וספריות הקוד',
  contentLicenses: 'ציורים, גופנים וצלילים',
  libraryLicenses: 'ספריות קוד',
} as const;

export const GUIDE_TOPICS = {
  addChildren: {
    title: 'מוסיפים ילדים',
    description: 'לכל ילד וילדה יש דמות וצבע, כך שאפשר להיכנס למשחק גם בלי לקרוא.',
  },
  play: {
    title: 'נותנים לשחק',
    description: 'בוחרים תחנה, והקטר מסביר כל תרגיל בקול. כדאי לשחק במקום שקט או עם אוזניות.',
  },
  review: {
    title: 'בודקים מה לחזק',
    description: 'מסך ההתקדמות מראה אילו תרגילים וצלילים קשים, ומציע תרגול ממוקד.',
  },
  customize: {
    title: 'מוסיפים מילים משלכם',
    description: 'ב„התחנות שלי” בונים תחנה מתמונות ומהקלטות שלכם. ארבע מילים מספיקות.',
  },
} as const;

export const PRIVACY_TOPICS = {
  localData: {
    title: 'הכול נשאר במכשיר',
    description:
      'אין חשבון, פרסומות או מעקב, והאפליקציה לא מתחברת לאינטרנט. שמות, תוצאות, תמונות והקלטות יוצאים מהמכשיר רק בקובץ שאתם בוחרים לשתף.',
  },
  permissions: {
    title: 'מצלמה ומיקרופון',
    description: 'משמשים רק לצילום ולהקלטה של מילים בתחנות שלכם. המשחק לא מקליט את הילדים.',
  },
  backup: {
    title: 'אין גיבוי אוטומטי',
    description:
      'הנתונים לא נכללים בגיבוי של Google או של iCloud, והסרת האפליקציה מוחקת אותם. כדאי לשמור מדי פעם קובץ גיבוי.',
  },
} as const;

export const LIMIT_TOPICS = {
  voice: {
    title: 'הקול ממוחשב',
    description: 'הדיבור בתחנות המובנות נוצר במחשב, ויש מילים שנשמעות פחות טבעי.',
  },
  validation: {
    title: 'תרגול, לא אבחון',
    description:
      'המשחק לא עבר תיקוף קליני או אישור של משרד החינוך, ואינו מחליף הערכה או טיפול מקצועיים.',
  },
} as const;

export const CONTENT_CREDITS = {
  notoEmoji: 'הדמויות וחלק מהציורים, מאת Google',
  fredoka: 'הגופן של מסכי הילדים',
  rubik: 'הגופן של מסכי המבוגרים',
  notoSansHebrew: 'הגופן של המילים המנוקדות',
  ionicons: 'הסמלים, מאת Ionic',
  mbrola: 'הקול העברי, מאת Esther Raizen',
  museScore: 'כלי הנגינה של המוזיקה והאפקטים',
} as const;

export function formatPackageCount(otherPackageCount: number): string {
  return `ועוד ${formatCount(otherPackageCount, 'חבילה אחת', 'חבילות')} באותו רישיון`;
}

import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';

export const FONT_ASSETS = {
  Fredoka_600SemiBold,
  NotoSansHebrew_600SemiBold,
  Rubik_400Regular,
  Rubik_500Medium,
};

export const FONTS = {
  child: 'Fredoka_600SemiBold',
  pointed: 'NotoSansHebrew_600SemiBold',
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Native text clips glyphs outside the line box, so vowel points need this line height. */
export const POINTED_LINE_HEIGHT_RATIO = 1.6;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  pointed: { fontFamily: FONTS.pointed, fontSize: 20, lineHeight: 20 * POINTED_LINE_HEIGHT_RATIO },
} as const;

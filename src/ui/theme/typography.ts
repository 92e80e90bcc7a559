import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const FONT_ASSETS = {
  'Atkinson-400': AtkinsonHyperlegibleNext_400Regular,
  'Atkinson-500': AtkinsonHyperlegibleNext_500Medium,
  'Atkinson-600': AtkinsonHyperlegibleNext_600SemiBold,
  'Atkinson-700': AtkinsonHyperlegibleNext_700Bold,
  'Atkinson-800': AtkinsonHyperlegibleNext_800ExtraBold,
  'Manrope-600': Manrope_600SemiBold,
  'Manrope-800': Manrope_800ExtraBold,
};

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontFamily: keyof typeof FONT_ASSETS,
) {
  return { fontSize, lineHeight, fontFamily };
}

export const TYPOGRAPHY = {
  display: createTextStyle(32, 38, 'Atkinson-800'),
  title: createTextStyle(26, 31, 'Atkinson-800'),
  heading: createTextStyle(19, 25, 'Atkinson-700'),
  label: createTextStyle(17, 22, 'Atkinson-600'),
  body: createTextStyle(17, 24, 'Atkinson-400'),
  detail: createTextStyle(15, 20, 'Atkinson-500'),
  detailStrong: createTextStyle(15, 20, 'Atkinson-700'),
  caption: createTextStyle(13, 17, 'Atkinson-500'),
  captionStrong: createTextStyle(13, 17, 'Atkinson-700'),
  tab: createTextStyle(12, 16, 'Atkinson-600'),
  // Amounts that stand alone use Manrope, because Atkinson's slashed zero reads as 8 in a price.
  amountDisplay: createTextStyle(42, 52, 'Manrope-800'),
  amountLarge: createTextStyle(21, 28, 'Manrope-800'),
  amount: createTextStyle(17, 23, 'Manrope-800'),
  amountLight: createTextStyle(16, 22, 'Manrope-600'),
};

export type TypographyVariant = keyof typeof TYPOGRAPHY;

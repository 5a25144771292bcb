/** The design tokens of LOOK.md. No other file names a colour or a text size. */
import { once } from '@asthma-diary/core/wording/once';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  sunken: '#E8EEF2',
  text: '#14232E',
  muted: '#4A5D6B',
  border: '#6F818E',
  divider: '#D5DEE4',
  accent: '#0B5FA5',
  onAccent: '#FFFFFF',
  accentTint: '#E1EEF9',
  greenText: '#08614B',
  greenMark: '#0A8468',
  greenBand: '#DDF3EC',
  yellowText: '#6B4A00',
  /** Too pale to stand alone on a light ground: always outlined in `yellowText`. */
  yellowMark: '#F5B800',
  yellowBand: '#FFF3C9',
  redText: '#A3161B',
  redMark: '#A3161B',
  redBand: '#FBDDDA',
  onRed: '#FFFFFF',
  scrim: '#14232E80',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0D151B',
  surface: '#17222B',
  sunken: '#22303B',
  text: '#EAF0F4',
  muted: '#A5B5C1',
  border: '#7A8D9B',
  divider: '#2E3D49',
  accent: '#7DBDF5',
  onAccent: '#06223A',
  accentTint: '#15324B',
  greenText: '#6FDDC0',
  greenMark: '#4CCFC0',
  greenBand: '#11352F',
  yellowText: '#FFD866',
  yellowMark: '#FFD54A',
  yellowBand: '#3A3010',
  redText: '#FFA39B',
  redMark: '#F2584F',
  redBand: '#451C1C',
  onRed: '#1C0505',
  scrim: '#000000A0',
};

export const palettes = { light, dark };

/** Sizes that are large already grow less, as the systems' own do. */
export const typeStyles = {
  hero: { size: 48, line: 52, weight: '700', maxScale: 1.3 },
  title: { size: 28, line: 34, weight: '700', maxScale: 1.4 },
  section: { size: 20, line: 26, weight: '600', maxScale: 1.7 },
  body: { size: 17, line: 24, weight: '400', maxScale: 2 },
  secondary: { size: 15, line: 20, weight: '400', maxScale: 2 },
  caption: { size: 13, line: 18, weight: '400', maxScale: 2 },
} as const;

/** For the few web elements that React Native does not style. */
export const SYSTEM_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export type TypeStyle = keyof typeof typeStyles;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { control: 12, card: 16, pill: 999 };
export const MIN_TARGET = 48;
export const COLUMN_WIDTH = 560;

export interface Theme {
  scheme: keyof typeof palettes;
  colors: Colors;
  /** The system's text size, 1 to 2. Layouts use it to decide when to wrap. */
  textScale: number;
}

export const ThemeContext = createContext<Theme>({ scheme: 'light', colors: light, textScale: 1 });

export const useTheme = (): Theme => useContext(ThemeContext);

/** From here on, layouts stack, and leave out icons that would take the words' room. */
export const useLargeText = (): boolean => useTheme().textScale > 1.25;

/** Styles that need colours: `const useStyles = themedStyles((colors) => ({ … }))`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
) {
  const sheetFor = once((scheme: Theme['scheme']) => StyleSheet.create(make(palettes[scheme])));
  return (): Styles => sheetFor(useTheme().scheme);
}

export function fontOf(style: TypeStyle, textScale: number) {
  const { size, line, weight, maxScale } = typeStyles[style];
  const scale = Math.min(textScale, maxScale);
  return { fontSize: size * scale, lineHeight: line * scale, fontWeight: weight };
}

import { Platform } from 'react-native';

export const space = { xs: 5, sm: 10, md: 15, lg: 20, xl: 30, xxl: 40 } as const;

export const radius = { small: 8, field: 10, card: 15, tile: 20, pill: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  /** Fields and main buttons. */
  control: 50,
  tabBar: 70,
  /** The centred column on a wide screen: one for reading, one for grids. */
  column: 680,
  wideColumn: 1100,
} as const;

export const avatarSize = { chat: 30, post: 40, row: 50, rail: 60, profile: 100 } as const;

// A browser draws text at once in the system's face, and swaps when Inter arrives.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const fonts = {
  regular: `Inter_400Regular${FALLBACK}`,
  semibold: `Inter_600SemiBold${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 32, letterSpacing: -0.4 },
  name: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} as const;
export type TextVariant = keyof typeof typography;

export const colors = {
  background: '#FCFAF7',
  surface: '#F2F0E8',
  surfaceInverse: '#2C2C2C',
  /** Fill of controls that float over a photo. */
  surfaceTranslucent: 'rgba(252, 250, 247, 0.94)',
  accent: '#F4C753',
  accentSubtle: '#FFE9B1',
  border: '#E6E2D8',
  borderStrong: '#C9C2B0',
  text: '#1E1E1E',
  textSecondary: '#625845',
  textMuted: '#746B5A',
  textInverse: '#F5F5F5',
  danger: '#C62A12',
  dangerSubtle: '#FCECE8',
  success: '#2F6B45',
  successSubtle: '#E3F0E6',
  backdrop: 'rgba(30, 30, 30, 0.45)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 } as const;

export const radii = { chip: 10, card: 12, pill: 20, sheet: 20, circle: 999 } as const;

export const sizes = { icon: 24, touchTarget: 44, control: 52, header: 56 } as const;

/** Width divided by height of outfits, avatars and try-on results. */
export const PORTRAIT_ASPECT_RATIO = 3 / 4;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const durationsMs = { fast: 150, normal: 250, slow: 700 } as const;

/** Values of the `boxShadow` style. */
export const shadows = { floating: '0 4px 16px rgba(30, 30, 30, 0.18)' } as const;

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** Upper bound of the system's text scaling. */
export const MAX_FONT_SCALE = 1.6;

/** Large type grows less, as in the system's own text styles, and still stays larger than body text. */
export const maxFontScales: Record<keyof typeof typography, number> = {
  display: 1.15,
  title: 1.25,
  heading: 1.35,
  subheading: MAX_FONT_SCALE,
  body: MAX_FONT_SCALE,
  secondary: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
};

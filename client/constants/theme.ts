export const palette = {
  background: '#0C0A09',
  inset: '#141211',
  card: '#1C1917',
  border: '#292524',
  borderStrong: '#44403C',
  text: '#FAFAF9',
  textSecondary: '#A8A29E',
  textMuted: '#948D88',
  /** Text and icons on a filled accent. */
  onAccent: '#0C0A09',
  action: '#FB923C',
  success: '#22C55E',
  coach: '#A78BFA',
  stardust: '#FCD34D',
  error: '#F87171',
  scrim: '#000000B3',
} as const;

export const stageColors = {
  awakeMin: '#FDBA74',
  lightMin: '#A78BFA',
  deepMin: '#7C5CE6',
  remMin: '#DDD6FE',
} as const;

export const arcColors = {
  hygiene: palette.action,
  physical: palette.success,
  mental: palette.coach,
} as const;

export const duskColors = {
  zenith: '#0C0A09',
  twilight: '#2A1524',
  afterglow: '#8A3410',
  horizon: '#EA7A2B',
  farHill: '#5C2410',
  nearHill: '#2B140B',
  moon: '#FFEDD5',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 10, md: 14, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 56, tabBar: 72, maxContentWidth: 560 } as const;

export const motion = { entranceMs: 400, staggerMs: 50, pressMs: 100, fillMs: 900 } as const;

/** Each weight is its own family, because Android ignores `fontWeight` on a loaded font. */
export const fontFamilies = { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold' } as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 56, lineHeight: 68 },
  hero: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 50 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

/** `color` is `#RRGGBB` and `alpha` is from 0 to 1. */
export function withAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}

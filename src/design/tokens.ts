const light = {
  page: '#F6F9FA',
  card: '#FFFFFF',
  border: '#D9E2E7',
  /** The edge of a field or an unchecked box, which needs 3:1. */
  outline: '#7A8A94',
  scrim: 'rgba(8, 20, 28, 0.55)',
  bar: '#0B5C8A',
  onBar: '#FFFFFF',
  /** Text on a solid primary, accent, success or danger ground. */
  onSolid: '#FFFFFF',
  text: '#14222A',
  quiet: '#55636C',
  quietTint: '#EAF0F3',
  primary: '#0B5C8A',
  primaryTint: '#DCEFFA',
  accent: '#9A4A00',
  accentTint: '#FFF0DC',
  success: '#176B45',
  successTint: '#DFF4E8',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0D1519',
  card: '#162128',
  border: '#2C3B44',
  outline: '#71838E',
  scrim: 'rgba(0, 0, 0, 0.7)',
  bar: '#0F3850',
  onBar: '#FFFFFF',
  onSolid: '#0D1519',
  text: '#E4EDF2',
  quiet: '#A3B3BD',
  quietTint: '#212F38',
  primary: '#8CCDF5',
  primaryTint: '#123A52',
  accent: '#FFBE80',
  accentTint: '#45290B',
  success: '#83DBAC',
  successTint: '#123B28',
  danger: '#FFB4AB',
  dangerTint: '#501B17',
};

export const PALETTES = { light, dark };

/** The colours that carry a meaning. Each has a tint to sit on. */
export const TONES = ['quiet', 'primary', 'accent', 'success', 'danger'] as const;
export type Tone = (typeof TONES)[number];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { field: 12, card: 16, pill: 999 } as const;

export const size = {
  target: 48,
  /** For products, +/− and Delivered: hands are wet. */
  wetTarget: 64,
  form: 560,
  page: 1180,
} as const;

export const font = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold' } as const;

/** The width of one of Inter's tabular digits, as a share of the font size. */
export const DIGIT_WIDTH = 0.63;

export const typeScale = {
  figure: { fontFamily: font.semibold, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: font.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.semibold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: font.semibold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
} as const;

export type Look = keyof typeof typeScale;

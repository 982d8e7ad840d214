export type Tone = 'sky' | 'amber' | 'pink' | 'lilac' | 'error' | 'success' | 'warning' | 'neutral';

type Gradient = readonly [string, string, ...string[]];

const light = {
  page: '#F8F8F8',
  inset: '#F3F3F3',
  card: '#FEFEFE',
  divider: '#E8E8E8',
  text: '#1A1A1A',
  secondary: '#525252',
  hint: '#6B6B6B',
  primary: '#4C5FD0',
  onPrimary: '#FFFFFF',
  /** The primary colour where it carries no text: borders and rings. */
  accent: '#667EEA',
  /** The empty part of a bar, a ring or a segmented control. */
  track: '#E9E9EF',
  outline: '#8A8A8A',
  badge: '#DC2626',
  /** For what stands on a gradient, a badge or `stage`. */
  white: '#FFFFFF',
  /** Behind calls, videos and photos in full screen. */
  stage: '#000000',
  /** People who cannot read know the call buttons by colour, so these are the same in light and dark. */
  callAccept: '#15803D',
  callEnd: '#DC2626',
  callControl: '#4A4A4A',
  callPanel: 'rgba(30, 30, 30, 0.85)',
  pictureTile: '#FFFFFF',
  weekStrip: '#FAF5FF',
  weekStripBorder: '#E9D5FF',
  /** Keeps a white or dark weekday colour visible against its ground. */
  swatchRim: 'rgba(0, 0, 0, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName = keyof typeof light;

export type Colors = Record<ColorName, string> & {
  buttonGradient: Gradient;
  signInGradient: Gradient;
  /** Every ink is readable on its own tint, on the page and on a card. */
  tones: Record<Tone, { tint: string; ink: string }>;
};

export const lightColors: Colors = {
  ...light,
  buttonGradient: ['#4C5FD0', '#764BA2'],
  signInGradient: ['#667EEA', '#764BA2', '#F093FB'],
  tones: {
    sky: { tint: '#E0F2FE', ink: '#0369A1' },
    amber: { tint: '#FEF3C7', ink: '#92400E' },
    pink: { tint: '#FCE7F3', ink: '#BE185D' },
    lilac: { tint: '#F3E8FF', ink: '#6D28D9' },
    error: { tint: '#FEE2E2', ink: '#B91C1C' },
    success: { tint: '#D1FAE5', ink: '#047857' },
    warning: { tint: '#FEF3C7', ink: '#92400E' },
    neutral: { tint: '#ECECEC', ink: '#525252' },
  },
};

export const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  inset: '#1E1E1E',
  card: '#262626',
  divider: '#333333',
  text: '#F5F5F5',
  secondary: '#B3B3B3',
  hint: '#A3A3A3',
  primary: '#A78BFA',
  onPrimary: '#121212',
  accent: '#A78BFA',
  track: '#363636',
  outline: '#737373',
  weekStrip: '#1E1A26',
  weekStripBorder: '#3B2F55',
  swatchRim: 'rgba(255, 255, 255, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  signInGradient: ['#1A1A1A', '#2D2D2D', '#1A1A1A'],
  tones: {
    sky: { tint: '#0C4A6E', ink: '#7DD3FC' },
    amber: { tint: '#78350F', ink: '#FBBF24' },
    pink: { tint: '#831843', ink: '#F9A8D4' },
    lilac: { tint: '#4C1D95', ink: '#C4B5FD' },
    error: { tint: '#7F1D1D', ink: '#FCA5A5' },
    success: { tint: '#064E3B', ink: '#34D399' },
    warning: { tint: '#78350F', ink: '#FBBF24' },
    neutral: { tint: '#383838', ink: '#D4D4D4' },
  },
};

/** The colour of text or an icon: a token, or a tone for that tone's ink. */
export type Ink = ColorName | Tone;

const isTone = (name: string): name is Tone => name in lightColors.tones;
const isColorName = (name: string): name is ColorName => name in light;

/** Looks up an `Ink`. A colour that was already taken from the theme passes through. */
export function inkOf(colors: Colors, ink: string): string {
  if (isTone(ink)) return colors.tones[ink].ink;
  return isColorName(ink) ? colors[ink] : ink;
}

const day = {
  green: '#16A34A',
  purple: '#6B21A8',
  orange: '#F97316',
  blue: '#1D6FD8',
  yellow: '#FACC15',
  red: '#DC2626',
  white: '#FFFFFF',
  brown: '#8B5A2B',
  pink: '#F9A8D4',
};

/** Monday first. People know their days by these colours, so they are the same in light and dark. */
export const WEEKDAY_PALETTES = {
  danish: [day.green, day.purple, day.orange, day.blue, day.yellow, day.red, day.white],
  swedish: [day.green, day.blue, day.white, day.brown, day.yellow, day.pink, day.red],
} as const;

/** Under what floats above the page: the create button and toasts. */
export const FLOATING_SHADOW = '0 6px 16px rgba(30, 20, 70, 0.24)';

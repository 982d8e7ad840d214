export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { input: 12, button: 14, card: 16, sheet: 20, dialog: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** A family for each weight: with `fontWeight`, Android would fall back to the system's typeface. */
export const fonts = {
  regular: 'PretendardStd-Regular',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typeScale = {
  display: { size: 26, lineHeight: 32, weight: 'bold' },
  title: { size: 22, lineHeight: 28, weight: 'bold' },
  heading: { size: 19, lineHeight: 25, weight: 'bold' },
  subheading: { size: 17, lineHeight: 23, weight: 'bold' },
  body: { size: 16, lineHeight: 22, weight: 'regular' },
  small: { size: 14, lineHeight: 20, weight: 'regular' },
  caption: { size: 13, lineHeight: 18, weight: 'regular' },
} as const;

/** The `textScale` of each `textSize` preference. */
export const TEXT_SCALES = { normal: 1, large: 1.25, largest: 1.5 } as const;

const LARGEST_TEXT_SCALE = 2.5;

/** How far the system may enlarge text on top of the person's own size before words stop fitting a line. */
export function systemScaleLimit(textScale: number, largest = LARGEST_TEXT_SCALE): number {
  return Math.max(1, largest / textScale);
}

/** The scale at which text renders, given the user's `textScale` and the system's `fontScale`. */
export function getTotalTextScale(textScale: number, fontScale: number): number {
  return textScale * Math.min(fontScale, systemScaleLimit(textScale));
}

/** The rounded square behind icons, initials and portraits, with its content centred. */
export function roundedSquare(size: number) {
  return {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.3),
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}

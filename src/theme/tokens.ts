export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, button: 56, row: 72 } as const;

export const maxContentWidths = { form: 560, list: 720, grid: 1100 } as const;

const HEADING_FONT = 'Fredoka_600SemiBold';
const REGULAR_FONT = 'Inter_400Regular';
const STRONG_FONT = 'Inter_600SemiBold';

export const typography = {
  display: { fontFamily: HEADING_FONT, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: HEADING_FONT, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: REGULAR_FONT, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: STRONG_FONT, fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: REGULAR_FONT, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: STRONG_FONT, fontSize: 14, lineHeight: 19 },
  footnote: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: STRONG_FONT,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;

export const motion = {
  pressedScale: 0.96,
  spring: { damping: 15, stiffness: 200, mass: 1 },
} as const;

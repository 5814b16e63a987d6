import * as fc from 'fast-check';

import { type ColorName, darkColors, lightColors, memberColors } from '../../src/theme/colors';
import { getContrastingColor, getContrastRatio } from '../../src/theme/contrast';

const MIN_CONTRAST = 4.5;
const ACCENTS = ['primary', 'success', 'warning', 'danger'] as const;
const textPairs: ColorName[][] = [
  ...(['text', 'secondaryText', ...ACCENTS] as const).flatMap((text): ColorName[][] => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...ACCENTS.flatMap((accent): ColorName[][] => [
    [accent, `${accent}Tint`],
    ['onPrimary', accent],
  ]),
  ['secondaryText', 'border'],
  ['primary', 'warningTint'],
  ['inverseText', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

it('computes the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(textPairs)('has enough contrast for %s on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

describe('getContrastingColor', () => {
  it.each(memberColors)('is white on the member color $name', ({ value }) => {
    expect(getContrastingColor(value)).toBe('#FFFFFF');
  });

  it('has enough contrast on any imported color', () => {
    const colors = fc
      .noBias(fc.nat(0xffffff))
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(colors, (color) => {
        expect(getContrastRatio(getContrastingColor(color), color)).toBeGreaterThanOrEqual(
          MIN_CONTRAST,
        );
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});

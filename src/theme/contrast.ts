const BLACK = '#000000';
const WHITE = '#FFFFFF';
const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** An imported member may have any color, so its text color is computed. */
export function getContrastingColor(backgroundColor: string): string {
  // Black reaches the minimum on every color where white does not.
  return getContrastRatio(WHITE, backgroundColor) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Returns `color` at 16% opacity. */
export function getTint(color: string): string {
  return `${color}29`;
}

import { BLACK, WHITE } from './colors';

type Rgb = [red: number, green: number, blue: number];

// The colour distance below which two kits are hard to tell apart, on a scale of 0 to 765.
const SIMILAR_COLOR_DISTANCE = 170;

function parseHexColor(color: string): Rgb {
  const value = Number.parseInt(color.slice(1, 7), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

function formatChannel(channel: number): string {
  return Math.round(channel).toString(16).padStart(2, '0').toUpperCase();
}

function linearizeChannel(channel: number): number {
  const ratio = channel / 255;
  return ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  const [red, green, blue] = parseHexColor(color);
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns white where it reaches a contrast of 4.5 on `background`, and black otherwise. */
export function getReadableTextColor(background: string): string {
  return getContrastRatio(background, WHITE) >= 4.5 ? WHITE : BLACK;
}

/** Returns `color` with an `alpha` between 0 and 1. */
export function applyAlpha(color: string, alpha: number): string {
  return color.slice(0, 7) + formatChannel(alpha * 255);
}

/** Returns the opaque result of drawing `overlay` on `base` with an opacity of `ratio`. */
export function mixColors(base: string, overlay: string, ratio: number): string {
  const overlayChannels = parseHexColor(overlay);
  const channels = parseHexColor(base).map(
    (channel, index) => channel + ((overlayChannels[index] ?? channel) - channel) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Compares two colours by their Euclidean distance, with channels weighted for perception. */
export function areColorsSimilar(first: string, second: string): boolean {
  const [firstRed, firstGreen, firstBlue] = parseHexColor(first);
  const [secondRed, secondGreen, secondBlue] = parseHexColor(second);
  const distance = Math.sqrt(
    3 * (firstRed - secondRed) ** 2 + 4 * (firstGreen - secondGreen) ** 2 + 2 * (firstBlue - secondBlue) ** 2,
  );
  return distance < SIMILAR_COLOR_DISTANCE;
}

import { FONTS } from '../../../shared/theme';

export interface OverlayFont {
  fontFamily: typeof FONTS.numeric | typeof FONTS.regular | typeof FONTS.semiBold;
  fontSize: number;
}

// SVG text cannot be measured before it is drawn. These advances, in em, err on the wide side.
const CONDENSED_ADVANCE = 0.47;
const REGULAR_ADVANCE = 0.55;
const FALLBACK_FONT_ADVANCE = 0.7;
const FULL_WIDTH_ADVANCE = 1;
const LATIN_END = 0x250;
const FULL_WIDTH_START = 0x2e80;

function estimateAdvance(character: string, { fontFamily }: OverlayFont): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint >= LATIN_END) {
    return codePoint >= FULL_WIDTH_START ? FULL_WIDTH_ADVANCE : FALLBACK_FONT_ADVANCE;
  }
  const advance = fontFamily === FONTS.numeric ? CONDENSED_ADVANCE : REGULAR_ADVANCE;
  if (/[ Iijl'.·]/.test(character)) {
    return advance * 0.55;
  }
  return /[MWmw]/.test(character) ? advance * 1.5 : advance;
}

export function estimateTextWidth(text: string, font: OverlayFont): number {
  return Array.from(text).reduce((width, character) => width + estimateAdvance(character, font) * font.fontSize, 0);
}

export function truncateText(text: string, font: OverlayFont, maxWidth: number): string {
  if (estimateTextWidth(text, font) <= maxWidth) {
    return text;
  }
  const characters = Array.from(text);
  while (characters.length > 0 && estimateTextWidth(`${characters.join('')}…`, font) > maxWidth) {
    characters.pop();
  }
  return `${characters.join('').trimEnd()}…`;
}

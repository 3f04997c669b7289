import { FONTS } from '../theme';

export interface SvgFont {
  fontFamily: (typeof FONTS)[keyof typeof FONTS];
  fontSize: number;
}

// SVG text cannot be measured before it is drawn. These advances, in em, err on the wide side.
const CONDENSED_ADVANCE = 0.47;
const REGULAR_ADVANCE = 0.55;
const REGULAR_CAPITAL_ADVANCE = 0.7;
const FALLBACK_FONT_ADVANCE = 0.7;
const FULL_WIDTH_ADVANCE = 1;
const LATIN_END = 0x250;
const FULL_WIDTH_START = 0x2e80;
/** Text shrinks to this fraction of its size before a word is broken. */
const MIN_UNBROKEN_SCALE = 0.7;
export const LINE_HEIGHT_RATIO = 1.15;

export interface TextLayout {
  font: SvgFont;
  lines: string[];
}

function estimateAdvance(character: string, { fontFamily }: SvgFont): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint >= LATIN_END) {
    return codePoint >= FULL_WIDTH_START ? FULL_WIDTH_ADVANCE : FALLBACK_FONT_ADVANCE;
  }
  const isCondensed = fontFamily === FONTS.numeric;
  const advance = isCondensed ? CONDENSED_ADVANCE : REGULAR_ADVANCE;
  if (/[ Iijl'.·]/.test(character)) {
    return advance * 0.55;
  }
  if (/[MWmw]/.test(character)) {
    return advance * 1.5;
  }
  return !isCondensed && character !== character.toLowerCase() ? REGULAR_CAPITAL_ADVANCE : advance;
}

export function estimateTextWidth(text: string, font: SvgFont): number {
  return Array.from(text).reduce((width, character) => width + estimateAdvance(character, font) * font.fontSize, 0);
}

export function truncateText(text: string, font: SvgFont, maxWidth: number): string {
  if (estimateTextWidth(text, font) <= maxWidth) {
    return text;
  }
  const characters = Array.from(text);
  while (characters.length > 0 && estimateTextWidth(`${characters.join('')}…`, font) > maxWidth) {
    characters.pop();
  }
  return `${characters.join('').trimEnd()}…`;
}

/** Breaks between words, and inside a word that is wider than `maxWidth`. */
function wrapText(text: string, font: SvgFont, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const character of text) {
    line += character;
    if (character !== ' ' && line !== character && estimateTextWidth(line, font) > maxWidth) {
      const breakIndex = line.includes(' ') ? line.lastIndexOf(' ') + 1 : line.length - character.length;
      lines.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
    }
  }
  return [...lines, line];
}

/** Wraps the whole of `text` into `box`, at the largest size up to `maxFont.fontSize`. SVG text does not wrap. */
export function fitText(text: string, maxFont: SvgFont, box: { width: number; height: number }): TextLayout {
  for (let fontSize = maxFont.fontSize; ; fontSize -= 1) {
    const font = { ...maxFont, fontSize };
    const lines = wrapText(text, font, box.width);
    const hasBrokenWord = lines.join(' ') !== text;
    const isWrappingAccepted = !hasBrokenWord || fontSize <= maxFont.fontSize * MIN_UNBROKEN_SCALE;
    if (fontSize <= 1 || (isWrappingAccepted && lines.length * fontSize * LINE_HEIGHT_RATIO <= box.height)) {
      return { font, lines };
    }
  }
}

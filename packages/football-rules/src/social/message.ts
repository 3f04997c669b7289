import { countCharacters } from '../input';

export const MESSAGE_TEXT_LENGTH = { min: 1, max: 2000 } as const;
export const MESSAGES_PER_MINUTE = 30;

const CONTROL_CHARACTERS_EXCEPT_LINE_FEED = /[^\P{Cc}\n]/gu;
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Normalizes typed or pasted text to what PostgreSQL can store. Line breaks are kept. */
export function normalizeMultilineText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS_EXCEPT_LINE_FEED, ' ')
    .replace(SURROGATE_PAIR_OR_HALF, match => (match.length === 2 ? match : '\uFFFD'))
    .trim();
}

export function isValidMessageText(normalizedText: string): boolean {
  const characterCount = countCharacters(normalizedText);
  return characterCount >= MESSAGE_TEXT_LENGTH.min && characterCount <= MESSAGE_TEXT_LENGTH.max;
}

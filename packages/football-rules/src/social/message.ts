export const MESSAGE_TEXT_LENGTH = { min: 1, max: 2000 } as const;
export const MESSAGES_PER_MINUTE = 30;

const CONTROL_CHARACTERS_EXCEPT_LINE_FEED = /[^\P{Cc}\n]/gu;
// In Unicode mode a surrogate pair is one code point, so this matches only unpaired halves.
const LONE_SURROGATES = /\p{Cs}/gu;

/** Normalizes typed or pasted text to what PostgreSQL can store. Line breaks are kept. */
export function normalizeMultilineText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS_EXCEPT_LINE_FEED, ' ')
    .replace(LONE_SURROGATES, '\uFFFD')
    .trim();
}

/** Counts code points, as PostgreSQL's `char_length` does, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isValidMessageText(normalizedText: string): boolean {
  const characterCount = countCharacters(normalizedText);
  return characterCount >= MESSAGE_TEXT_LENGTH.min && characterCount <= MESSAGE_TEXT_LENGTH.max;
}

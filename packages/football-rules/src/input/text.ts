const CONTROL_CHARACTERS_AND_LONE_SURROGATES = /[\p{Cc}\p{Cs}]/gu;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Latin letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

/** Normalizes single-line input: composed characters, no control characters, single inner spaces. */
export function normalizeSingleLineText(text: string): string {
  return text.normalize('NFC').replace(CONTROL_CHARACTERS_AND_LONE_SURROGATES, ' ').replace(/\s+/g, ' ').trim();
}

/** Returns the form of `text` that searches compare: lower case, without accents or punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ßæœøđðłıþ]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/['’`]/g, '')
    .replace(/[\p{P}\p{Cc}\s]+/gu, ' ')
    .trim();
}

/** Counts code points, as PostgreSQL's `char_length` does, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

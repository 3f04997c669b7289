import { countCharacters } from '@rondo/football-rules/input';

export function truncateText(text: string, maxLength: number): string {
  return countCharacters(text) <= maxLength
    ? text
    : `${Array.from(text)
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

/** Breaks `text` between words into one or two lines of at most `maxLength` characters. SVG text does not wrap. */
export function wrapText(text: string, maxLength: number): string[] {
  const words = text.split(' ');
  let wordCount = words.length;
  while (wordCount > 1 && countCharacters(words.slice(0, wordCount).join(' ')) > maxLength) {
    wordCount -= 1;
  }
  return [words.slice(0, wordCount), words.slice(wordCount)]
    .filter(lineWords => lineWords.length > 0)
    .map(lineWords => truncateText(lineWords.join(' '), maxLength));
}

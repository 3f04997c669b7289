import { normalizeSingleLineText } from '../input';

const LIST_MARKER = /^\s*(?:[-*•]|\d{1,2}[.)])\s+/;

/** Reads one name per line from typed or pasted text, without list bullets, numbering or blank lines. */
export function parseEntrantNames(text: string): string[] {
  const lines = text.split(/[\r\n]+/).filter(line => line.trim() !== '');
  // A marker on only some lines belongs to the name, as in "1. FC Union".
  const isMarkedList = lines.length > 1 && lines.every(line => LIST_MARKER.test(line));
  return lines
    .map(line => normalizeSingleLineText(isMarkedList ? line.replace(LIST_MARKER, '') : line))
    .filter(name => name !== '');
}

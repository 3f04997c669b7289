import { i18n } from './i18n';

const WORD = /[\p{L}\p{N}]\S*/gu;

function takeCharacters(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}

/** The API gives the name of a deleted account as null. */
export function formatPlayerName(name: string | null | undefined): string {
  return name ?? i18n.t('deletedPlayer');
}

/** "Dami Okafor" gives "Okafor". A name that ends in a number or an initial, such as "Guest 2", stays whole. */
export function formatSurname(name: string): string {
  const lastWord = name.split(' ').at(-1) ?? name;
  return /^(\d+|.\.?)$/.test(lastWord) ? name : lastWord;
}

/** "Dami Okafor" gives "DO". */
export function formatInitials(name: string): string {
  const [firstWord = name, ...otherWords] = name.match(WORD) ?? [];
  return (takeCharacters(firstWord, 1) + takeCharacters(otherWords.at(-1) ?? '', 1)).toUpperCase();
}

/** "Hackney Wick" gives "HAC". */
export function abbreviateTeamName(name: string): string {
  return takeCharacters(name.replace(/[\s\p{P}]/gu, '').toUpperCase(), 3);
}

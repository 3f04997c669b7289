import { i18n } from './i18n';

const WORD = /[\p{L}\p{N}]\S*/gu;

function getFirstCharacter(text = ''): string {
  return Array.from(text)[0] ?? '';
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
  return (getFirstCharacter(firstWord) + getFirstCharacter(otherWords.at(-1))).toUpperCase();
}

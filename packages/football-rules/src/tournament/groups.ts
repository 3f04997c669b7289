const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const QUALIFIERS_PER_GROUP = 2;

/** A to Z, then AA, AB and so on. */
export function getGroupName(groupIndex: number): string {
  const prefix = ALPHABET.charAt(Math.floor(groupIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(groupIndex % ALPHABET.length);
}

export function listGroupNames(groupsCount: number): string[] {
  return Array.from({ length: groupsCount }, (_, groupIndex) => getGroupName(groupIndex));
}

/** Assigns seeds in serpentine order (A, B, B, A, A, …), which gives groups of similar strength. */
export function getSeedGroup(seedIndex: number, groupsCount: number): string {
  const offset = seedIndex % groupsCount;
  const isReversed = Math.floor(seedIndex / groupsCount) % 2 === 1;
  return getGroupName(isReversed ? groupsCount - 1 - offset : offset);
}

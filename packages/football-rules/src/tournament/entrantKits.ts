type Kit = [string, string];

const NAME_ONLY_KITS: [Kit, ...Kit[]] = [
  ['#E11D48', '#FFFFFF'],
  ['#2563EB', '#FACC15'],
  ['#16A34A', '#FFFFFF'],
  ['#F59E0B', '#111827'],
  ['#7C3AED', '#FFFFFF'],
  ['#0891B2', '#FFFFFF'],
  ['#EC4899', '#111827'],
  ['#EA580C', '#1E3A8A'],
  ['#881337', '#38BDF8'],
  ['#FACC15', '#14532D'],
  ['#111827', '#FFFFFF'],
  ['#84CC16', '#1E3A8A'],
  ['#1E3A8A', '#E11D48'],
  ['#38BDF8', '#111827'],
  ['#14532D', '#EA580C'],
  ['#FFFFFF', '#2563EB'],
];

/** Returns the kit for a name-only entrant: the first whose main colour the fewest of `usedKits` have. */
export function pickEntrantKit(usedKits: readonly string[][]): Kit {
  const countUses = ([colour]: Kit): number => usedKits.filter(kit => kit[0]?.toUpperCase() === colour).length;
  return NAME_ONLY_KITS.reduce((best, kit) => (countUses(kit) < countUses(best) ? kit : best));
}

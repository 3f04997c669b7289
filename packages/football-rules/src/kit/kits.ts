import { areColorsSimilar, getReadableTextColor } from './colorMath';
import { GENERATED_KITS, KIT_COLORS, type ColorPair } from './colors';

/** Anything that wears a kit: a team, or a name-only side without `colours`. */
export interface KitOwner {
  name: string;
  colours?: readonly string[] | null;
}

/** Selects the same element of `options` for the same `seed` on every device. */
export function selectBySeed<Option>(options: readonly [Option, ...Option[]], seed: string): Option {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1) {
    hash = (hash * 33 + seed.charCodeAt(index)) % 1_000_003;
  }
  return options[hash % options.length] ?? options[0];
}

/** Returns the kit that a name such as "Reds" or "Blue bibs" announces. */
function findNamedKit(name: string): ColorPair | undefined {
  const words = name.toLowerCase().split(' ');
  const [, color] = Object.entries(KIT_COLORS).find(([key]) => words.includes(key) || words.includes(`${key}s`)) ?? [];
  return color === undefined ? undefined : [color, getReadableTextColor(color)];
}

export function getKit({ name, colours }: KitOwner): ColorPair {
  const [first, second] = colours ?? [];
  return first && second ? [first, second] : (findNamedKit(name) ?? selectBySeed(GENERATED_KITS, name));
}

/** Returns one colour for each side. The away side changes colour when its first resembles the home side's. */
export function getSideColors(home: KitOwner, away: KitOwner): { home: string; away: string } {
  const [homeColor] = getKit(home);
  const awayColor = getKit(away).find(color => !areColorsSimilar(color, homeColor));
  return { home: homeColor, away: awayColor ?? getReadableTextColor(homeColor) };
}

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** The kit colours that a team can choose, by name. */
export const KIT_COLORS = {
  red: '#E11D48',
  maroon: '#881337',
  orange: '#EA580C',
  amber: '#F59E0B',
  yellow: '#FACC15',
  lime: '#84CC16',
  green: '#16A34A',
  forest: '#14532D',
  teal: '#0891B2',
  sky: '#38BDF8',
  blue: '#2563EB',
  navy: '#1E3A8A',
  purple: '#7C3AED',
  pink: '#EC4899',
  black: '#111827',
  white: WHITE,
} as const;

export type KitColorName = keyof typeof KIT_COLORS;

/** A first and a second colour. */
export type ColorPair = readonly [string, string];

/** Kits for sides that have no team. */
export const GENERATED_KITS: readonly [ColorPair, ...ColorPair[]] = [
  [KIT_COLORS.red, KIT_COLORS.white],
  [KIT_COLORS.blue, KIT_COLORS.yellow],
  [KIT_COLORS.amber, KIT_COLORS.black],
  [KIT_COLORS.purple, KIT_COLORS.white],
  [KIT_COLORS.teal, KIT_COLORS.white],
  [KIT_COLORS.green, KIT_COLORS.white],
  [KIT_COLORS.orange, KIT_COLORS.navy],
  [KIT_COLORS.pink, KIT_COLORS.black],
];

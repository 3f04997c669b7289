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

/** White initials have a contrast of at least 4.5 on both stops. */
export const AVATAR_GRADIENTS: readonly [ColorPair, ...ColorPair[]] = [
  ['#B8325A', '#7F1D1D'],
  ['#B45309', '#6B5A12'],
  ['#0F8272', '#155E63'],
  ['#7C3AED', '#581C87'],
  ['#2563EB', '#1E3A8A'],
  ['#857213', '#4D6212'],
  ['#0E7490', '#1E40AF'],
  ['#BE2D8B', '#6B21A8'],
];

/** Colours that are the same in the light and the dark theme. */
export const FIXED_COLORS = {
  pitch: {
    grass: '#047857',
    stripe: '#036B4E',
    line: '#FFFFFF59',
    emptySlot: '#FFFFFF24',
    goalkeeper: '#B45309',
  },
  card: { yellow: '#FACC15', red: '#EF4444' },
  form: { win: '#047857', draw: '#64748B', loss: '#DC2626' },
  medal: { gold: '#FBBF24', silver: '#CBD5E1', bronze: '#E8965F' },
  badgeGradients: {
    goal_hunter: ['#FB923C', '#DC2626'],
    clean_sheet_guardian: ['#38BDF8', '#1D4ED8'],
    streak_master: ['#C084FC', '#6D28D9'],
    elite_rating: ['#34D399', '#047857'],
    top_100: ['#FCD34D', '#D97706'],
    locked: ['#737C8B', '#3F4754'],
  },
} as const;

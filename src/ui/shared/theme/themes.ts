import { BLACK, WHITE } from '@rondo/football-rules/kit';
import { FIXED_COLORS } from './palette';
import { FONTS } from './typography';

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 6, control: 12, card: 16, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

const LIGHT_COLORS = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  raised: '#F3F4F6',
  border: '#E5E7EB',
  borderStrong: '#CBD2DC',
  text: '#111827',
  textSecondary: '#4B5563',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3F5EE',
  onPrimarySoft: '#046C4E',
  hero: '#BDEBD8',
  danger: '#DC2626',
  dangerSoft: '#FEECEC',
  onDangerSoft: '#B91C1C',
  warning: '#92400E',
  warningSoft: '#FEF3C7',
  golazo: '#B45309',
  gold: '#8F6A00',
  silver: '#5B6879',
  bronze: '#9A4A16',
  live: '#DC2626',
  ownMessage: '#047857',
  // Translucent, so that it shows on a gradient as well as on a card.
  skeleton: '#33466620',
  scrim: '#0F172A80',
  white: WHITE,
  black: BLACK,
  transparent: 'transparent',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  border: '#334155',
  borderStrong: '#526179',
  text: '#F8FAFC',
  textSecondary: '#A8B5C7',
  primary: '#10B981',
  onPrimary: '#022C22',
  primarySoft: '#123B39',
  onPrimarySoft: '#6EE7B7',
  hero: '#065F46',
  danger: '#F87171',
  dangerSoft: '#3B1F2B',
  onDangerSoft: '#FCA5A5',
  warning: '#FBBF24',
  warningSoft: '#332B22',
  golazo: '#FBBF24',
  gold: '#FBBF24',
  silver: '#CBD5E1',
  bronze: '#E8965F',
  skeleton: '#94A3B833',
  scrim: '#000000A6',
};

const SHARED_TOKENS = { ...FIXED_COLORS, spacing: SPACING, radius: RADIUS, fonts: FONTS };

export const lightTheme = { ...SHARED_TOKENS, isDark: false as boolean, colors: LIGHT_COLORS };

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type SpacingName = keyof typeof SPACING;

export const darkTheme: Theme = { ...SHARED_TOKENS, isDark: true, colors: DARK_COLORS };

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
  export interface DefaultTheme extends Theme {}
}

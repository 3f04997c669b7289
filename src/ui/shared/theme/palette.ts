import type { ColorPair } from '@rondo/football-rules/kit';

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

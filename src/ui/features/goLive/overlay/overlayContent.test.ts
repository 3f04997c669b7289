import { estimateTextWidth, truncateText } from '../../../shared/svgText';
import { FONTS } from '../../../shared/theme';
import {
  buildGoalBanner,
  buildLineupContent,
  findRecentGoalId,
  formatOverlayClock,
  GOAL_BANNER_DURATION_MS,
} from './overlayContent';

const PARTICIPANTS = [
  { participantId: 'guest', userId: null, guestName: 'Dami Okafor', shirtNumber: 9, starter: true, slot: 1 },
  { participantId: 'rafa', userId: 'rafa', guestName: null, shirtNumber: 1, starter: true, slot: 0 },
];

function buildMatch(overrides = {}) {
  return {
    status: 'live',
    halfMinutes: 45,
    home: { name: 'Reds' },
    away: { name: 'Blues' },
    players: [{ userId: 'rafa', displayName: 'Rafa Silva' }],
    lineups: { home: { formation: '1-1', participants: PARTICIPANTS }, away: null },
    events: [],
    ...overrides,
  };
}

function buildGoal(overrides = {}) {
  const metadata = { id: 'goal', logIndex: 0, createdAt: 0, minute: 12, addedMinute: 0, undone: false };
  return {
    ...metadata,
    type: 'goal',
    side: 'home',
    playerId: 'rafa',
    assistId: null,
    tags: [],
    golazo: false,
    ...overrides,
  };
}

function buildBannerAt(now, ...events) {
  const match = buildMatch({ events });
  return buildGoalBanner(match, findRecentGoalId(match, now));
}

it('shows added time on the clock', () => {
  const match = buildMatch({ clockState: { period: 1, startedAt: 0, elapsedSec: 0, addedMinutes: 2 } });

  expect(formatOverlayClock(match, 46.5 * 60_000)).toBe("45+2'");
});

describe('the goal banner', () => {
  it('names the scorer and the tags of a golazo', () => {
    expect(buildBannerAt(0, buildGoal({ golazo: true, tags: ['long_range'] }))).toEqual({
      isGolazo: true,
      side: 'home',
      title: 'Rafa Silva',
      detail: "12' · Long range",
    });
  });

  it('expires', () => {
    expect(buildBannerAt(GOAL_BANNER_DURATION_MS, buildGoal())).toBeNull();
  });

  it('omits an undone goal', () => {
    expect(buildBannerAt(0, buildGoal({ undone: true }))).toBeNull();
  });

  it('omits a missed penalty', () => {
    expect(buildBannerAt(0, buildGoal({ type: 'penalty', penaltyResult: 'missed' }))).toBeNull();
  });

  it('credits an own goal to the other side', () => {
    expect(buildBannerAt(0, buildGoal({ tags: ['own_goal'] }))).toMatchObject({
      side: 'away',
      detail: "12' · Own goal",
    });
  });

  it("shows only a guest's first name", () => {
    expect(buildBannerAt(0, buildGoal({ playerId: 'guest' })).title).toBe('Dami');
  });
});

it('lists starters in slot order, guests by first name', () => {
  expect(buildLineupContent(buildMatch(), 'home').starters.map(starter => starter.name)).toEqual([
    'Rafa Silva',
    'Dami',
  ]);
});

it.each(['Walthamstow Wanderers Veterans Second XI', '東京サンデーリーグフットボールクラブ', '⚽🔥'.repeat(20)])(
  'truncates "%s" to its width without splitting a character',
  name => {
    const font = { fontFamily: FONTS.numeric, fontSize: 36 };

    const text = truncateText(name, font, 250);

    expect(estimateTextWidth(text, font)).toBeLessThanOrEqual(250);
    expect(text).toMatch(/^\P{Cs}+…$/u);
  },
);

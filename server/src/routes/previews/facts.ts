import { computeMean, computeSum } from '@rondo/football-rules/arithmetic';
import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { TEAM_FORM_MATCH_COUNT } from '@rondo/football-rules/team';
import type { TeamResult } from '../teams/matchRepository';
import { countOutcomes, getResultOutcome } from '../teams/statisticsService';
import type { PlayerProfile } from './profileRepository';
import type { PreviewFact } from './schemas';
import { countStreak } from './streak';

/** Fewer matches than this are too few to call a trend. */
const MIN_TREND_MATCH_COUNT = 3;

export interface SideHistory {
  teamId: string | null;
  /** The team's results, newest first. */
  results: TeamResult[];
  /** The side's registered players, by user id. */
  profiles: ReadonlyMap<string, PlayerProfile>;
}

type Histories = Record<Side, SideHistory>;

function listMeetingFacts({ home, away }: Histories): PreviewFact[] {
  if (home.teamId === null || away.teamId === null) {
    return [];
  }
  const meetings = home.results.filter(result => result.opponentTeamId === away.teamId);
  const [lastMeeting] = meetings;
  if (!lastMeeting) {
    return [{ kind: 'firstMeeting' }];
  }
  const lastMeetingFact: PreviewFact = {
    kind: 'lastMeeting',
    home: lastMeeting.goalsFor,
    away: lastMeeting.goalsAgainst,
  };
  const recordFact: PreviewFact = {
    kind: 'headToHead',
    homeWinCount: countOutcomes(meetings, 'win'),
    drawCount: countOutcomes(meetings, 'draw'),
    awayWinCount: countOutcomes(meetings, 'loss'),
  };
  return meetings.length === 1 ? [lastMeetingFact] : [recordFact, lastMeetingFact];
}

/** Returns the first trend that holds for the team, from the most to the least remarkable. */
function listTrendFacts(side: Side, results: TeamResult[]): PreviewFact[] {
  const recent = results.slice(0, TEAM_FORM_MATCH_COUNT);
  const recentAtHome = results
    .filter(result => side === 'home' && result.side === 'home')
    .slice(0, TEAM_FORM_MATCH_COUNT);
  const getStreak = (...outcomes: string[]) => {
    const count = countStreak(results, result => outcomes.includes(getResultOutcome(result)));
    return { count, matchCount: count };
  };
  const cleanSheetCount = recent.filter(result => result.goalsAgainst === 0).length;

  const trends = [
    { kind: 'winStreak', ...getStreak('win'), minCount: 3 },
    { kind: 'unbeatenStreak', ...getStreak('win', 'draw'), minCount: 4 },
    { kind: 'homeWins', count: countOutcomes(recentAtHome, 'win'), matchCount: recentAtHome.length, minCount: 4 },
    { kind: 'lossStreak', ...getStreak('loss'), minCount: 3 },
    { kind: 'cleanSheets', count: cleanSheetCount, matchCount: recent.length, minCount: 2 },
    {
      kind: 'goalsScored',
      count: computeSum(recent, result => result.goalsFor),
      matchCount: recent.length,
      minCount: 0,
    },
  ] as const;
  const trend = trends.find(
    ({ count, matchCount, minCount }) => count >= minCount && matchCount >= MIN_TREND_MATCH_COUNT,
  );
  return trend ? [{ kind: trend.kind, side, count: trend.count, matchCount: trend.matchCount }] : [];
}

function listRatingFacts({ home, away }: Histories): PreviewFact[] {
  const hasPlayed = ({ profiles }: SideHistory): boolean =>
    [...profiles.values()].some(profile => profile.history.length > 0);
  const getAverage = ({ profiles }: SideHistory): number =>
    Math.round(computeMean([...profiles.values()].map(({ rating }) => rating)));
  return hasPlayed(home) && hasPlayed(away)
    ? [{ kind: 'averageRating', home: getAverage(home), away: getAverage(away) }]
    : [];
}

function hasInsufficientHistory({ results, profiles }: SideHistory): boolean {
  const meanMatchCount = computeMean([...profiles.values()].map(profile => profile.history.length));
  return Math.max(results.length, meanMatchCount) < MIN_TREND_MATCH_COUNT;
}

export function listFacts(histories: Histories): PreviewFact[] {
  const isUncertain = SIDES.some(side => hasInsufficientHistory(histories[side]));
  return [
    ...SIDES.flatMap(side => listTrendFacts(side, histories[side].results)),
    ...listMeetingFacts(histories),
    ...listRatingFacts(histories),
    ...(isUncertain ? [{ kind: 'littleHistory' } as const] : []),
  ];
}

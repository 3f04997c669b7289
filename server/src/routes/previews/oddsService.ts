import type { MatchFormat, Side } from '@rondo/football-rules/lineup';
import { INITIAL_RATING } from '@rondo/football-rules/rating';
import type { Database } from '../../database/database';
import { learnResult } from '../../prediction/learnResult';
import { createModel, type CompetitorId, type Model } from '../../prediction/model';
import { roundToPercentages, type OutcomePercentages } from '../../prediction/percentages';
import { predictOutcome, type PlayerRating } from '../../prediction/predictOutcome';
import { findPlayerRatings, listRecentMatches, listRecentTeamIds, type FinishedMatchRow } from './historyRepository';

export interface OddsSide {
  teamId: string | null;
  /** A guest has no `userId`. */
  players: readonly { userId: string | null }[];
}

export interface OddsRequest extends Record<Side, OddsSide> {
  kickOffAt: Date;
  format: MatchFormat;
  halfMinutes: number;
  hasHomeAdvantage: boolean;
}

export interface OddsPredictor {
  /** Makes no query, so a caller can compare many ways to split the same players. */
  predictOdds(request: OddsRequest): OutcomePercentages;
}

/** An ad-hoc side has no ground, and a tournament's teams share one. */
export function hasHomeAdvantage(match: Pick<FinishedMatchRow, 'homeTeamId' | 'tournamentFixtureId'>): boolean {
  return match.homeTeamId !== null && match.tournamentFixtureId === null;
}

// The team counts as one more player and stands in for its guests, so it keeps a record without any line-up.
function listCompetitorIds({ teamId, players }: OddsSide): CompetitorId[] {
  return [...players.map(player => player.userId ?? teamId), ...(teamId === null ? [] : [teamId])];
}

function trainModel(matches: FinishedMatchRow[]): Model {
  const model = createModel();
  for (const match of matches) {
    learnResult(model, {
      kickOffAt: match.startsAt,
      format: match.format,
      halfMinutes: match.halfMinutes,
      hasHomeAdvantage: hasHomeAdvantage(match),
      homeIds: listCompetitorIds({ teamId: match.homeTeamId, players: match.lineups.home?.participants ?? [] }),
      awayIds: listCompetitorIds({ teamId: match.awayTeamId, players: match.lineups.away?.participants ?? [] }),
      homeGoals: match.homeScore,
      awayGoals: match.awayScore,
    });
  }
  return model;
}

/** A result means little without the opponents' strength, so the matches of the teams that they met are read too. */
async function listTrainingMatches(database: Database, subjectIds: string[]): Promise<FinishedMatchRow[]> {
  const teamIds = await listRecentTeamIds(database, subjectIds);
  return listRecentMatches(database, [...new Set([...subjectIds, ...teamIds])]);
}

/** Replays the stored results of everyone in `sides`, so a corrected or voided result needs no further update. */
export async function loadOddsPredictor(database: Database, sides: readonly OddsSide[]): Promise<OddsPredictor> {
  const userIds = sides.flatMap(side => side.players.flatMap(player => player.userId ?? []));
  const teamIds = sides.flatMap(side => side.teamId ?? []);
  const [ratings, matches] = await Promise.all([
    findPlayerRatings(database, userIds),
    listTrainingMatches(database, [...userIds, ...teamIds]),
  ]);
  const model = trainModel(matches);

  const listRatings = ({ players }: OddsSide): PlayerRating[] =>
    players.map(({ userId }) => ratings.get(userId ?? '') ?? { rating: INITIAL_RATING, ratedMatchCount: 0 });

  return {
    predictOdds: ({ home, away, ...conditions }) =>
      roundToPercentages(
        predictOutcome(model, {
          ...conditions,
          homeIds: listCompetitorIds(home),
          awayIds: listCompetitorIds(away),
          homeRatings: listRatings(home),
          awayRatings: listRatings(away),
        }),
      ),
  };
}

import type { Side } from '@rondo/football-rules/lineup';
import type { MatchAction } from '@rondo/football-rules/match';
import {
  balanceSides,
  buildSideLineup,
  computeAverageRating,
  getPlayerLimitRange,
} from '@rondo/football-rules/weeklyGame';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import { applyMatchActions } from '../matches/actionService';
import type { MatchRecord } from '../matches/matchRecord';
import { findMatch, lockMatch } from '../matches/repository';
import { hasHomeAdvantage, loadOddsPredictor } from '../previews/oddsService';
import { requireOrganiser, requireScheduled } from './invitationList';
import { listInvitations, type InvitationRow } from './repository';
import type { Split, SplitChoice } from './schemas';

const SPLIT_COUNT = 5;

async function listConfirmedPlayers(database: Database, match: MatchRecord): Promise<InvitationRow[]> {
  const players = (await listInvitations(database, match.id)).filter(invitation => invitation.status === 'in');
  const { min, max } = getPlayerLimitRange(match.format);
  if (players.length < min || players.length > max) {
    const message = `${players.length} players are in, which is outside ${min} to ${max}`;
    throw new ConflictError('PLAYER_COUNT_INVALID', message, { min, max });
  }
  return players;
}

export async function listSplits({ database }: AppContext, matchId: string, userId: string): Promise<Split[]> {
  const match = requireOrganiser(requireScheduled(await findMatch(database, matchId), matchId), userId);
  const players = await listConfirmedPlayers(database, match);
  const { homeTeamId, awayTeamId, format, halfMinutes } = match;
  const predictor = await loadOddsPredictor(database, [
    { teamId: homeTeamId, players },
    { teamId: awayTeamId, players: [] },
  ]);
  return balanceSides(players, SPLIT_COUNT).map(({ home, away }) => ({
    home: { players: home, averageRating: computeAverageRating(home) },
    away: { players: away, averageRating: computeAverageRating(away) },
    odds: predictor.predictOdds({
      format,
      halfMinutes,
      kickOffAt: match.scheduledAt,
      hasHomeAdvantage: hasHomeAdvantage(match),
      home: { teamId: homeTeamId, players: home },
      away: { teamId: awayTeamId, players: away },
    }),
  }));
}

/** Replaces both line-ups at once. `choice` must name each player who is in exactly once. */
export function saveSplit(
  { database, clock }: AppContext,
  matchId: string,
  actorId: string,
  choice: SplitChoice,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const match = requireOrganiser(requireScheduled(await lockMatch(transaction, matchId), matchId), actorId);
    const players = await listConfirmedPlayers(transaction, match);
    const chosenIds = [...choice.home, ...choice.away];
    if (chosenIds.length !== players.length || !players.every(player => chosenIds.includes(player.id))) {
      throw new ConflictError('SPLIT_OUTDATED', `home and away do not list the ${players.length} players who are in`);
    }
    const buildAction = (side: Side): MatchAction => {
      const sidePlayers = players.filter(player => choice[side].includes(player.id));
      return { kind: 'changeLineup', side, lineup: buildSideLineup(sidePlayers, match.format, randomUUID) };
    };
    // The away side is cleared first, because a player who changes sides cannot be in both line-ups.
    const clearAway = { kind: 'changeLineup', side: 'away', lineup: null } as const;
    const actions = [clearAway, buildAction('home'), buildAction('away')];
    await applyMatchActions(transaction, match, { actorId, actions, now: clock.now() });
  });
}

import { createMatchState } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { fitPlayerLimit } from '../availability/playerLimit';
import { notifyMatchCancelled, notifyMatchMoved } from '../availability/scheduleNotices';
import { findTeamSummaries } from '../teams/summaries';
import { createRuleError } from './errors';
import { listTeamIds, toStateColumns, type MatchRecord, type MatchRow } from './matchRecord';
import { notifyChosenTeams } from './notifications';
import { deleteMatch, findMatch, insertMatch, lockMatch, updateMatch } from './repository';
import type { MatchDetails } from './schemas';

export interface NewMatch extends MatchDetails {
  id: string;
  creatorId: string;
  /** Defaults to the creator. */
  recorderId?: string;
  /** Without it, the first device of the recorder that sends a command becomes the recording device. */
  deviceId?: string;
  fixture?: { id: string; organiserId: string | null; requiresWinner: boolean };
}

type SideColumn = `${'home' | 'away'}${'TeamId' | 'Name' | 'Colours'}`;
type DetailColumns = Pick<MatchRow, 'format' | 'halfMinutes' | 'scheduledAt' | 'venue' | SideColumn>;

/** A team that does not exist becomes a name-only side, so that a match created offline is never refused. */
async function toDetailColumns(database: Database, details: MatchDetails): Promise<DetailColumns> {
  const { home, away } = details;
  const teams = await findTeamSummaries(database, [home.teamId, away.teamId]);
  const homeTeam = teams.get(home.teamId ?? '');
  const awayTeam = teams.get(away.teamId ?? '');
  return {
    format: details.format,
    halfMinutes: details.halfMinutes,
    scheduledAt: new Date(details.scheduledAt),
    venue: details.venue === '' ? null : details.venue,
    homeTeamId: homeTeam?.id ?? null,
    homeName: (homeTeam ?? home).name,
    homeColours: (homeTeam ?? home).colours,
    awayTeamId: awayTeam?.id ?? null,
    awayName: (awayTeam ?? away).name,
    awayColours: (awayTeam ?? away).colours,
  };
}

/** Idempotent: the creator can repeat the call with the same id. */
export async function createMatch(transaction: Database, newMatch: NewMatch, now: Date): Promise<MatchRecord> {
  const { id, creatorId, fixture } = newMatch;
  const requiresWinner = fixture?.requiresWinner ?? false;
  const match = await insertMatch(transaction, {
    id,
    creatorId,
    recorderId: newMatch.recorderId ?? creatorId,
    recorderDeviceId: newMatch.deviceId,
    tournamentFixtureId: fixture?.id,
    organiserId: fixture?.organiserId,
    requiresWinner,
    ...(await toDetailColumns(transaction, newMatch)),
    ...toStateColumns(createMatchState({ ...newMatch, requiresWinner })),
  });
  if (match) {
    // A tournament notifies its entrants once, rather than for every fixture.
    await notifyChosenTeams(transaction, id, fixture ? [] : listTeamIds(match), { actorId: creatorId, now });
    return match;
  }

  const existingMatch = await findMatch(transaction, id);
  if (existingMatch?.creatorId !== creatorId) {
    throw new ConflictError('MATCH_ID_TAKEN', `Another user has created a match with the id ${id}`);
  }
  return existingMatch;
}

async function lockEditableMatch(transaction: Database, matchId: string, userId: string): Promise<MatchRecord> {
  const match = await lockMatch(transaction, matchId);
  if (match.recorderId !== userId) {
    throw new ForbiddenError('NOT_RECORDER', `Only the recorder can edit or cancel match ${matchId}`);
  }
  if (match.tournamentFixtureId !== null) {
    throw new ConflictError('MATCH_IS_FIXTURE', `Match ${matchId} is a fixture, which its tournament schedules`);
  }
  if (match.status !== 'scheduled') {
    throw createRuleError({ code: 'MATCH_STATUS_INVALID', status: match.status });
  }
  return match;
}

/** A change of format clears the line-ups, whose starter counts no longer fit. */
export function editMatch(
  { database, clock }: AppContext,
  matchId: string,
  userId: string,
  details: MatchDetails,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const match = await lockEditableMatch(transaction, matchId, userId);
    const lineups = details.format === match.format ? match.lineups : { home: null, away: null };
    const editedMatch = await updateMatch(transaction, match, {
      ...(await toDetailColumns(transaction, details)),
      ...toStateColumns({ ...match, lineups }),
    });
    await fitPlayerLimit(transaction, editedMatch);
    await notifyMatchMoved(transaction, match, editedMatch, clock.now());
    const addedTeamIds = listTeamIds(editedMatch).filter(teamId => !listTeamIds(match).includes(teamId));
    await notifyChosenTeams(transaction, matchId, addedTeamIds, { actorId: userId, now: clock.now() });
  });
}

export function cancelMatch({ database, clock }: AppContext, matchId: string, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const match = await lockEditableMatch(transaction, matchId, userId);
    await notifyMatchCancelled(transaction, match, clock.now());
    await deleteMatch(transaction, matchId);
  });
}

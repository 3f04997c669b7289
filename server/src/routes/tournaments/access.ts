import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { lockTournament, publishTournamentChanged, type TournamentRow } from './repository';

/** A user's request about the tournament or fixture `id`. */
export interface Target {
  id: string;
  userId: string;
}

type TournamentChange<Result> = (transaction: Database, tournament: TournamentRow) => Promise<Result>;

export function requireOrganiser(tournament: TournamentRow, userId: string): void {
  if (tournament.organiserId !== userId) {
    throw new ForbiddenError('NOT_ORGANISER', `userId ${userId} is not the organiser of tournament ${tournament.id}`);
  }
}

export function requireDraft({ id, status }: TournamentRow): void {
  if (status !== 'draft') {
    throw new ConflictError('FIXTURES_ALREADY_GENERATED', `Tournament ${id} has the status ${status}, not draft`);
  }
}

export function requireRunning({ id, status }: TournamentRow): void {
  if (status !== 'running') {
    throw new ConflictError('TOURNAMENT_NOT_RUNNING', `Tournament ${id} has the status ${status}, not running`);
  }
}

/** Runs `change` in a transaction that holds the tournament's lock, and then notifies everyone watching. */
export function changeTournament<Result>(
  { database }: AppContext,
  tournamentId: string,
  change: TournamentChange<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const result = await change(transaction, await lockTournament(transaction, tournamentId));
    await publishTournamentChanged(transaction, tournamentId);
    return result;
  });
}

/** As `changeTournament`, and throws 403 for anyone but the organiser. */
export function changeAsOrganiser<Result>(
  context: AppContext,
  { id, userId }: Target,
  change: TournamentChange<Result>,
): Promise<Result> {
  return changeTournament(context, id, (transaction, tournament) => {
    requireOrganiser(tournament, userId);
    return change(transaction, tournament);
  });
}

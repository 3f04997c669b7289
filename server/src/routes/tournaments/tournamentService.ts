import { validatePointsRule, validateSlotLength, validateStructure } from '@rondo/football-rules/tournament';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { BadRequestError } from '../../http/errors';
import { changeAsOrganiser, requireDraft, type Target } from './access';
import { clearFixtures } from './drawService';
import { listMemberIds } from './entrantRepository';
import { clearRecorder, updateMatchOrganiser } from './fixtureRepository';
import * as repository from './repository';
import type { TournamentSettings } from './schemas';

type SettingsColumns = Omit<TournamentSettings, 'schedule'> &
  Pick<repository.TournamentRow, 'startsAt' | 'pitchCount' | 'slotMinutes'>;

function toSettingsColumns({ schedule, ...settings }: TournamentSettings): SettingsColumns {
  const errorCode =
    validateStructure(settings, settings.teamCount) ??
    validatePointsRule(settings) ??
    (schedule && validateSlotLength(schedule.slotMinutes, settings.halfMinutes));
  if (errorCode) {
    throw new BadRequestError(
      errorCode,
      `The settings ${JSON.stringify({ ...settings, schedule })} contradict each other`,
    );
  }
  return {
    ...settings,
    startsAt: schedule && new Date(schedule.startsAt),
    pitchCount: schedule?.pitchCount ?? null,
    slotMinutes: schedule?.slotMinutes ?? null,
  };
}

/** Returns the new draft's id. */
export async function createTournament(
  { database, clock }: AppContext,
  organiserId: string,
  settings: TournamentSettings,
): Promise<string> {
  const values = { ...toSettingsColumns(settings), organiserId, createdAt: clock.now() };
  return (await repository.insertTournament(database, values)).id;
}

export function updateSettings(context: AppContext, target: Target, settings: TournamentSettings): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    requireDraft(tournament);
    await repository.updateTournament(transaction, tournament.id, toSettingsColumns(settings));
  });
}

export function renameTournament(context: AppContext, target: Target, name: string): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    await repository.updateTournament(transaction, tournament.id, { name });
  });
}

export function deleteTournament(context: AppContext, target: Target): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    await clearFixtures(transaction, tournament);
    await repository.deleteTournament(transaction, tournament.id);
  });
}

/**
 * For account deletion. Each of the user's tournaments passes to a captain or member of one of its teams, or becomes
 * read-only. Call it before locking the user's row, which a finishing match locks after its tournament.
 */
export async function removeUserFromTournaments(transaction: Database, userId: string): Promise<void> {
  for (const id of await repository.listOrganisedIds(transaction, userId)) {
    await repository.lockTournament(transaction, id);
    const organiserId = (await listMemberIds(transaction, id)).find(memberId => memberId !== userId) ?? null;
    await repository.updateTournament(transaction, id, { organiserId });
    await updateMatchOrganiser(transaction, id, organiserId);
    await repository.publishTournamentChanged(transaction, id);
  }
  await clearRecorder(transaction, userId);
}

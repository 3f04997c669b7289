import {
  drawTournament,
  resolveTournament,
  scheduleFixtures,
  validateStructure,
  type Fixture,
  type FixtureBooking,
  type ScheduleSettings,
} from '@rondo/football-rules/tournament';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import { lockMatch, updateMatch } from '../matches/repository';
import { enqueueNotification } from '../notifications/enqueue';
import { changeAsOrganiser, requireRunning, type Target } from './access';
import { clearDraw, listEntrants, listMemberIds, updateDraw } from './entrantRepository';
import * as fixtureRepository from './fixtureRepository';
import { getProgressColumns } from './progressService';
import { updateTournament, type TournamentRow } from './repository';
import { releaseMatch } from './unplayedMatches';

export function getSchedule({ startsAt, pitchCount, slotMinutes }: TournamentRow): ScheduleSettings | null {
  return startsAt && pitchCount && slotMinutes ? { startsAt, pitchCount, slotMinutes } : null;
}

/** Returns a locked tournament to its draft. Throws 409 once a fixture has started. */
export async function clearFixtures(transaction: Database, { id, status }: TournamentRow): Promise<void> {
  if (status === 'draft') {
    return;
  }
  if ((await fixtureRepository.getStartedState(transaction, id)).hasStarted) {
    throw new ConflictError('TOURNAMENT_STARTED', `A fixture of tournament ${id} has kicked off or has a ruling`);
  }
  for (const { matchId } of await fixtureRepository.listUnplayedMatchFixtures(transaction, id)) {
    await releaseMatch(transaction, matchId);
  }
  await fixtureRepository.deleteFixtures(transaction, id);
  await clearDraw(transaction, id);
  await updateTournament(transaction, id, {
    status: 'draft',
    championEntrantId: null,
    fixtureCount: 0,
    decidedFixtureCount: 0,
    tieOrders: '[]',
  });
}

export function returnToDraft(context: AppContext, target: Target): Promise<void> {
  return changeAsOrganiser(context, target, clearFixtures);
}

/** Returns the fixtures in order of play, with their bookings. */
function bookFixtures(fixtures: Fixture[], schedule: ScheduleSettings): (Fixture & Partial<FixtureBooking>)[] {
  const bookings = scheduleFixtures(fixtures, schedule);
  const byes = fixtures.filter(fixture => !bookings.has(fixture));
  return [...Array.from(bookings, ([fixture, booking]) => ({ ...fixture, ...booking })), ...byes];
}

/** Generates the fixtures of a draft, or replaces those of a tournament in which none has started. */
export function generateFixtures(context: AppContext, target: Target): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    const { id } = tournament;
    await clearFixtures(transaction, tournament);
    const entrantIds = (await listEntrants(transaction, id)).map(entrant => entrant.id);
    const errorCode = validateStructure(tournament, entrantIds.length);
    if (errorCode) {
      throw new ConflictError(
        errorCode,
        `${entrantIds.length} entrants do not fit groupsCount ${tournament.groupsCount}`,
      );
    }

    const draw = drawTournament(tournament, entrantIds);
    // The database assigns the ids.
    const fixtures = draw.fixtures.map(fixture => ({ ...fixture, id: '', match: null, ruling: null }));
    const resolved = resolveTournament({ ...tournament, entrants: draw.entrants, fixtures, tieOrders: [] });
    const schedule = getSchedule(tournament);
    await updateDraw(transaction, id, resolved.entrants);
    await fixtureRepository.insertFixtures(
      transaction,
      id,
      schedule ? bookFixtures(resolved.fixtures, schedule) : resolved.fixtures,
    );
    await updateTournament(transaction, id, { ...getProgressColumns(resolved), teamCount: entrantIds.length });
  });
}

/** Moves every fixture that has not kicked off, and its match, and tells the teams and recorders. */
export function delayFixtures(context: AppContext, target: Target, minutes: number): Promise<void> {
  return changeAsOrganiser(context, target, async (transaction, tournament) => {
    const { id } = tournament;
    requireRunning(tournament);
    await fixtureRepository.delayFixtures(transaction, id, minutes);
    for (const { matchId, scheduledAt } of await fixtureRepository.listUnplayedMatchFixtures(transaction, id)) {
      if (scheduledAt) {
        await updateMatch(transaction, await lockMatch(transaction, matchId), { scheduledAt });
      }
    }
    const payload = { kind: 'fixtures_delayed', tournamentId: id, actorId: target.userId } as const;
    const memberIds = await listMemberIds(transaction, id);
    const recorderIds = await fixtureRepository.listRemainingRecorderIds(transaction, id);
    await enqueueNotification(transaction, [...memberIds, ...recorderIds], payload, context.clock.now());
  });
}

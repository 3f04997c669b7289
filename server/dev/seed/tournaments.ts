import type { Side } from '@rondo/football-rules/lineup';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import { lockMatch } from '../../src/routes/matches/repository';
import type { Target } from '../../src/routes/tournaments/access';
import { delayFixtures, generateFixtures } from '../../src/routes/tournaments/drawService';
import { listEntrants } from '../../src/routes/tournaments/entrantRepository';
import { addEntrants } from '../../src/routes/tournaments/entrantService';
import type { FixtureView } from '../../src/routes/tournaments/fixtureSchemas';
import { openFixture } from '../../src/routes/tournaments/fixtureMatchService';
import { enterFixtureResult, setFixtureRecorder } from '../../src/routes/tournaments/fixtureService';
import { listFixtures } from '../../src/routes/tournaments/fixtureViewService';
import type { TournamentSettings } from '../../src/routes/tournaments/schemas';
import { createTournament } from '../../src/routes/tournaments/tournamentService';
import type { DevContext } from '../devContext';
import { buildSeedLineup, MatchScript } from './matchScript';
import { SAMPLE_PLAYER_EMAIL } from './players';
import { createRandom, simulatePlay, type Random } from './simulateMatch';
import type { SeedTeam } from './teams';

const HALF_MINUTES = 20;
const SLOT_MINUTES = 45;
const LIVE_MINUTE = 24;
const LIVE_KICK_OFF_AGE_MS = 35 * MINUTE_MS;
const PLAYED_FIXTURE_COUNT = 10;

const COMMON_SETTINGS = { legs: 1, pointsWin: 3, pointsDraw: 1, matchFormat: 7, halfMinutes: HALF_MINUTES } as const;

async function startTournament(
  context: DevContext,
  userId: string,
  settings: TournamentSettings,
  entrants: (SeedTeam | string)[],
): Promise<Target> {
  const target = { id: await createTournament(context, userId, settings), userId };
  const newEntrants = entrants.map(entrant =>
    typeof entrant === 'string' ? { name: entrant } : { teamId: entrant.teamId },
  );
  await addEntrants(context, target, newEntrants);
  await generateFixtures(context, target);
  return target;
}

async function listRemainingFixtures(context: DevContext, target: Target): Promise<FixtureView[]> {
  return (await listFixtures(context.database, target, { filter: 'remaining', limit: 100 })).items;
}

/** Records the fixture up to `endMinute`, and finishes it when that is full time. A captain records. */
async function recordFixture(
  context: DevContext,
  cup: Target,
  fixture: FixtureView,
  { teams, endMinute, random }: { teams: SeedTeam[]; endMinute: number; random: Random },
): Promise<void> {
  const entrants = await listEntrants(context.database, cup.id);
  const findTeam = (side: Side): SeedTeam | undefined =>
    teams.find(team => entrants.some(({ id, teamId }) => id === fixture[`${side}EntrantId`] && teamId === team.teamId));
  const [home, away] = [findTeam('home'), findTeam('away')];
  const recorderId = [home, away].find(team => team && team.captainId !== cup.userId)?.captainId ?? cup.userId;
  const kickOffTime = new Date(fixture.scheduledAt ?? context.clock.now());

  context.clock.setTime(kickOffTime);
  await setFixtureRecorder(context, { ...cup, id: fixture.id }, recorderId);
  const matchId = await openFixture(context, { id: fixture.id, userId: recorderId }, { venue: 'Hackney Marshes' });
  const match = await context.database.transaction().execute(transaction => lockMatch(transaction, matchId));
  const script = new MatchScript(match, kickOffTime);
  const lineups = { home: home ? buildSeedLineup(home) : null, away: away ? buildSeedLineup(away) : null };
  script.addAction(0, { kind: 'kickOff', lineups });
  simulatePlay(script, { expectedGoals: { home: home ? 2.2 : 1, away: away ? 2.2 : 1 }, endMinute, random });
  if (endMinute === 2 * HALF_MINUTES) {
    script.addAction(endMinute, { kind: 'finish' });
  } else {
    script.addGoal(endMinute, 'home', {});
  }
  await script.submit(context);
}

/** Two groups of four on two pitches. Three days ago the last group fixtures were put off to today; one is live. */
async function seedRunningCup(context: DevContext, organiserId: string, teams: SeedTeam[]): Promise<void> {
  const startsAt = new Date(new Date(Date.now() - 3 * DAY_MS).setHours(10, 0, 0, 0));
  const schedule = { startsAt: startsAt.toISOString(), pitchCount: 2, slotMinutes: SLOT_MINUTES };
  const settings = {
    ...COMMON_SETTINGS,
    name: 'Winter Cup',
    format: 'mixed',
    teamCount: 8,
    groupsCount: 2,
    schedule,
  } as const;
  context.clock.setTime(addMilliseconds(startsAt, -5 * DAY_MS));
  const cup = await startTournament(context, organiserId, settings, [...teams, 'Clapton Old Boys', 'Lea Valley Vets']);

  const random = createRandom(20261212);
  for (const fixture of (await listRemainingFixtures(context, cup)).slice(0, PLAYED_FIXTURE_COUNT)) {
    await recordFixture(context, cup, fixture, { teams, endMinute: 2 * HALF_MINUTES, random });
  }

  const nextSlotMs = startsAt.getTime() + (PLAYED_FIXTURE_COUNT / schedule.pitchCount) * SLOT_MINUTES * MINUTE_MS;
  await delayFixtures(context, cup, Math.floor((Date.now() - LIVE_KICK_OFF_AGE_MS - nextSlotMs) / MINUTE_MS));
  // The first two teams are playing the live friendly.
  const busyIds = (await listEntrants(context.database, cup.id)).slice(0, 2).map(entrant => entrant.id);
  const liveFixture = (await listRemainingFixtures(context, cup)).find(
    fixture => !busyIds.some(id => id === fixture.homeEntrantId || id === fixture.awayEntrantId),
  );
  if (liveFixture) {
    await recordFixture(context, cup, liveFixture, { teams, endMinute: LIVE_MINUTE, random });
  }
}

/** Five teams in a bracket of eight, from entered results. The first team wins. */
async function seedFinishedKnockout(context: DevContext, organiserId: string, teams: SeedTeam[]): Promise<void> {
  const settings = {
    ...COMMON_SETTINGS,
    name: 'Autumn Shield',
    format: 'knockout',
    teamCount: 5,
    groupsCount: 1,
    schedule: null,
  } as const;
  const results = [
    { score: { home: 1, away: 3 }, shootout: null },
    { score: { home: 2, away: 2 }, shootout: { home: 4, away: 3 } },
    { score: { home: 0, away: 1 }, shootout: null },
    { score: { home: 3, away: 1 }, shootout: null },
  ];
  context.clock.setTime(new Date(Date.now() - 100 * DAY_MS));
  const shield = await startTournament(context, organiserId, settings, teams.slice(0, settings.teamCount));
  for (const [index, { id }] of (await listRemainingFixtures(context, shield)).entries()) {
    const result = results[index];
    if (result) {
      context.clock.advance(SLOT_MINUTES * MINUTE_MS);
      await enterFixtureResult(context, { id, userId: organiserId }, result);
    }
  }
}

/** The sample player organises both tournaments. It leaves the clock at the present. */
export async function seedTournaments(context: DevContext, teams: SeedTeam[]): Promise<void> {
  const organiser = teams.flatMap(team => team.players).find(player => player.email === SAMPLE_PLAYER_EMAIL);
  if (!organiser) {
    throw new Error(`No seeded player has the email ${SAMPLE_PLAYER_EMAIL}`);
  }
  await seedFinishedKnockout(context, organiser.id, teams);
  await seedRunningCup(context, organiser.id, teams);
  context.clock.reset();
}

import { SIDES, type Side } from '@rondo/football-rules/lineup';
import type { EventDetails } from '@rondo/football-rules/match';
import { addMilliseconds, MINUTE_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { saveLineup } from '../../src/routes/matches/actionService';
import type { MatchRecord } from '../../src/routes/matches/matchRecord';
import { createMatch } from '../../src/routes/matches/service';
import type { DevContext } from '../devContext';
import { buildSeedLineup, MatchScript } from './matchScript';
import { createRandom, simulatePlay, type Random } from './simulateMatch';
import type { SeedTeam } from './teams';

type Pairing = Record<Side, SeedTeam>;

const HALF_MINUTES = 25;
const PLAYED_WEEK_COUNT = 12;
const VENUES = ['Hackney Marshes, pitch 4', 'Mabley Green', 'Mile End Park', 'Leyton Jubilee Park'];
// Scales a team's goals, and divides its opponents'. In the order of the seeded teams.
const TEAM_STRENGTHS = [1.45, 1.15, 1, 1, 0.85, 0.8];
const AVERAGE_GOALS_PER_SIDE = 1.8;

export function getLocalTime(dayOffset: number, hour: number, minute = 0): Date {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, hour, minute);
}

/** Pairs all teams for one week by the circle method. */
function listPairings(teams: SeedTeam[], week: number): Pairing[] {
  const shift = 1 + (week % (teams.length - 1));
  const order = [...teams.slice(0, 1), ...teams.slice(shift), ...teams.slice(1, shift)];
  return order.slice(0, order.length / 2).flatMap((team, index) => {
    const opponent = order.at(-1 - index);
    return opponent ? [week % 2 === 0 ? { home: team, away: opponent } : { home: opponent, away: team }] : [];
  });
}

function scheduleMatch(context: DevContext, pairing: Pairing, time: Date, recorderSide: Side): Promise<MatchRecord> {
  const { home, away } = pairing;
  const newMatch = {
    id: randomUUID(),
    creatorId: pairing[recorderSide].captainId,
    format: 7,
    halfMinutes: HALF_MINUTES,
    scheduledAt: time.toISOString(),
    venue: VENUES[home.name.length % VENUES.length] ?? null,
    home: { teamId: home.teamId, name: home.name, colours: null },
    away: { teamId: away.teamId, name: away.name, colours: null },
  } as const;
  return context.database.transaction().execute(transaction => createMatch(transaction, newMatch, context.clock.now()));
}

async function kickOffMatch(
  context: DevContext,
  pairing: Pairing,
  time: Date,
  recorderSide: Side,
): Promise<MatchScript> {
  context.clock.setTime(time);
  const script = new MatchScript(await scheduleMatch(context, pairing, time, recorderSide), time);
  const lineups = { home: buildSeedLineup(pairing.home), away: buildSeedLineup(pairing.away) };
  script.addAction(0, { kind: 'kickOff', lineups });
  return script;
}

function getExpectedGoals(teams: SeedTeam[], pairing: Pairing): Record<Side, number> {
  const [homeStrength = 1, awayStrength = 1] = SIDES.map(side => TEAM_STRENGTHS[teams.indexOf(pairing[side])]);
  const ratio = homeStrength / awayStrength;
  return { home: AVERAGE_GOALS_PER_SIDE * ratio, away: AVERAGE_GOALS_PER_SIDE / ratio };
}

async function seedResults(context: DevContext, teams: SeedTeam[], random: Random): Promise<void> {
  for (let week = 0; week < PLAYED_WEEK_COUNT; week++) {
    for (const [index, pairing] of listPairings(teams, week).entries()) {
      const time = getLocalTime(-1 - 7 * (PLAYED_WEEK_COUNT - 1 - week), 10 + index);
      const script = await kickOffMatch(context, pairing, time, 'home');
      simulatePlay(script, { expectedGoals: getExpectedGoals(teams, pairing), endMinute: 2 * HALF_MINUTES, random });
      script.addAction(2 * HALF_MINUTES, { kind: 'finish' });
      await script.submit(context);
    }
  }
}

/** The sample player's team leads 2-1 in first-half added time. The opposing captain records. */
async function seedLiveMatch(context: DevContext, pairing: Pairing): Promise<void> {
  const script = await kickOffMatch(context, pairing, addMilliseconds(new Date(), -26.5 * MINUTE_MS), 'away');
  const getPlayerId = (side: Side, index: number): string | null => pairing[side].players[index]?.id ?? null;
  const addEvent = (minutes: number, details: EventDetails): string =>
    script.addAction(minutes, { kind: 'recordEvent', details });

  script.addGoal(5.5, 'home', { playerId: getPlayerId('home', 6), assistId: getPlayerId('home', 4) });
  addEvent(12.2, { type: 'card', side: 'home', playerId: getPlayerId('home', 1), cardColour: 'yellow' });
  addEvent(13.4, { type: 'penalty', side: 'away', playerId: getPlayerId('away', 6), penaltyResult: 'scored' });
  const undoneEventId = addEvent(17.1, {
    type: 'card',
    side: 'home',
    playerId: getPlayerId('home', 5),
    cardColour: 'yellow',
  });
  script.addAction(17.3, { kind: 'undoEvent', targetEventId: undoneEventId });
  addEvent(20.5, { type: 'sub', side: 'away', offId: getPlayerId('away', 3), onId: getPlayerId('away', 7) });
  script.addGoal(25.4, 'home', { playerId: getPlayerId('home', 4), tags: ['long_range'], golazo: true });
  script.addAction(26.5, { kind: 'setAddedTime', addedMinutes: 2 });
  await script.submit(context);
}

async function seedUpcomingMatches(context: DevContext, teams: SeedTeam[]): Promise<void> {
  const weeks = [
    { week: 3, time: getLocalTime(2, 19, 30), sidesWithLineups: SIDES },
    { week: 2, time: getLocalTime(7, 10), sidesWithLineups: [] },
  ];
  for (const { week, time, sidesWithLineups } of weeks) {
    for (const pairing of listPairings(teams, week)) {
      const match = await scheduleMatch(context, pairing, time, pairing.away === teams[0] ? 'away' : 'home');
      for (const side of sidesWithLineups) {
        const lineup = buildSeedLineup(pairing[side]);
        await saveLineup(context, { matchId: match.id, userId: pairing[side].captainId, side, lineup });
      }
    }
  }
}

/** Seeds twelve weeks of 7v7 results, one live match, and two coming rounds. It leaves the clock at the present. */
export async function seedMatches(context: DevContext, teams: SeedTeam[]): Promise<void> {
  await seedResults(context, teams, createRandom(20260502));
  const [home, away] = teams;
  if (home && away) {
    await seedLiveMatch(context, { home, away });
  }
  context.clock.reset();
  await seedUpcomingMatches(context, teams);
}

import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import type { Account } from '../../src/routes/account/schemas';
import { createAccount } from '../../src/routes/account/service';
import type { DevContext } from '../devContext';
import { createPickupMatch, PICKUP_HALF_MINUTES } from '../rankings/pickupMatch';
import { getSeedEmail, SAMPLE_PLAYER_EMAIL } from './players';
import type { SeedTeam } from './teams';

interface PickupSeries {
  /** Six players: the home goalkeeper, playmaker and scorer, then the away side. */
  players: Account[];
  scores: (readonly [home: number, away: number])[];
  startDaysAgo: number;
  intervalMs: number;
}

const OTHER_CITY_GROUPS = [
  {
    location: { country: 'PT', city: 'Lisbon' },
    names: 'Duarte Lopes, Inês Carvalho, Tiago Nunes, Rui Matos, Marta Reis, Vasco Pires',
    scores: Array.from({ length: 20 }, (_, index) => [8 + (index % 3), 3 + (index % 4)] as const),
  },
  {
    location: { country: 'GB', city: 'Manchester' },
    names: 'Alfie Shaw, Priya Mehta, Callum Reeve, Jo Whitaker, Idris Bello, Ewan Kerr',
    scores: Array.from({ length: 8 }, (_, index) => [index === 2 ? 1 : 7, 2] as const),
  },
];

async function playSeries(
  context: DevContext,
  { players, scores, startDaysAgo, intervalMs }: PickupSeries,
): Promise<void> {
  const userIds = players.map(player => player.id);
  const playerIds = { home: userIds.slice(0, 3), away: userIds.slice(3) };
  for (const [index, [homeGoals, awayGoals]] of scores.entries()) {
    const kickOffTime = addMilliseconds(new Date(), index * intervalMs - startDaysAgo * DAY_MS);
    const { script } = await createPickupMatch(context, { playerIds, format: 3, kickOffTime });
    for (let goal = 0; goal < homeGoals + awayGoals; goal++) {
      const side = goal < awayGoals ? 'away' : 'home';
      const [, assistId, playerId] = playerIds[side];
      script.addGoal(goal / 2, side, { playerId, assistId, golazo: goal === 1 && index % 2 === 0 });
    }
    script.addAction(PICKUP_HALF_MINUTES, { kind: 'finish' });
    await script.submit(context);
  }
}

/**
 * Adds 3v3 regulars in two other cities, so that the scopes differ and one player has Elite Rating, and an evening on
 * which the sample player earns Goal Hunter and Streak Master and his goalkeeper Clean Sheet Guardian.
 */
export async function seedRankings(context: DevContext, teams: SeedTeam[]): Promise<void> {
  for (const { location, names, scores } of OTHER_CITY_GROUPS) {
    const players: Account[] = [];
    for (const [index, displayName] of names.split(', ').entries()) {
      const position = (['GK', 'MID', 'FWD'] as const)[index % 3] ?? 'MID';
      const profile = { displayName, location, position, birthYear: 1994 };
      players.push(await createAccount(context, getSeedEmail(displayName), profile));
    }
    await playSeries(context, { players, scores, startDaysAgo: 5 * scores.length, intervalMs: 5 * DAY_MS });
  }

  const squadPlayers = teams.flatMap(team => team.players);
  const names = ['Nils Berg', 'Tom Reid', 'Rafa Silva', 'Gus Hale', 'Leah Cohen', 'Diego Peña'];
  await playSeries(context, {
    players: names.flatMap(name => squadPlayers.filter(player => player.displayName === name)),
    scores: [2, 3, 1, 2, 4].map(goalCount => [goalCount, 0]),
    startDaysAgo: 18,
    intervalMs: 15 * MINUTE_MS,
  });
  context.clock.reset();

  // Only the sample player has a celebration waiting.
  const samplePlayerId = squadPlayers.find(player => player.email === SAMPLE_PLAYER_EMAIL)?.id;
  await context.database
    .updateTable('badges')
    .set({ isSeen: true })
    .where(eb => eb.not(eb.and({ userId: samplePlayerId, kind: 'streak_master' })))
    .execute();
}

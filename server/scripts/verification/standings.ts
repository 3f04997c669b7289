import { deepStrictEqual } from 'node:assert/strict';
import type { Table } from '@rondo/football-rules/tournament';
import { z } from 'zod';
import type { Page } from '../../src/database/pagination';
import type { FixtureView } from '../../src/routes/tournaments/fixtureSchemas';
import type { Tournament } from '../../src/routes/tournaments/schemas';
import type { Check, VerificationApi } from './verificationApi';

const publishedRowSchema = z.object({
  team: z.string(),
  position: z.int(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  points: z.int(),
});

const competitionSchema = z.object({
  id: z.string(),
  legs: z.int(),
  pointsWin: z.int(),
  pointsDraw: z.int(),
  results: z.array(z.object({ home: z.string(), away: z.string(), homeGoals: z.int(), awayGoals: z.int() })),
  table: z.array(publishedRowSchema),
  tieBreaks: z.array(z.object({ higherTeam: z.string(), lowerTeam: z.string(), decidedBy: z.string() })).default([]),
});

const fileSchema = z.object({
  tables: z.array(competitionSchema),
  unresolvedTies: z.array(competitionSchema).default([]),
});

type Competition = z.infer<typeof competitionSchema>;

/** Seeds the teams in reverse of the published order, so that the seeding cannot produce that order. */
async function startLeague(api: VerificationApi, competition: Competition): Promise<Tournament> {
  const { legs, pointsWin, pointsDraw, table } = competition;
  const settings = {
    name: 'Verification',
    format: 'league',
    teamCount: table.length,
    matchFormat: 11,
    halfMinutes: 45,
  };
  const { id } = await api.sendRequest<Tournament>('POST', '/tournaments', {
    ...settings,
    legs,
    pointsWin,
    pointsDraw,
  });
  const entrants = table.map(row => ({ name: row.team })).reverse();
  await api.sendRequest('POST', `/tournaments/${id}/entrants`, { entrants });
  await api.sendRequest('POST', `/tournaments/${id}/fixtures`);
  return api.sendRequest('GET', `/tournaments/${id}`);
}

async function listFixtures(api: VerificationApi, tournamentId: string, cursor?: string): Promise<FixtureView[]> {
  const path = `/tournaments/${tournamentId}/fixtures?limit=100${cursor ? `&cursor=${cursor}` : ''}`;
  const { items, nextCursor } = await api.sendRequest<Page<FixtureView>>('GET', path);
  return nextCursor ? [...items, ...(await listFixtures(api, tournamentId, nextCursor))] : items;
}

function getEntrantId({ entrants }: Tournament, name: string): string | undefined {
  return entrants.find(entrant => entrant.name === name)?.id;
}

/** In a single leg, the generated fixture may have the published result's sides exchanged. */
async function enterResults(api: VerificationApi, tournament: Tournament, { results }: Competition): Promise<void> {
  const fixtures = new Set(await listFixtures(api, tournament.id));
  const findFixture = (home: string, away: string): FixtureView | undefined => {
    const [homeId, awayId] = [home, away].map(name => getEntrantId(tournament, name));
    return [...fixtures].find(fixture => fixture.homeEntrantId === homeId && fixture.awayEntrantId === awayId);
  };
  for (const { home, away, homeGoals, awayGoals } of results) {
    const sameSidesFixture = findFixture(home, away);
    const fixture = sameSidesFixture ?? findFixture(away, home);
    if (!fixture) {
      throw new Error(`No fixture is left for the result ${home} v ${away}`);
    }
    fixtures.delete(fixture);
    const score = sameSidesFixture ? { home: homeGoals, away: awayGoals } : { home: awayGoals, away: homeGoals };
    await api.sendRequest('PUT', `/fixtures/${fixture.id}/result`, { score });
  }
}

async function getTable(api: VerificationApi, { id }: Tournament): Promise<Table> {
  const { tables } = await api.sendRequest<{ tables: [Table] }>('GET', `/tournaments/${id}/standings`);
  return tables[0];
}

/** Checks that exactly the teams that no criterion separates are tied, and gives them their published order. */
async function orderTies(api: VerificationApi, tournament: Tournament, competition: Competition): Promise<void> {
  const { ties } = await getTable(api, tournament);
  const expectedTiedIds = competition.tieBreaks
    .filter(tieBreak => tieBreak.decidedBy === 'unresolved')
    .flatMap(({ higherTeam, lowerTeam }) => [higherTeam, lowerTeam].map(name => getEntrantId(tournament, name)));
  deepStrictEqual(new Set(ties.flatMap(tie => tie.entrantIds)), new Set(expectedTiedIds));

  const publishedIds = competition.table.flatMap(row => getEntrantId(tournament, row.team) ?? []);
  for (const tie of ties) {
    const entrantIds = publishedIds.filter(id => tie.entrantIds.includes(id));
    await api.sendRequest('PUT', `/tournaments/${tournament.id}/tie-order`, { entrantIds });
  }
}

async function verifyCompetition(api: VerificationApi, competition: Competition): Promise<void> {
  const tournament = await startLeague(api, competition);
  await enterResults(api, tournament, competition);
  await orderTies(api, tournament, competition);

  const rows = (await getTable(api, tournament)).rows.map(row =>
    publishedRowSchema.parse({ ...row, team: tournament.entrants.find(({ id }) => id === row.entrantId)?.name }),
  );
  deepStrictEqual(rows, competition.table);
}

/** One check per competition: its results, entered as a league, must give its published table. */
export function listStandingsChecks(fileContent: unknown): Check[] {
  const { tables, unresolvedTies } = fileSchema.parse(fileContent);
  return [...tables, ...unresolvedTies].map(competition => ({
    name: competition.id,
    run: api => verifyCompetition(api, competition),
  }));
}

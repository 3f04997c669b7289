import { isInProgress } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { findMatchSummaries } from '../matches/summaries';
import type { FixtureView } from '../tournaments/fixtureSchemas';
import { listBracketFixtures, listFixtures } from '../tournaments/fixtureViewService';
import { getTables, getTournament } from '../tournaments/viewService';
import { formatKnockoutRound, toFixtureCard, type FixtureCard } from './fixtureView';
import { joinDetails, VISITOR_ID, type LiveView } from './liveView';
import { renderTemplate } from './rendering';
import { toTeamView, type TeamView } from './teamView';

const FORMAT_LABELS = { league: 'League', knockout: 'Knockout', mixed: 'Groups + knockout' };
const LISTED_FIXTURE_COUNT = 6;
/** Live fixtures are looked for among this many undecided ones, in playing order. */
const SCANNED_FIXTURE_COUNT = 200;

function isLive({ match }: FixtureView): boolean {
  return match !== null && isInProgress(match.status);
}

/** Maps the id of each fixture that is being streamed to its watch URL. */
async function findWatchUrls(
  database: Database,
  fixtures: FixtureView[],
): Promise<Map<string | undefined, string | null>> {
  const matchIds = fixtures.flatMap(fixture => fixture.match?.id ?? []);
  const matches = [...(await findMatchSummaries(database, matchIds, null)).values()];
  return new Map(
    matches.map(({ fixture, stream }) => [fixture?.id, stream?.status === 'live' ? stream.watchUrl : null]),
  );
}

export async function loadTournamentView({ database, clock }: AppContext, id: string): Promise<LiveView> {
  const target = { id, userId: VISITOR_ID };
  const { name, format, matchFormat, status, entrants, knockoutRoundCount, championEntrantId } = await getTournament(
    database,
    target,
  );
  const tables = await getTables(database, id);
  const bracket = await listBracketFixtures(database, target);
  const remaining = await listFixtures(database, target, { filter: 'remaining', limit: SCANNED_FIXTURE_COUNT });
  const decided = await listFixtures(database, target, { filter: 'decided', limit: LISTED_FIXTURE_COUNT });
  const liveFixtures = remaining.items.filter(isLive);
  const watchUrls = await findWatchUrls(database, liveFixtures);

  const teamsById = new Map<string | null, TeamView>(
    entrants.map((entrant, index) => [entrant.id, toTeamView(entrant, index)]),
  );
  const teams = [...teamsById.values()];
  const toCard = (fixture: FixtureView): FixtureCard => toFixtureCard(fixture, teamsById, clock.now().getTime());
  // The bracket shows the knockout fixtures, so the lists leave them out.
  const listCards = (fixtures: FixtureView[]): FixtureCard[] =>
    fixtures
      .filter(fixture => fixture.stage !== 'knockout' && !isLive(fixture))
      .slice(0, LISTED_FIXTURE_COUNT)
      .map(toCard);
  const teamCountLabel = `${teams.length} ${teams.length === 1 ? 'team' : 'teams'}`;
  const description = joinDetails(FORMAT_LABELS[format], teamCountLabel, `${matchFormat}v${matchFormat}`);

  const html = renderTemplate('tournament', {
    name,
    description,
    teams,
    isDraft: status === 'draft',
    hasEnded: status === 'finished',
    champion: teamsById.get(championEntrantId),
    live: liveFixtures.map(fixture => ({ ...toCard(fixture), watchUrl: watchUrls.get(fixture.id) })),
    tables: tables.map(({ group, rows }) => ({
      title: group ? `Group ${group}` : 'Table',
      rows: rows.map(row => ({ ...row, team: teamsById.get(row.entrantId) })),
    })),
    rounds: [...new Set(bracket.map(fixture => fixture.round))].map(round => ({
      title: formatKnockoutRound(round, knockoutRoundCount),
      fixtures: bracket.filter(fixture => fixture.round === round).map(toCard),
    })),
    upcoming: listCards(remaining.items),
    results: listCards(decided.items),
  });
  return { title: name, description, teams, html };
}

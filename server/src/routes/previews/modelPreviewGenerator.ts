import { getOpposingSide, type Side } from '@rondo/football-rules/lineup';
import type { Database } from '../../database/database';
import type { GeneratedPreview, PreviewGenerator, PreviewInput } from '../../gateways/previewGenerator';
import { listTeamResults } from '../teams/matchRepository';
import { getForm } from '../teams/statisticsService';
import { listFacts, type SideHistory } from './facts';
import { loadOddsPredictor } from './oddsService';
import { findPlayerProfiles } from './profileRepository';
import { selectSpotlights } from './spotlights';

async function loadSideHistory(database: Database, input: PreviewInput, side: Side): Promise<SideHistory> {
  const { teamId, players } = input[side];
  const userIds = players.flatMap(player => player.userId ?? []);
  const [results, profiles] = await Promise.all([
    teamId === null ? [] : listTeamResults(database, teamId),
    findPlayerProfiles(database, userIds, input[getOpposingSide(side)].teamId),
  ]);
  return { teamId, results, profiles };
}

async function generatePreview(database: Database, input: PreviewInput): Promise<GeneratedPreview> {
  const [predictor, home, away] = await Promise.all([
    loadOddsPredictor(database, [input.home, input.away]),
    loadSideHistory(database, input, 'home'),
    loadSideHistory(database, input, 'away'),
  ]);
  return {
    ...predictor.predictOdds(input),
    form: { home: getForm(home.results), away: getForm(away.results) },
    spotlights: selectSpotlights(input, new Map([...home.profiles, ...away.profiles])),
    facts: listFacts({ home, away }),
  };
}

export function createModelPreviewGenerator(database: Database): PreviewGenerator {
  return { generatePreview: input => generatePreview(database, input) };
}

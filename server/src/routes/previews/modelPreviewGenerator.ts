import type { Database } from '../../database/database';
import type { GeneratedPreview, PreviewGenerator, PreviewInput, PreviewSide } from '../../gateways/previewGenerator';
import { listTeamResults } from '../teams/matchRepository';
import { getForm } from '../teams/statisticsService';
import { listFacts, type SideHistory } from './facts';
import { loadOddsPredictor } from './oddsService';
import { selectSpotlights } from './spotlights';

async function generatePreview(database: Database, input: PreviewInput): Promise<GeneratedPreview> {
  const predictor = await loadOddsPredictor(database, [input.home, input.away]);
  const loadHistory = async ({ teamId, players }: PreviewSide): Promise<SideHistory> => ({
    teamId,
    results: teamId === null ? [] : await listTeamResults(database, teamId),
    profiles: players.flatMap(player => predictor.profiles.get(player.userId ?? '') ?? []),
  });
  const [home, away] = await Promise.all([loadHistory(input.home), loadHistory(input.away)]);

  return {
    ...predictor.predictOdds(input),
    form: { home: getForm(home.results), away: getForm(away.results) },
    spotlights: selectSpotlights(input, predictor.profiles),
    facts: listFacts({ home, away }),
  };
}

export function createModelPreviewGenerator(database: Database): PreviewGenerator {
  return { generatePreview: input => generatePreview(database, input) };
}

import { SIDES } from '@rondo/football-rules/lineup';
import type { GeneratedPreview, PreviewGenerator, PreviewInput } from '../../src/gateways/previewGenerator';
import { SPOTLIGHTS_PER_SIDE } from '../../src/routes/previews/spotlights';

export const PREVIEW_GENERATOR_MODES = ['model', 'fixed', 'unreachable', 'unresponsive'] as const;
export type PreviewGeneratorMode = (typeof PREVIEW_GENERATOR_MODES)[number];

function buildFixedPreview(input: PreviewInput): GeneratedPreview {
  return {
    homeWinPct: 52,
    drawPct: 19,
    awayWinPct: 29,
    form: { home: ['win', 'win', 'draw', 'win', 'loss'], away: ['loss', 'win', 'loss', 'draw', 'win'] },
    spotlights: SIDES.flatMap(side =>
      input[side].players.slice(0, SPOTLIGHTS_PER_SIDE).map(({ playerId, userId }) => ({
        side,
        playerId,
        userId,
        reason: { kind: 'recentGoals' as const, count: 11, matchCount: 10 },
      })),
    ),
    facts: [{ kind: 'homeWins', side: 'home', count: 4, matchCount: 5 }],
  };
}

/** Uses the real model, except for the matches that a test has given another mode. */
export class FakePreviewGenerator implements PreviewGenerator {
  private readonly modesByMatchId = new Map<string, PreviewGeneratorMode>();

  constructor(private readonly modelGenerator: PreviewGenerator) {}

  setMode(matchId: string, mode: PreviewGeneratorMode): void {
    this.modesByMatchId.set(matchId, mode);
  }

  generatePreview(input: PreviewInput): Promise<GeneratedPreview> {
    switch (this.modesByMatchId.get(input.matchId) ?? 'model') {
      case 'model':
        return this.modelGenerator.generatePreview(input);
      case 'fixed':
        return Promise.resolve(buildFixedPreview(input));
      case 'unreachable':
        return Promise.reject(new Error(`The generator's mode for matchId ${input.matchId} is 'unreachable'`));
      case 'unresponsive':
        return new Promise(() => undefined);
    }
  }
}

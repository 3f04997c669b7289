import { SIDES } from '@rondo/football-rules/lineup';
import { addMilliseconds, SECOND_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import type { GeneratedPreview, PreviewInput } from '../../gateways/previewGenerator';
import { ConflictError, ServiceUnavailableError, TooManyRequestsError } from '../../http/errors';
import { createMatchNotFoundError } from '../matches/errors';
import type { MatchRecord } from '../matches/matchRecord';
import { findMatch } from '../matches/repository';
import { hashPreviewInput, loadPreviewInput } from './previewInput';
import { findPreview, savePreview } from './previewRepository';
import { REGENERATION_INTERVAL_MS, toPreview } from './previewView';
import type { Preview } from './schemas';

/** Shorter than the app's 15 seconds, so that an attempt which the app has given up on never uses the hour. */
export const GENERATION_TIMEOUT_MS = 12 * SECOND_MS;

async function requireMatch({ database }: AppContext, matchId: string): Promise<MatchRecord> {
  const match = await findMatch(database, matchId);
  if (!match) {
    throw createMatchNotFoundError(matchId);
  }
  return match;
}

export async function getPreview(context: AppContext, viewerId: string, matchId: string): Promise<Preview | null> {
  const match = await requireMatch(context, matchId);
  const row = await findPreview(context.database, matchId);
  return row ? toPreview(context, match, viewerId, row) : null;
}

async function assertCanGenerate({ database, clock }: AppContext, match: MatchRecord): Promise<void> {
  if (match.status !== 'scheduled') {
    throw new ConflictError('PREVIEW_AFTER_KICK_OFF', `Match ${match.id} has the status ${match.status}`);
  }
  if (SIDES.every(side => match.lineups[side] === null)) {
    throw new ConflictError('PREVIEW_NEEDS_LINEUP', `Match ${match.id} has no line-up`);
  }
  const previous = await findPreview(database, match.id);
  const remainingMs = previous ? previous.generatedAt.getTime() + REGENERATION_INTERVAL_MS - clock.now().getTime() : 0;
  if (remainingMs > 0) {
    throw new TooManyRequestsError('PREVIEW_TOO_SOON', `The preview of match ${match.id} is less than an hour old`, {
      retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
    });
  }
}

async function runGenerator({ gateways, logger }: AppContext, input: PreviewInput): Promise<GeneratedPreview> {
  let timeoutId: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`No preview after ${GENERATION_TIMEOUT_MS} ms`)),
      GENERATION_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([gateways.previewGenerator.generatePreview(input), timeout]);
  } catch (error) {
    logger.error({ err: error, matchId: input.matchId }, 'Preview generation failed');
    throw new ServiceUnavailableError(
      'PREVIEW_UNAVAILABLE',
      `The preview of match ${input.matchId} could not be generated`,
    );
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Of simultaneous requests, the first to finish is stored, and all of them return that preview. */
export async function generatePreview(context: AppContext, viewerId: string, matchId: string): Promise<Preview> {
  const { database, clock } = context;
  const match = await requireMatch(context, matchId);
  await assertCanGenerate(context, match);

  const generated = await runGenerator(context, await loadPreviewInput(database, match));
  const generatedAt = clock.now();
  const content = { ...generated, unannouncedSides: SIDES.filter(side => match.lineups[side] === null) };
  const row = await savePreview(
    database,
    { matchId, content, inputHash: hashPreviewInput(match), generatedAt },
    addMilliseconds(generatedAt, -REGENERATION_INTERVAL_MS),
  );
  return toPreview(context, match, viewerId, row);
}

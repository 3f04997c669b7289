import { normalizeSingleLineText, PLAYER_POSITIONS } from '@rondo/football-rules/input';
import { z } from 'zod';

// PostgreSQL returns ids in lower case, and ids are compared as strings.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const positionSchema = z.enum(PLAYER_POSITIONS).meta({ id: 'PlayerPosition' });
export const noContentSchema = z.null().describe('No content');

/** A single line of a user's text. The length limits apply after normalization. */
export function createTextSchema(length: { min: number; max: number }): z.ZodString {
  return z.string().overwrite(normalizeSingleLineText).min(length.min).max(length.max);
}

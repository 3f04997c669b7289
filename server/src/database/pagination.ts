import { z } from 'zod';
import { BadRequestError } from '../http/errors';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

// A cursor can hold a search name, in which one character of the name becomes up to 33 bytes.
const MAX_CURSOR_LENGTH = 2000;

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(
  id: string,
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function decodeCursor<SortKey>(cursor: string | undefined, schema: z.ZodType<SortKey>): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new BadRequestError('INVALID_CURSOR', 'cursor is not a value that this route returned');
  }
}

/** Builds a page from rows that were queried with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(getSortKey(lastItem)) : null };
}

import { sql, type RawBuilder } from 'kysely';

/**
 * SQL condition: for each of `prefixes`, `search_name` has a word that starts with it. The prefixes must come from
 * `normalizeSearchText`, which removes the quotes and backslashes that could end a quoted lexeme.
 */
export function matchesWordPrefixes(prefixes: string[]): RawBuilder<boolean> {
  const textQuery = prefixes.map(prefix => `'${prefix}':*`).join(' & ');
  return sql`to_tsvector('simple', search_name) @@ to_tsquery('simple', ${textQuery})`;
}

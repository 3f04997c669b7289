import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

export interface PrefixSearch {
  table: 'users' | 'teams';
  /** Must come from `normalizeSearchText`, which removes the quotes and backslashes that could end a quoted lexeme. */
  prefixes: string[];
  /** Every other condition of the page, its cursor included. */
  condition: Expression<SqlBool>;
  limit: number;
}

const NAME_SCAN_ROW_COUNT = 1000;

/**
 * SQL condition: the row is one of the first `limit`, by name and id, whose `search_name` has a word that starts with
 * each of `prefixes`.
 *
 * Common prefixes fill the page from the next few names. All others read their matches from the word index. The planner
 * cannot make this choice, because it cannot estimate a prefix, and a wrong guess scans the whole table.
 */
export function isInPrefixSearchPage({ table, prefixes, condition, limit }: PrefixSearch): RawBuilder<boolean> {
  const textQuery = prefixes.map(prefix => `'${prefix}':*`).join(' & ');
  const isMatch = sql`to_tsvector('simple', search_name) @@ to_tsquery('simple', ${textQuery})`;
  const candidates = sql`SELECT id, search_name FROM ${sql.table(table)} WHERE (${condition})`;
  return sql`${sql.table(table)}.id = ANY(coalesce(
    (
      SELECT array_agg(id) FROM (
        SELECT id FROM (${candidates} ORDER BY search_name, id LIMIT ${NAME_SCAN_ROW_COUNT}) AS next_names
        WHERE ${isMatch} ORDER BY search_name, id LIMIT ${limit}
      ) AS page
      HAVING count(*) = ${limit}
    ),
    ARRAY(
      WITH all_matches AS MATERIALIZED (${candidates} AND ${isMatch})
      SELECT id FROM all_matches ORDER BY search_name, id LIMIT ${limit}
    )
  ))`;
}

import { normalizeSearchText } from '@rondo/football-rules/input';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import { idSchema } from '../../http/schemas';
import { getUser, type UserRow } from '../account/repository';
import { resolveCity } from '../cities/service';
import { hasBlockWith } from '../safety/blocks';
import { isConnectedTo, listPlayersByName, type CirclePlayerRow } from './players';
import type { CirclePlayer, PlayerSearch } from './schemas';

const cursorSchema = z.tuple([z.int().min(0), z.tuple([z.string(), idSchema])]);

async function buildFilters(viewer: UserRow, search: PlayerSearch, hasQuery: boolean): Promise<RawBuilder<boolean>[]> {
  const { city, cityId, country = viewer.country, position, lookingForGame } = search;
  const filters = [sql<boolean>`NOT ${hasBlockWith(viewer.id, 'users.id')}`];
  if (!hasQuery) {
    filters.push(sql`users.id <> ${viewer.id}`);
  }
  if (city) {
    filters.push(sql`city_key = ${(await resolveCity({ country, city, cityId })).cityKey}`);
  }
  if (position) {
    filters.push(sql`position = ${position}`);
  }
  if (lookingForGame) {
    filters.push(sql`looking_for_game`);
  }
  return filters;
}

/** Lists the viewer's connections first, then their city, then everyone else. Each tier is one indexed query. */
export async function searchPlayers(
  database: Database,
  viewerId: string,
  search: PlayerSearch,
): Promise<Page<CirclePlayer>> {
  const viewer = await getUser(database, viewerId);
  const searchText = normalizeSearchText(search.query ?? '');
  const prefixes = searchText === '' ? undefined : searchText.split(' ');
  const filters = await buildFilters(viewer, search, prefixes !== undefined);
  const isConnection = isConnectedTo(viewerId);
  const tiers = [
    isConnection,
    sql<boolean>`NOT ${isConnection} AND city_key = ${viewer.cityKey}`,
    sql<boolean>`NOT ${isConnection} AND city_key <> ${viewer.cityKey}`,
  ];
  const [firstTierIndex = 0, sortKey] = decodeCursor(search.cursor, cursorSchema) ?? [];

  const rows: (CirclePlayerRow & { tierIndex: number })[] = [];
  for (const [tierIndex, tier] of tiers.entries()) {
    if (tierIndex >= firstTierIndex && rows.length <= search.limit) {
      const page = { after: tierIndex === firstTierIndex ? sortKey : undefined, limit: search.limit + 1 - rows.length };
      const players = await listPlayersByName(database, viewerId, [tier, ...filters], { ...page, prefixes });
      rows.push(...players.map(player => ({ ...player, tierIndex })));
    }
  }
  return buildPage(rows, search.limit, row => [row.tierIndex, [row.searchName, row.id]]);
}

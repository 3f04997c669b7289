import { sql } from 'kysely';
import type { Database } from '../database/database';
import { BadRequestError } from '../http/errors';
import { idSchema } from '../http/schemas';
import { MODERATION_ACTIONS } from './actions';

const MAX_LISTED_REPORT_COUNT = 200;

const USAGE = [
  'Usage: npm run moderate -- <command>',
  `  ${'reports'.padEnd(24)}List the ${MAX_LISTED_REPORT_COUNT} oldest open reports, one JSON object a line`,
  ...Object.entries(MODERATION_ACTIONS).map(
    ([name, { description }]) => `  ${`${name} <id>`.padEnd(24)}${description}`,
  ),
].join('\n');

/** `authorId` is the user who is responsible for the target. A tournament's `content` includes its typed team names. */
async function listOpenReports(database: Database): Promise<object[]> {
  const { rows } = await sql<object>`
    SELECT reports.created_at, target_type, target_id, reason, details, reporter_id,
      coalesce(users.id, messages.sender_id, teams.owner_id, matches.recorder_id, tournaments.organiser_id) AS author_id,
      coalesce(
        users.display_name, messages.text, teams.name, matches.home_name || ' v ' || matches.away_name,
        tournaments.name || coalesce(': ' || (
          SELECT string_agg(name, ', ' ORDER BY seed) FROM entrants WHERE tournament_id = target_id AND team_id IS NULL
        ), '')
      ) AS content,
      coalesce(users.photo_url, teams.badge_url) AS image_url
    FROM reports
    LEFT JOIN users ON target_type = 'user' AND users.id = target_id
    LEFT JOIN messages ON target_type = 'message' AND messages.id = target_id
    LEFT JOIN teams ON target_type = 'team' AND teams.id = target_id
    LEFT JOIN matches ON target_type = 'match' AND matches.id = target_id
    LEFT JOIN tournaments ON target_type = 'tournament' AND tournaments.id = target_id
    WHERE resolved_at IS NULL
    ORDER BY reports.created_at
    LIMIT ${MAX_LISTED_REPORT_COUNT}`.execute(database);
  return rows;
}

/** Runs the operator's command line and returns its output. */
export async function runModerationCommand(database: Database, args: string[], now: Date): Promise<string> {
  const [name = '', idArgument] = args;
  if (name === 'reports') {
    // JSON escapes control characters, so users' text cannot act on the operator's terminal.
    return (await listOpenReports(database)).map(report => JSON.stringify(report)).join('\n') || 'No open reports';
  }
  const action = Object.hasOwn(MODERATION_ACTIONS, name) ? MODERATION_ACTIONS[name] : undefined;
  const id = idSchema.safeParse(idArgument).data;
  if (!action || !id || args.length > 2) {
    throw new BadRequestError('VALIDATION_FAILED', USAGE);
  }
  return database.transaction().execute(async transaction => {
    await action.run(transaction, id, now);
    const { numUpdatedRows } = await transaction
      .updateTable('reports')
      .set({ resolvedAt: now })
      .where('targetId', '=', id)
      .where('resolvedAt', 'is', null)
      .executeTakeFirst();
    return `${name} ${id}: done. Reports closed: ${numUpdatedRows}`;
  });
}

import {
  normalizeMultilineText,
  REPORT_DETAILS_MAX_LENGTH,
  REPORT_REASONS,
  REPORT_TARGET_TYPES,
  REPORTS_PER_DAY,
} from '@rondo/football-rules/social';
import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { NotFoundError, TooManyRequestsError } from '../../http/errors';
import { idSchema } from '../../http/schemas';
import { findMessage } from '../chats/repository';

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  details: z.string().overwrite(normalizeMultilineText).max(REPORT_DETAILS_MAX_LENGTH).optional(),
});

type Report = z.infer<typeof reportSchema>;

const TARGET_TABLES = { user: 'users', team: 'teams', match: 'matches', tournament: 'tournaments' } as const;

/** Reporting shows a message to a moderator, so only its recipient can do so. */
async function canReportTarget(
  database: Database,
  reporterId: string,
  { targetType, targetId }: Report,
): Promise<boolean> {
  if (targetType === 'message') {
    return (await findMessage(database, targetId))?.recipientId === reporterId;
  }
  const target = await database
    .selectFrom(TARGET_TABLES[targetType])
    .select('id')
    .where('id', '=', targetId)
    .executeTakeFirst();
  return target !== undefined;
}

/** A second report of the same target replaces the reporter's open one. */
export async function createReport({ database, clock }: AppContext, reporterId: string, report: Report): Promise<void> {
  if (!(await canReportTarget(database, reporterId, report))) {
    throw new NotFoundError('NOT_FOUND', `The ${report.targetType} ${report.targetId} does not exist`);
  }
  const now = clock.now();
  const { reportCount } = await database
    .selectFrom('reports')
    .select(eb => eb.fn.countAll<number>().as('reportCount'))
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', addMilliseconds(now, -DAY_MS))
    .executeTakeFirstOrThrow();
  if (reportCount >= REPORTS_PER_DAY) {
    throw new TooManyRequestsError('REPORT_LIMIT_REACHED', `A user can send ${REPORTS_PER_DAY} reports a day`);
  }
  const content = { reason: report.reason, details: report.details || null };
  await database
    .insertInto('reports')
    .values({ ...report, ...content, reporterId, createdAt: now })
    .onConflict(conflict =>
      conflict.columns(['targetId', 'targetType', 'reporterId']).where('resolvedAt', 'is', null).doUpdateSet(content),
    )
    .execute();
}

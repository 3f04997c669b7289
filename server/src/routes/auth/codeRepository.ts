import type { Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { SignInCodes } from '../../database/tables.generated';

export type CodeRow = Selectable<SignInCodes>;

/** Replaces the address's code unless that was requested after `resendCutoff`. Returns the new row's id. */
export async function replaceCodeRequest(
  database: Database,
  request: { email: string; requestedAt: Date; resendCutoff: Date },
): Promise<string | undefined> {
  const { email, requestedAt, resendCutoff } = request;
  const row = await database
    .insertInto('signInCodes')
    .values({ email, requestedAt })
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet(eb => ({ id: eb.ref('excluded.id'), codeHmac: null, failedAttemptCount: 0, requestedAt }))
        .where('signInCodes.requestedAt', '<=', resendCutoff),
    )
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}

/** Returns the address, or undefined when the request was replaced, used or made before `expiryCutoff`. */
export async function storeCodeHmac(
  database: Database,
  code: { id: string; codeHmac: Buffer; expiryCutoff: Date },
): Promise<string | undefined> {
  const row = await database
    .updateTable('signInCodes')
    .set({ codeHmac: code.codeHmac })
    .where('id', '=', code.id)
    .where('requestedAt', '>', code.expiryCutoff)
    .returning('email')
    .executeTakeFirst();
  return row?.email;
}

export function lockCode(transaction: Database, email: string): Promise<CodeRow | undefined> {
  return transaction.selectFrom('signInCodes').selectAll().where('email', '=', email).forUpdate().executeTakeFirst();
}

export async function deleteCode(database: Database, email: string): Promise<void> {
  await database.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export async function recordFailedAttempt(
  transaction: Database,
  attempt: { codeId: string; emailHmac: Buffer; failedAt: Date },
): Promise<void> {
  const { codeId, ...failure } = attempt;
  await transaction
    .updateTable('signInCodes')
    .set(eb => ({ failedAttemptCount: eb('failedAttemptCount', '+', 1) }))
    .where('id', '=', codeId)
    .execute();
  await transaction.insertInto('signInFailures').values(failure).execute();
}

export async function countFailuresSince(database: Database, emailHmac: Buffer, cutoff: Date): Promise<number> {
  const { failureCount } = await database
    .selectFrom('signInFailures')
    .select(eb => eb.fn.countAll<number>().as('failureCount'))
    .where('emailHmac', '=', emailHmac)
    .where('failedAt', '>', cutoff)
    .executeTakeFirstOrThrow();
  return failureCount;
}

export async function deleteCodesAndFailuresBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('requestedAt', '<', cutoff).execute();
  await database.deleteFrom('signInFailures').where('failedAt', '<', cutoff).execute();
}

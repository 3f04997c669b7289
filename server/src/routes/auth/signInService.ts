import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_RESEND_SECONDS } from '@rondo/football-rules/input';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '@rondo/football-rules/time';
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ApiError, BadRequestError, ForbiddenError, TooManyRequestsError } from '../../http/errors';
import { defineJob, enqueueJob } from '../../jobs/jobs';
import { findUserByEmail } from '../account/repository';
import { toAccount } from '../account/service';
import * as codes from './codeRepository';
import type { SignInResult } from './schemas';
import { createSession } from './sessionService';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT_PER_CODE = 5;
const MAX_FAILURE_COUNT_PER_DAY = 20;

export const SEND_SIGN_IN_CODE_JOB = defineJob('send_sign_in_code', z.object({ codeId: z.uuid() }));

function computeHmac(context: AppContext, text: string): Buffer {
  return createHmac('sha256', context.config.APP_SECRET).update(text).digest();
}

function getExpiryCutoff(context: AppContext): Date {
  return addMilliseconds(context.clock.now(), -CODE_LIFETIME_MINUTES * MINUTE_MS);
}

export async function requestSignInCode({ database, clock }: AppContext, email: string): Promise<void> {
  const requestedAt = clock.now();
  const resendCutoff = addMilliseconds(requestedAt, -SIGN_IN_CODE_RESEND_SECONDS * SECOND_MS);
  await database.transaction().execute(async transaction => {
    const codeId = await codes.replaceCodeRequest(transaction, { email, requestedAt, resendCutoff });
    if (!codeId) {
      throw new TooManyRequestsError(
        'CODE_RESEND_TOO_SOON',
        `A code can be requested once every ${SIGN_IN_CODE_RESEND_SECONDS} seconds`,
      );
    }
    await enqueueJob(transaction, SEND_SIGN_IN_CODE_JOB, { codeId });
  });
}

/** The job generates the code, so that it is never stored in clear text, even in the job queue. */
export async function sendSignInCode(context: AppContext, { codeId }: { codeId: string }): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const email = await codes.storeCodeHmac(context.database, {
    id: codeId,
    codeHmac: computeHmac(context, `${codeId}:${code}`),
    expiryCutoff: getExpiryCutoff(context),
  });
  if (email) {
    await context.gateways.mailer.send({
      to: email,
      subject: `${code} is your Rondo code`,
      text: `Your Rondo sign-in code is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    });
  }
}

/** Returns the refusal instead of throwing it, so that the transaction commits the failed attempt. */
async function consumeCode(
  context: AppContext,
  transaction: Database,
  { email, code }: { email: string; code: string },
): Promise<ApiError | undefined> {
  const now = context.clock.now();
  const emailHmac = computeHmac(context, email);
  const row = await codes.lockCode(transaction, email);

  const failureCount = await codes.countFailuresSince(transaction, emailHmac, addMilliseconds(now, -DAY_MS));
  if (failureCount >= MAX_FAILURE_COUNT_PER_DAY) {
    return new TooManyRequestsError('SIGN_IN_LOCKED', `email has ${failureCount} failed attempts in 24 hours`);
  }
  if (!row || row.requestedAt <= getExpiryCutoff(context)) {
    return new BadRequestError('CODE_EXPIRED', 'email has no current code');
  }
  if (row.failedAttemptCount >= MAX_ATTEMPT_COUNT_PER_CODE) {
    return new BadRequestError('CODE_ATTEMPTS_EXCEEDED', `A code allows ${MAX_ATTEMPT_COUNT_PER_CODE} attempts`);
  }
  if (!row.codeHmac || !timingSafeEqual(row.codeHmac, computeHmac(context, `${row.id}:${code}`))) {
    await codes.recordFailedAttempt(transaction, { codeId: row.id, emailHmac, failedAt: now });
    const remainingAttemptCount = MAX_ATTEMPT_COUNT_PER_CODE - row.failedAttemptCount - 1;
    return new BadRequestError('CODE_INCORRECT', 'code does not match', { remainingAttemptCount });
  }
  await codes.deleteCode(transaction, email);
  return undefined;
}

async function openSession(transaction: Database, email: string, now: Date): Promise<SignInResult | ApiError> {
  const user = await findUserByEmail(transaction, email);
  if (user?.suspendedAt) {
    return new ForbiddenError('ACCOUNT_SUSPENDED', 'The account is suspended');
  }
  const token = await createSession(transaction, user ? { userId: user.id } : { signUpEmail: email }, now);
  return { token, account: user ? toAccount(user) : null };
}

export async function signIn(context: AppContext, request: { email: string; code: string }): Promise<SignInResult> {
  const result = await context.database.transaction().execute(async transaction => {
    const refusal = await consumeCode(context, transaction, request);
    return refusal ?? openSession(transaction, request.email, context.clock.now());
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}

export function deleteExpiredCodes({ database, clock }: AppContext): Promise<void> {
  return codes.deleteCodesAndFailuresBefore(database, addMilliseconds(clock.now(), -DAY_MS));
}

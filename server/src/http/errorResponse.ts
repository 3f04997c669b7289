import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import pg from 'pg';
import { isTransientDatabaseError } from '../database/transientErrors';
import { ApiError, BadRequestError, createValidationError, type ErrorBody } from './errors';

export interface ErrorResponse {
  statusCode: number;
  body: ErrorBody;
}

const MAX_REPORTED_FIELD_COUNT = 20;

const FRAMEWORK_ERROR_CODES: Record<number, string> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

// SQLSTATE codes for a value that PostgreSQL cannot represent: NUL in text or JSON, number or date out of range.
const UNREPRESENTABLE_VALUE_STATES = new Set(['22021', '22P05', '22003', '22007', '22008', '22009']);

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_REPORTED_FIELD_COUNT);
    return createValidationError(
      issues.map(issue => ({ path: issue.instancePath.slice(1).replaceAll('/', '.'), message: issue.message ?? '' })),
    );
  }
  if (error instanceof pg.DatabaseError && UNREPRESENTABLE_VALUE_STATES.has(error.code ?? '')) {
    return new BadRequestError('VALIDATION_FAILED', 'A value is out of range or contains an unsupported character');
  }
  return undefined;
}

/** Maps anything that a route or socket handler throws to the standard error shape, and logs the unexpected. */
export function toErrorResponse(error: unknown, logger: FastifyBaseLogger): ErrorResponse {
  const apiError = toApiError(error);
  if (apiError) {
    return { statusCode: apiError.statusCode, body: apiError.toBody() };
  }
  if (isTransientDatabaseError(error)) {
    logger.warn({ err: error }, 'Request failed on a transient database error');
    return { statusCode: 503, body: { code: 'SERVICE_UNAVAILABLE', message: 'The database is unavailable; retry' } };
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode >= 400 && statusCode < 500) {
    return { statusCode, body: { code: FRAMEWORK_ERROR_CODES[statusCode] ?? 'BAD_REQUEST', message } };
  }
  logger.error({ err: error }, 'Request failed');
  return { statusCode: 500, body: { code: 'INTERNAL_ERROR', message: 'The server could not complete the request' } };
}

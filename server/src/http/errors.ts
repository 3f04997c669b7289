import { z } from 'zod';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** An expected refusal. The app translates `code`; `message` is for developers. */
export abstract class ApiError extends Error {
  abstract readonly statusCode: number;

  constructor(
    readonly code: string,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export class BadRequestError extends ApiError {
  readonly statusCode = 400;
}

export class UnauthorizedError extends ApiError {
  readonly statusCode = 401;
}

export class ForbiddenError extends ApiError {
  readonly statusCode = 403;
}

export class NotFoundError extends ApiError {
  readonly statusCode = 404;
}

export class ConflictError extends ApiError {
  readonly statusCode = 409;
}

export class PayloadTooLargeError extends ApiError {
  readonly statusCode = 413;
}

export class UnsupportedMediaTypeError extends ApiError {
  readonly statusCode = 415;
}

export class TooManyRequestsError extends ApiError {
  readonly statusCode = 429;
}

export class ServiceUnavailableError extends ApiError {
  readonly statusCode = 503;
}

export interface FieldProblem {
  /** The dotted path of the field, such as `home.name`. */
  path: string;
  message: string;
}

export function createValidationError(fields: FieldProblem[]): BadRequestError {
  const message = fields.map(field => `${field.path || 'input'}: ${field.message}`).join('; ');
  return new BadRequestError('VALIDATION_FAILED', message, { fields });
}

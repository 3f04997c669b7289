import type { MatchError } from '@rondo/football-rules/match';
import { ConflictError, NotFoundError } from '../../http/errors';

export function createMatchNotFoundError(matchId: string): NotFoundError {
  return new NotFoundError('MATCH_NOT_FOUND', `No match has the id ${matchId}`);
}

export function createRuleError({ code, ...details }: MatchError): ConflictError {
  return new ConflictError(code, `The match rules refuse the change with ${code} ${JSON.stringify(details)}`, details);
}

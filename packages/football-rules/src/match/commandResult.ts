import type { CommandResult, MatchError } from './commands';
import type { MatchState } from './types';

export function acceptCommand(state: MatchState): CommandResult {
  return { ok: true, state };
}

export function rejectCommand(error: MatchError): CommandResult {
  return { ok: false, error };
}

import { applyMatchCommand, hasEnded, type MatchCommand, type MatchState } from '@rondo/football-rules/match';
import type { Database } from '../../database/database';
import type { ApiError } from '../../http/errors';
import { createRuleError } from './errors';
import { replaceUnlistablePlayers } from './listablePlayers';
import type { MatchRecord } from './matchRecord';
import { insertCommands, type MatchChanges } from './repository';
import { saveMatchState } from './saveMatchState';

/** Collects one user's commands for a locked match, and stores them together. */
export class CommandLog {
  private readonly entries: { command: MatchCommand; isCorrection: boolean }[] = [];
  private currentState: MatchState;

  constructor(
    private readonly transaction: Database,
    private readonly match: MatchRecord,
    private readonly actorId: string,
  ) {
    this.currentState = match;
  }

  get state(): MatchState {
    return this.currentState;
  }

  get commandCount(): number {
    return this.entries.length;
  }

  /** Applies the command and returns null, or returns the reason why the rules refuse it. */
  async append(receivedCommand: MatchCommand): Promise<ApiError | null> {
    const command = await replaceUnlistablePlayers(this.transaction, this.state, this.actorId, receivedCommand);
    const result = applyMatchCommand(this.state, command);
    if (!result.ok) {
      return createRuleError(result.error);
    }
    this.entries.push({ command, isCorrection: hasEnded(this.state.status) && command.kind !== 'noop' });
    this.currentState = result.state;
    return null;
  }

  async save(now: Date, changes?: MatchChanges): Promise<MatchRecord> {
    const { transaction, match, actorId, state } = this;
    await insertCommands(
      transaction,
      this.entries.map(({ command, isCorrection }) => ({
        matchId: match.id,
        id: command.id,
        userId: actorId,
        matchVersion: match.matchVersion + 1,
        command: JSON.stringify(command),
        isCorrection,
        receivedAt: now,
      })),
    );
    return saveMatchState(transaction, match, { state, actorId, now, changes });
  }
}

import type { Lineup, Side } from '@rondo/football-rules/lineup';
import {
  applyMatchCommand,
  createMatchCommand,
  type GoalDetails,
  type MatchAction,
  type MatchCommand,
  type MatchState,
} from '@rondo/football-rules/match';
import { MINUTE_MS } from '@rondo/football-rules/time';
import { randomUUID } from 'node:crypto';
import { submitCommands } from '../../src/routes/matches/commandService';
import type { MatchRecord } from '../../src/routes/matches/matchRecord';
import type { DevContext } from '../devContext';
import { SQUAD_SHIRT_NUMBERS, type SeedTeam } from './teams';

const STARTER_COUNT = 7;
const HALF_TIME_BREAK_MINUTES = 5;

/** A 7v7 line-up in 2-3-1. A participant's id is the player's user id. */
export function buildSeedLineup(team: SeedTeam): Lineup {
  return {
    formation: '2-3-1',
    participants: team.players.map((player, index) => ({
      participantId: player.id,
      userId: player.id,
      guestName: null,
      shirtNumber: SQUAD_SHIRT_NUMBERS[index] ?? null,
      starter: index < STARTER_COUNT,
      slot: index < STARTER_COUNT ? index : null,
    })),
  };
}

/** Builds a recorder's commands minute by minute, and submits them through the command service. */
export class MatchScript {
  private readonly commands: MatchCommand[] = [];
  private currentState: MatchState;

  constructor(
    private readonly match: MatchRecord,
    private readonly kickOffTime: Date,
  ) {
    this.currentState = match;
  }

  get state(): MatchState {
    return this.currentState;
  }

  /** `playedMinutes` counts from kick-off and excludes the half-time break. Returns the command's id. */
  addAction(playedMinutes: number, action: MatchAction): string {
    const isSecondHalf = this.state.clockState.period === 2 || action.kind === 'startSecondHalf';
    const offsetMs = (playedMinutes + (isSecondHalf ? HALF_TIME_BREAK_MINUTES : 0)) * MINUTE_MS;
    const command = createMatchCommand(this.state, action, {
      id: randomUUID(),
      clientSeq: this.match.lastClientSeq + this.commands.length + 1,
      clientTimestamp: Math.round(this.kickOffTime.getTime() + offsetMs),
    });
    const result = applyMatchCommand(this.state, command);
    if (!result.ok) {
      throw new Error(`The seed's ${action.kind} command is invalid: ${JSON.stringify(result.error)}`);
    }
    this.currentState = result.state;
    this.commands.push(command);
    return command.id;
  }

  addGoal(playedMinutes: number, side: Side, details: Partial<GoalDetails>): void {
    this.addAction(playedMinutes, {
      kind: 'recordEvent',
      details: { type: 'goal', side, playerId: null, assistId: null, tags: [], golazo: false, ...details },
    });
  }

  /** Moves the clock to the last command, and submits all commands as the match's recorder. */
  async submit(context: DevContext): Promise<void> {
    const { id, recorderId, recorderEpoch, recorderDeviceId } = this.match;
    context.clock.setTime(new Date(this.commands.at(-1)?.clientTimestamp ?? this.kickOffTime));
    const batch = { deviceId: recorderDeviceId ?? randomUUID(), recorderEpoch, commands: this.commands };
    const { rejection } = await submitCommands(context, id, recorderId, batch);
    if (rejection) {
      throw new Error(`The server rejected a seed command: ${rejection.error.message}`);
    }
  }
}

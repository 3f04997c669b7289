import { fillWithGuests, getDefaultFormation } from '@rondo/football-rules/lineup';
import { applyMatchCommand, createMatchCommand, type MatchAction } from '@rondo/football-rules/match';
import { randomUUID } from 'node:crypto';
import type { TestPlayer, TestServer } from '../support/testServer';

export function createPlayers(server: TestServer, count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => server.createPlayer({ displayName: `Player ${index + 1}` })),
  );
}

export function buildMatchBody(overrides = {}) {
  return {
    id: randomUUID(),
    deviceId: randomUUID(),
    format: 5,
    halfMinutes: 20,
    scheduledAt: new Date().toISOString(),
    venue: 'Mabley Green',
    home: { name: 'Reds' },
    away: { name: 'Blues' },
    ...overrides,
  };
}

/**
 * Lists `players` (users, or guests' names) from the forward backwards, so that the first three of a 5v5 earn no
 * clean-sheet bonus. Anonymous guests fill the rest. A user's participant id is the user id.
 */
export function buildLineup(players: ({ id: string } | string)[], format = 5) {
  const participants = players.map((player, index) => ({
    participantId: typeof player === 'string' ? randomUUID() : player.id,
    userId: typeof player === 'string' ? null : player.id,
    guestName: typeof player === 'string' ? player : null,
    shirtNumber: null,
    starter: index < format,
    slot: index < format ? format - 1 - index : null,
  }));
  return fillWithGuests({ formation: getDefaultFormation(format), participants }, randomUUID);
}

export function buildGoal(side: 'home' | 'away', playerId: string | null = null, overrides = {}): MatchAction {
  return {
    kind: 'recordEvent',
    details: { type: 'goal', side, playerId, assistId: null, tags: [], golazo: false, ...overrides },
  };
}

export function buildResult(home: number, away: number, shootout = null): MatchAction {
  return { kind: 'enterResult', score: { home, away }, shootout };
}

/** One user's device. `match` is the last state that the server returned to it. */
export class TestRecorder {
  constructor(
    private readonly server: TestServer,
    readonly player: TestPlayer,
    public match,
    readonly deviceId: string = randomUUID(),
  ) {}

  get path() {
    return `/matches/${this.match.id}`;
  }

  buildCommands(...actions: MatchAction[]) {
    let state = this.match;
    return actions.map((action, index) => {
      const command = createMatchCommand(state, action, {
        id: randomUUID(),
        clientSeq: this.match.recorder.lastClientSeq + index + 1,
        clientTimestamp: this.server.clock.now().getTime(),
      });
      const result = applyMatchCommand(state, command);
      state = result.ok ? result.state : state;
      return command;
    });
  }

  async submit(commands, baseVersion?: number) {
    const { deviceId, match } = this;
    const body = { deviceId, recorderEpoch: match.recorder.recorderEpoch, baseVersion, commands };
    const response = await this.player.post(`${this.path}/commands`, body);
    this.match = response.body.match ?? match;
    return response;
  }

  /** Returns the response, whether or not the server accepts the actions. */
  send(...actions: MatchAction[]) {
    return this.submit(this.buildCommands(...actions));
  }

  /** Returns the last command's id, which is also its event's. Throws when the server refuses an action. */
  async record(...actions: MatchAction[]) {
    const commands = this.buildCommands(...actions);
    const { status, body } = await this.submit(commands);
    if (status !== 200 || body.rejection) {
      throw new Error(`The commands were refused with status ${status}: ${JSON.stringify(body.rejection ?? body)}`);
    }
    return commands.at(-1)!.id;
  }

  /** Posts to `heartbeat`, `hand-over`, `take-over` or `reclaim`. */
  async post(route: string, body = {}) {
    const response = await this.player.post(`${this.path}/${route}`, { deviceId: this.deviceId, ...body });
    this.match = response.status === 200 ? response.body : this.match;
    return response;
  }

  async refresh() {
    this.match = (await this.player.get(`${this.path}?deviceId=${this.deviceId}`)).body;
    return this.match;
  }
}

/** Creates a scheduled 5v5. `overrides` replaces fields of the request body. */
export async function scheduleMatch(server: TestServer, player: TestPlayer, overrides = {}) {
  const body = buildMatchBody(overrides);
  const response = await player.post('/matches', body);
  if (response.status !== 200) {
    throw new Error(`POST /matches returned status ${response.status}: ${JSON.stringify(response.body)}`);
  }
  return new TestRecorder(server, player, response.body, body.deviceId);
}

/** Kicks off a 5v5 between two lists of players. The first home player records, unless `recorder` is given. */
export async function startMatch(server: TestServer, { home, away, recorder = home[0], details = {} }) {
  const testRecorder = await scheduleMatch(server, recorder, details);
  await testRecorder.record({ kind: 'kickOff', lineups: { home: buildLineup(home), away: buildLineup(away) } });
  return testRecorder;
}

/** Plays a 5v5 to `score: [home, away]`, with unknown scorers. */
export async function playMatch(server: TestServer, { score: [homeGoals, awayGoals], ...sides }) {
  const recorder = await startMatch(server, sides);
  await recorder.record(buildResult(homeGoals, awayGoals));
  return recorder;
}

export async function getRating(player: TestPlayer) {
  return (await player.get('/me')).body.rating;
}

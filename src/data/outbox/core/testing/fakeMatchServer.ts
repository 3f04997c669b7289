import { applyMatchCommand, createMatchState } from '@rondo/football-rules/match';

export function buildMatch(id = 'match-1') {
  const state = createMatchState({ format: 5, halfMinutes: 20, requiresWinner: false });
  return { ...state, id, matchVersion: 1, recorder: { recorderEpoch: 1, lastClientSeq: 0 } };
}

/** The command protocol in memory. The server's own tests run the outbox against the real one. */
export function createFakeMatchServer(...initialMatches) {
  const storedIds = new Set();
  const server = {
    matches: new Map(initialMatches.map(match => [match.id, match])),
    requests: [],
    isReachable: true,
    losesResponses: false,
    /** Returns an error code to reject a command with. */
    refuseCommand: _command => null,
    changeRecorder(matchId) {
      const match = server.matches.get(matchId);
      const recorder = { recorderEpoch: match.recorder.recorderEpoch + 1, lastClientSeq: 0 };
      server.matches.set(matchId, { ...match, matchVersion: match.matchVersion + 1, recorder });
      return server.matches.get(matchId);
    },
    async sendRequest(request) {
      server.requests.push(request);
      const response = server.isReachable && handleRequest(request);
      if (!response || server.losesResponses) {
        throw new Error('Network request failed');
      }
      return response;
    },
  };

  function handleCommands(matchId, { recorderEpoch, commands }) {
    let match = server.matches.get(matchId);
    if (recorderEpoch !== match.recorder.recorderEpoch) {
      const storedCommandIds = commands.map(({ id }) => id).filter(id => storedIds.has(id));
      return { status: 409, body: { code: 'NOT_RECORDER', details: { storedCommandIds } } };
    }
    for (const command of commands.filter(({ id }) => !storedIds.has(id))) {
      if (command.clientSeq !== match.recorder.lastClientSeq + 1) {
        return { status: 409, body: { code: 'CLIENT_SEQ_GAP', details: { storedCommandIds: [] } } };
      }
      const code = server.refuseCommand(command);
      const result = code ? { ok: false, error: { code } } : applyMatchCommand(match, command);
      if (!result.ok) {
        return { status: 200, body: { match, rejection: { commandId: command.id, error: result.error } } };
      }
      const recorder = { recorderEpoch, lastClientSeq: command.clientSeq };
      match = { ...match, ...result.state, matchVersion: match.matchVersion + 1, recorder };
      storedIds.add(command.id);
      server.matches.set(matchId, match);
    }
    return { status: 200, body: { match, rejection: null } };
  }

  function handleRequest({ method, url, body }) {
    const matchId = url.split(/[/?]/)[2] ?? body.id;
    if (url === '/matches' && !server.matches.has(matchId)) {
      server.matches.set(matchId, buildMatch(matchId));
    }
    if (!server.matches.has(matchId)) {
      return { status: 404, body: { code: 'NOT_FOUND' } };
    }
    if (method === 'DELETE') {
      server.matches.delete(matchId);
      return { status: 204, body: null };
    }
    return url.endsWith('/commands')
      ? handleCommands(matchId, body)
      : { status: 200, body: server.matches.get(matchId) };
  }

  return server;
}

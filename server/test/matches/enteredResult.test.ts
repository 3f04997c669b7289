import { describe, expect, it } from 'vitest';
import { enterMatchResult } from '../../src/routes/matches/actionService';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildResult, scheduleMatch } from './support';

const server = setUpTestServer();

async function enterResultWithoutRecorder() {
  const recorder = await scheduleMatch(server, await server.createPlayer());
  const result = { score: { home: 1, away: 0 }, shootout: null, actorId: recorder.player.id, now: new Date() };
  await server.database.transaction().execute(transaction => enterMatchResult(transaction, recorder.match.id, result));
  return recorder;
}

describe('a result that is entered while the recording device is offline', () => {
  it('is not increased by the same goal arriving from that device', async () => {
    const recorder = await enterResultWithoutRecorder();

    const response = await recorder.send(buildGoal('home'));

    expect(response.body.code).toBe('NOT_RECORDER');
    expect((await recorder.refresh()).score).toEqual({ home: 1, away: 0 });
  });

  it('can be corrected by that device once it has fetched the result', async () => {
    const recorder = await enterResultWithoutRecorder();
    await recorder.refresh();

    await recorder.record(buildResult(2, 0));

    expect(recorder.match.score).toEqual({ home: 2, away: 0 });
  });
});

import { MINUTE_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createTeam } from '../teams/support';
import { buildGoal, createPlayers, scheduleMatch, startMatch, TestRecorder } from './support';

const server = setUpTestServer();

async function setUpLiveMatch() {
  const [player, teammate] = await createPlayers(server, 2);
  const awayTeam = await createTeam(server);
  const details = { away: { teamId: awayTeam.id, name: 'Rovers' } };
  const recorder = await startMatch(server, { home: [player, teammate], away: [], details });
  return {
    recorder,
    otherDevice: new TestRecorder(server, player, recorder.match),
    teammate: new TestRecorder(server, teammate, recorder.match),
    captain: new TestRecorder(server, awayTeam.owner, recorder.match),
  };
}

describe('hand-over', () => {
  it('gives a listed player a new sequence, and locks the previous recorder out', async () => {
    const { recorder, teammate } = await setUpLiveMatch();
    await recorder.post('hand-over', { userId: teammate.player.id });

    expect((await teammate.refresh()).recorder).toMatchObject({ recorderEpoch: 2, lastClientSeq: 0 });
    expect((await teammate.send(buildGoal('home'))).body.rejection).toBeNull();
    expect((await recorder.send(buildGoal('home'))).body.code).toBe('NOT_RECORDER');
  });

  it("binds the new recorder's first device to send a command", async () => {
    const { recorder, teammate } = await setUpLiveMatch();
    await recorder.post('hand-over', { userId: teammate.player.id });
    await teammate.refresh();
    await teammate.record(buildGoal('home'));

    const secondDevice = new TestRecorder(server, teammate.player, teammate.match);
    expect((await secondDevice.send(buildGoal('home'))).body.code).toBe('NOT_RECORDER');
  });

  it('can be repeated after a lost response', async () => {
    const { recorder, teammate } = await setUpLiveMatch();
    await recorder.post('hand-over', { userId: teammate.player.id });

    expect((await recorder.post('hand-over', { userId: teammate.player.id })).body.recorder.recorderEpoch).toBe(2);
  });

  it('is refused to a player who is not listed', async () => {
    const { recorder, captain } = await setUpLiveMatch();

    expect((await recorder.post('hand-over', { userId: captain.player.id })).body.code).toBe('RECORDER_NOT_LISTED');
  });

  it('is refused from anyone but the recording device', async () => {
    const { teammate } = await setUpLiveMatch();

    expect((await teammate.post('hand-over', { userId: teammate.player.id })).body.code).toBe('NOT_RECORDER');
  });
});

describe('take-over', () => {
  it("is open to the recorder's other device at once", async () => {
    const { otherDevice } = await setUpLiveMatch();

    expect((await otherDevice.post('take-over')).body.permissions.isRecordingDevice).toBe(true);
  });

  it('is open to a captain after 3 minutes without a heartbeat', async () => {
    const { recorder, captain } = await setUpLiveMatch();
    server.clock.advance(2 * MINUTE_MS);
    await recorder.post('heartbeat');

    server.clock.advance(2 * MINUTE_MS);
    expect((await captain.post('take-over')).status).toBe(403);
    server.clock.advance(MINUTE_MS);
    expect((await captain.post('take-over')).status).toBe(200);
  });

  it('is closed to a captain before the scheduled time', async () => {
    const awayTeam = await createTeam(server);
    const { match } = await scheduleMatch(server, await server.createPlayer(), {
      away: { teamId: awayTeam.id, name: 'Rovers' },
      scheduledAt: new Date(Date.now() + 60 * MINUTE_MS).toISOString(),
    });
    server.clock.advance(30 * MINUTE_MS);

    expect((await new TestRecorder(server, awayTeam.owner, match).post('take-over')).status).toBe(403);
  });

  it('is closed to a captain once the match has finished', async () => {
    const { recorder, captain } = await setUpLiveMatch();
    await recorder.record({ kind: 'finish' });
    server.clock.advance(10 * MINUTE_MS);

    expect((await captain.post('take-over')).status).toBe(403);
  });

  it('is closed to a listed player who is not a captain', async () => {
    const { teammate } = await setUpLiveMatch();
    server.clock.advance(10 * MINUTE_MS);

    expect((await teammate.post('take-over')).status).toBe(403);
  });

  it('tells the previous device which of its commands are already stored', async () => {
    const { recorder, otherDevice } = await setUpLiveMatch();
    const commands = recorder.buildCommands(buildGoal('home'), buildGoal('away'));
    await recorder.submit(commands.slice(0, 1));
    await otherDevice.post('take-over');

    expect((await recorder.submit(commands)).body.details).toEqual({ storedCommandIds: [commands[0].id] });
  });

  it("refuses the previous device's heartbeat", async () => {
    const { recorder, otherDevice } = await setUpLiveMatch();
    await otherDevice.post('take-over');

    expect((await recorder.post('heartbeat')).body.code).toBe('NOT_RECORDER');
  });
});

describe('reclaim', () => {
  async function setUpTakenOverMatch() {
    const devices = await setUpLiveMatch();
    server.clock.advance(3 * MINUTE_MS);
    await devices.captain.post('take-over');
    return devices;
  }

  it('returns the match to the previous device while the new recorder has recorded no event', async () => {
    const { recorder, captain } = await setUpTakenOverMatch();
    await captain.record({ kind: 'pauseClock' });
    await recorder.post('reclaim');

    expect((await recorder.send(buildGoal('home'))).body.match.score.home).toBe(1);
  });

  it('is refused after the new recorder records an event', async () => {
    const { recorder, captain } = await setUpTakenOverMatch();
    await captain.record(buildGoal('away'));

    expect((await recorder.post('reclaim')).body.code).toBe('RECLAIM_UNAVAILABLE');
  });

  it('is refused to another device of the previous recorder', async () => {
    const { otherDevice } = await setUpTakenOverMatch();

    expect((await otherDevice.post('reclaim')).body.code).toBe('RECLAIM_UNAVAILABLE');
  });
});

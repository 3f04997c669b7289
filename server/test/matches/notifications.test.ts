import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildLineup, createPlayers, scheduleMatch } from './support';

const server = setUpTestServer();

describe('notifications', () => {
  async function listNotificationKinds(player) {
    const rows = await server.database
      .selectFrom('notifications')
      .select('payload')
      .where('userId', '=', player.id)
      .execute();
    return rows.flatMap(({ payload }) => (payload.matchId ? payload.kind : [])).sort();
  }

  it('tell listed players, but not the recorder, of selection, kick-off, result and correction', async () => {
    const [player, teammate] = await createPlayers(server, 2);
    const recorder = await scheduleMatch(server, player);
    const lineup = buildLineup([player, teammate]);
    await recorder.record({ kind: 'changeLineup', side: 'home', lineup });
    await recorder.record({ kind: 'kickOff', lineups: { home: lineup, away: null } });
    await recorder.record({ kind: 'finish' });
    await recorder.record(buildGoal('home'));

    expect(await listNotificationKinds(teammate)).toEqual([
      'added_to_lineup',
      'kick_off',
      'result',
      'result_corrected',
    ]);
    expect(await listNotificationKinds(player)).toEqual([]);
  });
});

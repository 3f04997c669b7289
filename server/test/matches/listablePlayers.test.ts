import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildLineup, createPlayers, scheduleMatch } from './support';

const server = setUpTestServer();

describe('a user who cannot be listed', () => {
  it('becomes an anonymous guest and keeps their goal', async () => {
    const [player, blocker] = await createPlayers(server, 2);
    await server.database.insertInto('blocks').values({ blockerId: blocker.id, blockedId: player.id }).execute();
    const recorder = await scheduleMatch(server, player);
    await recorder.record(
      { kind: 'kickOff', lineups: { home: buildLineup([blocker]), away: null } },
      buildGoal('home', blocker.id),
    );

    expect(recorder.match.lineups.home.participants[0]).toMatchObject({ participantId: blocker.id, userId: null });
    expect(recorder.match.score.home).toBe(1);
  });

  it('includes an id that belongs to no user', async () => {
    const recorder = await scheduleMatch(server, await server.createPlayer());
    await recorder.record({ kind: 'changeLineup', side: 'away', lineup: buildLineup([{ id: randomUUID() }]) });

    expect(recorder.match.lineups.away.participants[0].userId).toBeNull();
  });
});

import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { startLeague, startTournament } from './support';

const server = setUpTestServer();

describe('the count of decided fixtures', () => {
  it('rises at a final whistle, but not at a kick-off or a correction', async () => {
    const league = await startLeague(server);

    await league.startMatch('C-D');
    await league.enterResults('A-B 1-0', 'A-B 0-2', 'A-C 1-1');

    expect(await league.load()).toMatchObject({ status: 'running', decidedFixtureCount: 2 });
  });

  it('falls when a final whistle is undone', async () => {
    const league = await startLeague(server);
    await league.enterResults('C-D 1-0');
    const recorder = await league.startMatch('A-B');
    const targetEventId = await recorder.record({ kind: 'finish' });

    await recorder.record({ kind: 'undoEvent', targetEventId });

    expect(await league.load()).toMatchObject({ decidedFixtureCount: 1 });
  });
});

it('marks only the group without a remaining fixture as complete', async () => {
  const tournament = await startTournament(server, [...'ABCD'], { format: 'mixed', groupsCount: 2 });
  const fixture = (await tournament.listFixtures()).find(({ group }) => group === 'B');

  await tournament.enterResults(`${tournament.formatSides(fixture)} 1-0`);

  expect([await tournament.getTable(0), await tournament.getTable(1)]).toMatchObject([
    { isComplete: false },
    { isComplete: true },
  ]);
});

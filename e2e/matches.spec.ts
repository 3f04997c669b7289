import { createPlayer, expect, test } from './support/fixtures';
import { buildGoal, scheduleMatch } from './support/scheduledMatch';

const KICK_OFF = { kind: 'kickOff', lineups: { home: null, away: null } };
const DAY_MS = 86_400_000;

async function submitNewMatch(page, home: string, away: string) {
  await page.getByLabel('Home side').fill(home);
  await page.getByLabel('Away side').fill(away);
  await page.getByRole('button', { name: 'Create match' }).click();
}

async function chooseMenuAction(page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function listMatches(player) {
  return (await player.get('/matches')).items;
}

test('a new player’s Home is empty and leads to Create match', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer() });

  await expect(page.getByText('No matches yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Find players' })).toBeVisible();
  await page.getByRole('button', { name: 'Create match' }).click();

  await expect(page.getByLabel('Home side')).toBeVisible();
});

test('a created match opens, and is stored as scheduled', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone({ player, path: '/matches/new' });

  await page.getByRole('radio', { name: '11v11' }).click();
  await page.getByLabel('Venue').fill('Mile End Park');
  await submitNewMatch(page, '  Office   FC ', 'Ünited');

  await expect(page.getByText('11v11 · Mile End Park')).toBeVisible();
  await expect
    .poll(() => listMatches(player))
    .toMatchObject([
      { status: 'scheduled', format: 11, halfMinutes: 45, home: { name: 'Office FC' }, away: { name: 'Ünited' } },
    ]);
});

test('the match form shows an error beside the field and keeps its values', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches/new' });

  await submitNewMatch(page, 'Reds', '   ');

  await expect(page.getByRole('alert')).toContainText('Give this side a name');
  await expect(page.getByLabel('Home side')).toHaveValue('Reds');
});

test('renaming one of two sides with the same name clears both errors', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches/new' });
  await submitNewMatch(page, 'Reds', 'reds');
  await expect(page.getByText('The two sides need different names.')).toHaveCount(2);

  await page.getByLabel('Away side').fill('Blues');

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('leaving the match form asks before discarding typed text', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches/new' });
  await page.getByLabel('Home side').fill('Reds');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Home side')).toHaveValue('Reds');
});

test('a match created offline is on Home after a relaunch, and syncs on reconnect', async ({ openPhone }) => {
  const player = await createPlayer();
  const phone = await openPhone({ player });
  const { page } = phone;
  await expect(page.getByText('No matches yet')).toBeVisible();
  await phone.setOnline(false);

  await page.getByRole('button', { name: 'Create match' }).click();
  await submitNewMatch(page, 'Bibs', 'Shirts');
  await expect(page.getByRole('button', { name: 'Set line-ups' })).toBeVisible();
  await phone.open();

  await expect(page.getByRole('button', { name: /^Bibs v Shirts/ })).toBeVisible();
  await phone.setOnline(true);
  await expect.poll(() => listMatches(player)).toHaveLength(1);
});

test('the recorder edits a scheduled match', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const { page } = await openPhone({ player, deviceId: match.deviceId, path: match.path });

  await chooseMenuAction(page, 'Edit match');
  await page.getByLabel('Away side').fill('Greens');
  await page.getByRole('button', { name: 'Increase Half length' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('button', { name: 'Set line-ups' })).toBeVisible();
  await expect.poll(() => player.get(match.path)).toMatchObject({ halfMinutes: 21, away: { name: 'Greens' } });
});

test('a cancelled match leaves Home, and its viewers are told', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  const viewer = await openPhone({ player: await createPlayer(), path: match.path });
  const { page } = await openPhone({ player, deviceId: match.deviceId, path: match.path });
  await expect(viewer.page.getByRole('tab', { name: 'Line-ups' })).toBeVisible();

  await chooseMenuAction(page, 'Cancel match');
  await page.getByRole('dialog', { name: 'Cancel this match?' }).getByRole('button', { name: 'Cancel match' }).click();

  await expect(page.getByText('No matches yet')).toBeVisible();
  await expect(viewer.page.getByText('This match is off')).toBeVisible();
});

test('Home updates the score of a live match', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await scheduleMatch(player);
  await match.sendCommands(KICK_OFF);
  const { page } = await openPhone({ player });
  await expect(page.getByRole('button', { name: 'Reds 0, Blues 0, Live' })).toBeVisible();

  await match.sendCommands(buildGoal('away', null));

  await expect(page.getByRole('button', { name: 'Reds 0, Blues 1, Live' })).toBeVisible();
});

test('All live lists a stranger’s match', async ({ openPhone }) => {
  const match = await scheduleMatch(await createPlayer(), { home: { name: 'Strangers' } });
  await match.sendCommands(KICK_OFF);
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches' });

  await page.getByRole('radio', { name: 'All live' }).click();

  await expect(page.getByRole('button', { name: /^Strangers 0/ })).toBeVisible();
});

test('a date chip lists only that day’s matches', async ({ openPhone }) => {
  const player = await createPlayer();
  await scheduleMatch(player, { home: { name: 'Now' } });
  await scheduleMatch(player, {
    home: { name: 'Later' },
    scheduledAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
  });
  const { page } = await openPhone({ player, path: '/matches' });

  await page.getByRole('radio', { name: 'Today' }).click();

  await expect(page.getByRole('button', { name: / v Blues/ })).toHaveText([/^Now/]);
});

test('Create match on an empty day presets that day', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/matches' });
  const dayChip = page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last();
  const dayLabel = await dayChip.getAttribute('aria-label');
  await dayChip.click();

  await page.getByRole('button', { name: 'Create match' }).click();

  await expect(page.getByRole('button', { name: `Kick-off: ${dayLabel},` })).toBeVisible();
});

test('the history loads older pages on scroll', async ({ openPhone }) => {
  const player = await createPlayer();
  for (let age = 1; age <= 35; age++) {
    const scheduledAt = new Date(Date.now() - age * DAY_MS).toISOString();
    const match = await scheduleMatch(player, { home: { name: `Side ${age}` }, scheduledAt });
    await match.sendCommands({ kind: 'enterResult', score: { home: 1, away: 0 }, shootout: null });
  }
  const { page } = await openPhone({ player, path: '/matches' });
  await page.getByRole('button', { name: /^Side 1 1/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByRole('button', { name: /^Side 35 1/ })).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('See all opens the matching list of the Matches tab', async ({ openPhone }) => {
  const player = await createPlayer();
  await scheduleMatch(player);
  const { page } = await openPhone({ player });

  await page.getByRole('button', { name: 'See all: Coming up' }).click();

  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
});

for (const [tabName, path] of [
  ['Home', '/'],
  ['Matches', '/matches'],
]) {
  test(`pressing the open ${tabName} tab scrolls to the top`, async ({ openPhone }) => {
    const player = await createPlayer();
    for (let age = 1; age <= 12; age++) {
      const scheduledAt = new Date(Date.now() - age * DAY_MS).toISOString();
      const match = await scheduleMatch(player, { home: { name: `Side ${age}` }, scheduledAt });
      await match.sendCommands({ kind: 'enterResult', score: { home: 1, away: 0 }, shootout: null });
    }
    const { page } = await openPhone({ player, path });
    await page.setViewportSize({ width: 390, height: 400 });
    const firstRow = page.getByRole('button', { name: /^Side 1 1/ });
    await firstRow.hover();
    await page.mouse.wheel(0, 600);
    await expect(firstRow).not.toBeInViewport();

    await page.getByRole('tab', { name: tabName }).click();

    await expect(firstRow).toBeInViewport();
  });
}

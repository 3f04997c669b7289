import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersWithSurname, scrollUntilListed } from './support/playerSearch';
import { buildGoal, buildGuestLineup, scheduleMatch } from './support/scheduledMatch';
import { createTeam } from './support/teams';

// In 1-2-1: goalkeeper, defender, two midfielders, forward, then one substitute.
const LINEUP = buildGuestLineup('1-2-1', ['Ana', 'Ben', 'Cal', 'Dev', 'Eli', 'Fay']);
const SET_LINEUP = { kind: 'changeLineup', side: 'home', lineup: LINEUP };
const KICK_OFF = { kind: 'kickOff', lineups: { home: LINEUP, away: null } };

async function openEditor(openPhone, { commands = [], player = null, details = {} } = {}) {
  const recorder = player ?? (await createPlayer());
  const match = await scheduleMatch(recorder, details);
  if (commands.length > 0) {
    await match.sendCommands(...commands);
  }
  const phone = await openPhone({ player: recorder, deviceId: match.deviceId, path: `${match.path}/lineup` });
  const getParticipants = async (side = 'home') => (await recorder.get(match.path)).lineups[side]?.participants ?? [];
  return { phone, page: phone.page, getParticipants };
}

async function addGuest(page, name: string) {
  await page.getByRole('textbox').fill(name);
  await page.getByRole('button', { name: /as a guest/ }).click();
}

async function dragPlayer(page, name: string, targetName: string) {
  const target = (await page.getByRole('button', { name: targetName }).boundingBox())!;
  await page.getByRole('button', { name }).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 10 });
  await page.mouse.up();
}

const clickButton = (page, name: string | RegExp) => page.getByRole('button', { name }).click();

test('saving six starters for a team’s 5v5 match gives "5 starters required"', async ({ openPhone }) => {
  const captain = await createPlayer();
  await createTeam(captain, 'Five Alive', ['Ana Sá', 'Ben Oye', 'Cal Wu', 'Dev Rao']);
  const { page } = await openPhone({ player: captain, path: '/matches/new' });
  await clickButton(page, 'Pick the home team');
  await clickButton(page, /Five Alive/);
  await page.getByLabel('Away side').fill('Visitors');
  await clickButton(page, 'Create match');
  await clickButton(page, 'Set line-ups');
  await expect(page.getByText('5 of 5 starters')).toBeVisible();
  await clickButton(page, 'Add player');
  await addGuest(page, 'Leo');
  await clickButton(page, /^Done/);

  await clickButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('5 starters required');
  await expect(page.getByRole('button', { name: 'Leo, Starter' })).toBeVisible();
});

test('dragging a substitute onto a slot benches its occupant', async ({ openPhone }) => {
  const { page, getParticipants } = await openEditor(openPhone, { commands: [SET_LINEUP] });
  await expect(page.getByRole('button', { name: 'Fay, Bench' })).toBeVisible();

  await dragPlayer(page, 'Fay, Bench', 'Eli, Forward');
  await expect(page.getByRole('button', { name: 'Eli, Bench' })).toBeVisible();
  await clickButton(page, 'Save');

  await expect
    .poll(getParticipants)
    .toContainEqual(expect.objectContaining({ guestName: 'Fay', starter: true, slot: 4 }));
});

test('dragging a starter to the bench frees the slot', async ({ openPhone }) => {
  const { page } = await openEditor(openPhone, { commands: [SET_LINEUP] });
  await expect(page.getByRole('button', { name: 'Fay, Bench' })).toBeVisible();

  await dragPlayer(page, 'Ana, Goalkeeper', 'Fay, Bench');

  await expect(page.getByRole('button', { name: 'Add goalkeeper' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('tapping assigns a position without dragging', async ({ openPhone }) => {
  const { page } = await openEditor(openPhone, { commands: [SET_LINEUP] });

  await clickButton(page, 'Fay, Bench');
  await page.getByRole('radio', { name: 'GK · Ana' }).click();

  await expect(page.getByRole('button', { name: 'Fay, Goalkeeper' })).toBeVisible();
});

test('a shirt number that a teammate wears names that teammate', async ({ openPhone }) => {
  const { page } = await openEditor(openPhone, { commands: [SET_LINEUP] });
  await clickButton(page, 'Fay, Bench');

  await page.getByLabel('Shirt number').fill('2');

  await expect(page.getByText('Ben also wears this number.')).toBeVisible();
});

test('clearing a line-up asks first', async ({ openPhone }) => {
  const { page } = await openEditor(openPhone, { commands: [SET_LINEUP] });

  await clickButton(page, 'Clear line-up');
  await expect(page.getByText('5 of 5 starters')).toBeVisible();
  await page.getByRole('dialog', { name: 'Clear this line-up?' }).getByRole('button', { name: 'Clear' }).click();

  await expect(page.getByText('0 of 5 starters')).toBeVisible();
});

test('one save stores both sides, filled with guests', async ({ openPhone }) => {
  const { page, getParticipants } = await openEditor(openPhone);

  await clickButton(page, 'Fill with guests');
  await page.getByRole('radio', { name: 'Blues' }).click();
  await clickButton(page, 'Fill with guests');
  await expect(page.getByText('Not rated: each side must have at least 2 players with a Rondo account.')).toBeVisible();
  await clickButton(page, 'Save');

  await expect
    .poll(async () => [(await getParticipants('home')).length, (await getParticipants('away')).length])
    .toEqual([5, 5]);
});

test('the picker lists the squad’s unlisted players first', async ({ openPhone }) => {
  const captain = await createPlayer({ displayName: 'Zed Captain' });
  const team = await createTeam(captain, 'Five Alive', ['Ana Sá', 'Ben Oye']);
  const { page } = await openEditor(openPhone, { player: captain, details: { home: team.side } });
  await clickButton(page, /^Ben Oye/);
  await clickButton(page, 'Remove from line-up');

  await clickButton(page, 'Add player');

  const squadRows = page.getByRole('dialog').getByRole('button', { name: /^(Zed|Ana|Ben) / });
  await expect(squadRows.first()).toHaveAccessibleName(/^Ben Oye/);
});

test('a searched player cannot also be picked for the other side', async ({ openPhone }) => {
  await createPlayer({ displayName: 'Zoë Quintána' });
  const { page } = await openEditor(openPhone);
  await clickButton(page, 'Add goalkeeper');
  await page.getByRole('textbox').fill('zoe quin');
  await clickButton(page, /^Zoë Quintána/);

  await page.getByRole('radio', { name: 'Blues' }).click();
  await clickButton(page, 'Add player');

  await expect(page.getByRole('button', { name: 'Zoë Quintána, Playing for Reds' })).toBeDisabled();
});

test('connections can be picked offline', async ({ openPhone }) => {
  const [player, friend] = await Promise.all([createPlayer(), createPlayer({ displayName: 'Kit Offline' })]);
  await player.post(`/circle/players/${friend.id}/request`);
  await friend.post(`/circle/players/${player.id}/accept`);
  const { phone, page } = await openEditor(openPhone, { player });
  await clickButton(page, 'Add forward');
  await expect(page.getByRole('button', { name: /^Kit Offline/ })).toBeVisible();
  await phone.setOnline(false);

  await page.getByRole('textbox').fill('kit');
  await expect(page.getByText(/Search needs signal/)).toBeVisible();
  await clickButton(page, /^Kit Offline/);

  await expect(page.getByRole('button', { name: 'Kit Offline, Forward' })).toBeEnabled();
});

test('a late arrival joins the bench of a live match', async ({ openPhone }) => {
  const { page, getParticipants } = await openEditor(openPhone, { commands: [KICK_OFF] });

  await clickButton(page, 'Add player');
  await addGuest(page, 'Gus');
  await clickButton(page, /^Done/);
  await clickButton(page, 'Save');

  await expect.poll(getParticipants).toContainEqual(expect.objectContaining({ guestName: 'Gus', starter: false }));
});

test('a no-show is removed from a live match', async ({ openPhone }) => {
  const { page, getParticipants } = await openEditor(openPhone, { commands: [KICK_OFF] });

  await clickButton(page, 'Fay, Bench');
  await clickButton(page, 'Remove no-show');
  await clickButton(page, 'Save');

  await expect.poll(getParticipants).toHaveLength(5);
});

test('a player with an event cannot be removed as a no-show', async ({ openPhone }) => {
  const { page } = await openEditor(openPhone, { commands: [KICK_OFF, buildGoal('home', 'Eli')] });

  await clickButton(page, 'Eli, Forward');

  await expect(page.getByLabel('Shirt number')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove no-show' })).toBeHidden();
});

test('a captain saves only their own team’s line-up', async ({ openPhone }) => {
  const [recorder, captain] = await Promise.all([createPlayer(), createPlayer()]);
  const team = await createTeam(captain, 'Solo United');
  const match = await scheduleMatch(recorder, { away: team.side });
  const { page } = await openPhone({ player: captain, path: `${match.path}/lineup` });

  await clickButton(page, 'Fill with guests');
  await expect(page.getByRole('radio', { name: 'Reds' })).toBeHidden();
  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await recorder.get(match.path)).lineups)
    .toMatchObject({ home: null, away: { formation: '1-2-1' } });
});

test('the player picker loads the next page of its search on scroll', async ({ openPhone }) => {
  const surname = await createPlayersWithSurname(35);
  const { page } = await openEditor(openPhone);
  await clickButton(page, 'Add player');

  await page.getByRole('textbox').fill(surname);

  await scrollUntilListed(page, surname, 35);
});

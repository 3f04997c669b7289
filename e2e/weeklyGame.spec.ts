import { createPlayer, expect, test } from './support/fixtures';
import { createPlayersInNewCity } from './support/ratedMatch';
import { scheduleMatch } from './support/scheduledMatch';
import { waitForPushRegistration } from './support/social';
import { playAgain, playLastWeek } from './support/weeklyGame';

async function createRegulars() {
  const [olga, ...others] = await createPlayersInNewCity(['Olga', 'Ana', 'Ben', 'Cal', 'Dev']);
  const lastWeek = await playLastWeek([olga, others[0], 'Leo', ...others.slice(1)]);
  return { olga, others, lastWeek };
}

const getStatus = async (organiser, path, name) =>
  (await organiser.get(`${path}/availability`)).invitations.find(invitation => invitation.name === name)?.status;

test("the organiser goes from last week's match to both line-ups saved in at most 6 taps", async ({ openPhone }) => {
  const { olga, others, lastWeek } = await createRegulars();
  const { page } = await openPhone({ player: olga, deviceId: lastWeek.deviceId, path: lastWeek.path });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() => document.addEventListener('pointerdown', () => window.countTap(), true));

  await page.getByRole('button', { name: 'Play again' }).click();
  await expect(page.getByRole('img', { name: '2 of 6 players are in' })).toBeVisible();
  const [{ match }] = (await others[0].get('/games?scope=invited')).items;
  await Promise.all(others.map(player => player.put(`/matches/${match.id}/reply`, { reply: 'in' })));
  await expect(page.getByRole('img', { name: '6 of 6 players are in' })).toBeVisible();
  await page.getByRole('button', { name: 'Balance sides' }).click();
  await page.getByRole('button', { name: 'Use these sides' }).click();

  await expect(page.getByText('Both line-ups are set.')).toBeVisible();
  const { lineups, venue } = await olga.get(`/matches/${match.id}`);
  const listed = [...lineups.home.participants, ...lineups.away.participants].map(row => row.userId ?? row.guestName);
  expect(listed.sort()).toEqual([olga.id, ...others.map(({ id }) => id), 'Leo'].sort());
  expect(venue).toBe('Mabley Green');
  expect(tapCount).toBe(3);
});

test('a player replies In from the notification', async ({ openPhone }) => {
  const { olga, others, lastWeek } = await createRegulars();
  const { page } = await openPhone({ player: others[0], path: '/' });
  await waitForPushRegistration(others[0]);
  const path = await playAgain(olga, lastWeek.path);

  const findInPath = () =>
    page.evaluate(() => window.fakes.notifications.displayed.flatMap(({ actions }) => actions)[0]?.path);
  await expect.poll(findInPath, { timeout: 15_000 }).toBeDefined();
  await page.evaluate(inPath => window.fakes.notifications.press(inPath), await findInPath());

  await expect(page.getByText('You’re in. See you there.')).toBeVisible();
  expect(await getStatus(olga, path, 'Ana')).toBe('in');
});

test('a waiting player sees their promotion when another drops out', async ({ openPhone }) => {
  const { olga, others, lastWeek } = await createRegulars();
  const path = await playAgain(olga, lastWeek.path);
  await olga.patch(`${path}/availability`, { playerLimit: 2 });
  const { page } = await openPhone({ player: others[0], path });
  await page.getByRole('radio', { name: 'Join waiting list' }).click();
  await expect.poll(() => getStatus(olga, path, 'Ana')).toBe('waiting');

  await olga.put(`${path}/reply`, { reply: 'out' });

  await expect(page.getByText('You’re in. See you there.')).toBeVisible();
});

test('a reply without signal is undone and reported', async ({ openPhone }) => {
  const { olga, others, lastWeek } = await createRegulars();
  await playAgain(olga, lastWeek.path);
  const phone = await openPhone({ player: others[0], path: '/' });
  const inButton = phone.page.getByRole('radio', { name: 'I’m in' });
  await expect(inButton).toBeVisible();
  await phone.setOnline(false);

  await inButton.click();

  await expect(phone.page.getByRole('status').filter({ hasText: 'Check your connection' }).first()).toBeVisible();
  await expect(inButton).not.toBeChecked();
});

test('a player who is looking for a game finds an open spot and takes it', async ({ openPhone }) => {
  const { olga, lastWeek } = await createRegulars();
  const path = await playAgain(olga, lastWeek.path);
  await olga.patch(`${path}/availability`, { isOpen: true });
  const { page } = await openPhone({
    player: await createPlayer({ displayName: 'Eli', city: olga.city }),
    path: '/circle',
  });

  await page.getByRole('button', { name: 'Open games' }).click();
  await page.getByRole('button', { name: 'I’m looking for a game' }).click();
  await page.getByRole('button', { name: 'Take a spot' }).click();

  await expect.poll(() => getStatus(olga, path, 'Eli')).toBe('in');
});

test("the organiser invites last week's guest to a new match", async ({ openPhone }) => {
  const { olga } = await createRegulars();
  const match = await scheduleMatch(olga);
  const { page } = await openPhone({ player: olga, deviceId: match.deviceId, path: match.path });

  await page.getByRole('tab', { name: 'Who’s in' }).click();
  await page.getByRole('button', { name: 'Invite players' }).click();
  await page.getByRole('button', { name: 'Leo', exact: true }).click();
  await page.getByRole('button', { name: 'Invite 1 player' }).click();

  await expect(page.getByRole('button', { name: 'Leo, Guest' })).toBeVisible();
});

test("the line-up picker offers last week's guest", async ({ openPhone }) => {
  const { olga } = await createRegulars();
  const match = await scheduleMatch(olga);
  const { page } = await openPhone({ player: olga, deviceId: match.deviceId, path: `${match.path}/lineup` });

  await page.getByRole('button', { name: 'Add player' }).first().click();
  await page.getByRole('button', { name: 'Leo', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Done · 1 of 5/ })).toBeVisible();
});

test('a guest claims their matches through a link once the recorder approves', async ({ openPhone }) => {
  const { olga, lastWeek } = await createRegulars();
  const leo = await createPlayer({ displayName: 'Leo Park' });
  const { page } = await openPhone({ player: olga, path: '/guests' });
  const linkResponse = page.waitForResponse(
    response => response.url().endsWith('/guest-claim-links') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: /^Leo, 1 match/ }).click();
  const { token } = await (await linkResponse).json();
  await page.getByRole('button', { name: 'Close' }).last().click();

  const leoPhone = await openPhone({ player: leo, path: `/claims/${token}` });
  await leoPhone.page.getByRole('button', { name: /Claim them/ }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('button', { name: 'Yes, move the matches' }).click();

  await expect(page.getByText('Matches moved to Leo Park')).toBeVisible();
  expect((await leo.get('/matches')).items.map(({ id }) => id)).toEqual([lastWeek.id]);
  expect((await leo.get('/me')).rating).toBe(1000);
});

import { randomUUID } from 'node:crypto';
import { createPlayer, expect, readSignInCode, test } from './support/fixtures';
import {
  buildLineupsWith,
  chooseOption,
  createRatedPlayers,
  getScore,
  pressButton,
  startMatch,
} from './support/recording';
import { buildGoal } from './support/scheduledMatch';
import { listTrayNotifications, sendMessages, waitForPushRegistration } from './support/social';
import { startTournament } from './support/tournaments';

/** Rafa records, and scores the only goal. */
async function playRatedMatch() {
  const players = await createRatedPlayers();
  const match = await startMatch(players[0], { lineups: buildLineupsWith(players) });
  await match.sendCommands(buildGoal('home', 'RafaSilva'), {
    kind: 'enterResult',
    score: { home: 1, away: 0 },
    shootout: null,
  });
  return { match, scorer: players[0], opponent: players[2] };
}

test('blocking from a chat closes it, and Settings undoes the block', async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createPlayer(), createPlayer({ displayName: 'Ben Adler' })]);
  const phone = await openPhone({ player: ana, path: `/chats/${ben.id}` });
  const { page } = phone;

  await pressButton(page, 'More options');
  await pressButton(page, 'Block');
  await page.getByRole('dialog', { name: 'Block Ben Adler?' }).getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You blocked Ben Adler.')).toBeVisible();
  await phone.open('/profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Blocked players');
  await pressButton(page, 'Unblock Ben Adler');

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a received message can be reported', async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createPlayer(), createPlayer()]);
  await sendMessages(ben, ana, 'Cheap boots here');
  const { page } = await openPhone({ player: ana, path: `/chats/${ben.id}` });

  await pressButton(page, /^Cheap boots here/);
  await pressButton(page, 'Report message');
  await chooseOption(page, 'Reason', 'Spam or a scam');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});

test('a tournament can be reported', async ({ openPhone }) => {
  const path = await startTournament(await createPlayer(), ['Reds', 'Blues']);
  const { page } = await openPhone({ player: await createPlayer(), path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Report tournament');
  await chooseOption(page, 'Reason', 'Offensive content');
  await pressButton(page, 'Send report');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});

test('an unsent report is kept when its sheet closes', async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createPlayer(), createPlayer()]);
  const { page } = await openPhone({ player: ana, path: `/players/${ben.id}` });
  await pressButton(page, 'More options');
  await pressButton(page, 'Report player');
  await page.getByLabel('Details (optional)').fill('Uses my photo');

  await page.getByRole('dialog', { name: 'Report player' }).getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Report player');

  await expect(page.getByLabel('Details (optional)')).toHaveValue('Uses my photo');
});

test('"I didn’t play" restores the rating of a player listed by a stranger', async ({ openPhone }) => {
  const { match, opponent } = await playRatedMatch();
  const { page } = await openPhone({ player: opponent, path: match.path });

  await pressButton(page, 'More options');
  await pressButton(page, 'I didn’t play');
  await pressButton(page, 'Take me out');

  await expect(page.getByText('You’re no longer in this match')).toBeVisible();
  expect((await opponent.get('/me')).rating).toBe(1000);
});

test('after account deletion the old match shows "Deleted player" and the same score', async ({ openPhone }) => {
  const { match, scorer, opponent } = await playRatedMatch();
  const { page: scorerPage } = await openPhone({ player: scorer, path: '/settings' });

  await pressButton(scorerPage, 'Delete account');
  await pressButton(scorerPage, 'Delete my account');
  await expect(scorerPage.getByLabel('Email')).toBeVisible();

  const { page } = await openPhone({ player: opponent, path: match.path });
  await expect(getScore(page, 1, 0)).toBeVisible();
  await expect(page.getByText(/Deleted player/).first()).toBeVisible();
  await expect(page.getByText(/Silva/)).toHaveCount(0);
});

test('a notification choice in Settings is saved on the server', async ({ openPhone }) => {
  const player = await createPlayer();
  const { page } = await openPhone({ player, path: '/settings' });

  await page.getByRole('switch', { name: 'Messages' }).click();

  await expect.poll(() => player.get('/me/notification-preferences')).toEqual({ mutedCategories: ['messages'] });
});

test('signing out clears the notification tray', async ({ openPhone }) => {
  const [ana, ben] = await Promise.all([createPlayer(), createPlayer()]);
  const phone = await openPhone({ player: ana, path: '/settings' });
  await expect(phone.page.getByRole('switch', { name: 'Messages' })).toBeVisible();
  await waitForPushRegistration(ana);
  await sendMessages(ben, ana, 'Private');
  await expect.poll(() => listTrayNotifications(phone)).toHaveLength(1);

  await pressButton(phone.page, /^Sign out/);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listTrayNotifications(phone)).toEqual([]);
});

test('the terms can be read during sign-up without losing the form', async ({ openPhone }) => {
  const email = `${randomUUID()}@example.com`;
  const { page } = await openPhone();
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
  await page.getByLabel('Name', { exact: true }).fill('Sam Whitlock');

  await pressButton(page, 'Terms of use');
  await expect(page.getByText('Who can use Rondo')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Sam Whitlock');
});

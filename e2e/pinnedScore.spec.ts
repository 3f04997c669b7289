import { createPlayer, expect, test } from './support/fixtures';
import { pressButton, recordGoal, startMatch } from './support/recording';
import { buildGoal } from './support/scheduledMatch';
import { getPinnedScore, listTrayNotifications } from './support/social';

async function pinLiveMatch(openPhone) {
  const match = await startMatch(await createPlayer(), { elapsedSec: 600 });
  const phone = await openPhone({ player: await createPlayer(), path: match.path });
  await phone.page.getByRole('switch', { name: 'Pin score' }).click();
  await expect
    .poll(() => getPinnedScore(phone))
    .toMatchObject({ title: 'Reds 0–0 Blues', body: expect.stringMatching(/^1\d' · Live$/) });
  return { match, phone };
}

test('a pinned score updates after a goal and after its undo', async ({ openPhone }) => {
  const { match, phone } = await pinLiveMatch(openPhone);
  await pressButton(phone.page, 'Back');
  const recorderPhone = await openPhone(match.phoneOptions);

  await recordGoal(recorderPhone.page, 'Reds', 'Not sure');
  await expect.poll(() => getPinnedScore(phone)).toMatchObject({ title: 'Reds 1–0 Blues' });
  await pressButton(recorderPhone.page, /^Undo/);

  await expect.poll(() => getPinnedScore(phone)).toMatchObject({ title: 'Reds 0–0 Blues' });
});

test('a pinned score catches up after a lost connection', async ({ openPhone }) => {
  const { match, phone } = await pinLiveMatch(openPhone);
  await phone.setOnline(false);
  await expect.poll(() => getPinnedScore(phone)).toMatchObject({ body: expect.stringContaining('Reconnecting') });

  await match.sendCommands(buildGoal('away', null));
  await phone.setOnline(true);

  await expect.poll(() => getPinnedScore(phone)).toMatchObject({ title: 'Reds 0–1 Blues' });
});

test('full time replaces the pin with the final score', async ({ openPhone }) => {
  const { match, phone } = await pinLiveMatch(openPhone);

  await match.sendCommands({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });

  await expect.poll(() => listTrayNotifications(phone)).toMatchObject([{ title: 'Reds 2–1 Blues', body: 'Full time' }]);
  expect(await getPinnedScore(phone)).toBeNull();
});

test('swiping the notification away unpins the score', async ({ openPhone }) => {
  const { phone } = await pinLiveMatch(openPhone);

  await phone.page.evaluate(() => window.fakes.notifications.dismissPinnedScore());

  await expect(phone.page.getByRole('switch', { name: 'Pin score' })).not.toBeChecked();
});

test('with notifications denied, Pin score gives way to a link to the settings', async ({ openPhone }) => {
  const match = await startMatch(await createPlayer());
  const { page } = await openPhone({
    player: await createPlayer(),
    path: match.path,
    device: { permissionAnswer: 'blocked' },
  });

  await page.getByRole('switch', { name: 'Pin score' }).click();
  await pressButton(page, 'Open settings');

  await expect(page.getByRole('switch', { name: 'Pin score' })).toBeHidden();
  expect(await page.evaluate(() => window.fakes.device.settingsOpenCount)).toBe(1);
});

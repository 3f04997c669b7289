import { createPlayer, expect, test } from './support/fixtures';
import { getScore, pressButton, startMatch } from './support/recording';
import { buildGoal } from './support/scheduledMatch';

test('Pause stops the clock on the server, and Resume starts it again', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  const { page } = await openPhone(match.phoneOptions);
  const getStartedAt = async () => (await player.get(match.path)).clockState.startedAt;

  await pressButton(page, 'Pause');
  await expect.poll(getStartedAt).toBeNull();
  await pressButton(page, 'Resume');

  await expect.poll(getStartedAt).not.toBeNull();
});

test('each press of Undo removes the newest active event', async ({ openPhone }) => {
  const match = await startMatch(await createPlayer());
  await match.sendCommands(buildGoal('home', null), buildGoal('away', null));
  const { page } = await openPhone(match.phoneOptions);

  await pressButton(page, 'Undo');
  await expect(getScore(page, 1, 0)).toBeVisible();

  // A press directly after the first is ignored as a double tap.
  await expect(async () => {
    await pressButton(page, 'Undo');
    await expect(getScore(page, 0, 0)).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('a phone whose clock is 7 minutes fast shows the server’s minute, also after a restart', async ({ openPhone }) => {
  const match = await startMatch(await createPlayer(), { elapsedSec: 600 });
  const phone = await openPhone({ player: await createPlayer(), path: null });
  await phone.page.clock.install({ time: Date.now() + 7 * 60_000 });
  const minute = phone.page.getByText(/^1[12]'$/).filter({ visible: true });

  await phone.open(match.path);
  await expect(minute).toBeVisible();
  await phone.open(match.path);

  await expect(minute).toBeVisible();
});

import { createPlayer } from '../support/api';
import { recordFinalOffline } from '../support/finalRecording';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';

defineScene('console-sides-changed', { player: {} }, async ({ phone, page, player, capture }) => {
  const { correctSemiFinal } = await recordFinalOffline(phone, player);
  await correctSemiFinal(0, 1);
  await phone.setOnline(true);
  await expect(page.getByRole('alert')).toContainText('changed who plays');
  await capture('refused');

  await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('discard');

  await pressButton(page, 'Cancel');
  await correctSemiFinal(1, 0);
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Send now' })).toBeVisible();
});

defineScene('sign-out-unsent', { player: {} }, async ({ phone, page, player }) => {
  const recipient = await createPlayer();
  await phone.open(`/chats/${recipient.id}`);
  await expect(page.getByRole('textbox')).toBeVisible();
  await phone.setOnline(false);
  await page.getByRole('textbox').fill('Running late');
  await pressButton(page, /^Send/);
  await page.waitForFunction(id => localStorage.getItem(`unsent:${id}`)?.includes('errorCode'), player.id);

  await phone.open('/settings');
  await pressButton(page, /^Sign out/);
  await expect(page.getByRole('dialog')).toContainText('1 message is saved only on this phone');
});

import { createPlayer } from '../support/api';
import { pressButton } from '../support/recording';
import { defineScene, expect } from '../support/scenes';
import { scheduleMatch } from '../support/scheduledMatch';
import { playLastWeek } from '../support/weeklyGame';

defineScene('confirm-dispute', { player: {} }, async ({ phone, page, player }) => {
  const stranger = await createPlayer({ displayName: 'Olga Ivanova' });
  const match = await playLastWeek([stranger, 'Leo', 'Zoë', player, 'Kim', 'Big Dave']);
  await phone.open(match.path);
  await pressButton(page, 'More options');
  await pressButton(page, 'I didn’t play');
  await expect(page.getByRole('button', { name: 'Take me out' })).toBeVisible();
});

defineScene('confirm-cancel-match', { player: {} }, async ({ phone, page, player }) => {
  await phone.open((await scheduleMatch(player)).path);
  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel match');
  await expect(page.getByText('Cancel this match?')).toBeVisible();
});

defineScene('confirm-leave-team', {}, async ({ phone, page }) => {
  await phone.open('/teams');
  await pressButton(page, /^Hackney Wick/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Leave team');
  await expect(page.getByText('Leave Hackney Wick?')).toBeVisible();
});

defineScene('confirm-detach-team', {}, async ({ phone, page, player }) => {
  const team = (await player.get('/teams')).items.find(({ name }) => name === 'Hackney Wick');
  const match = await scheduleMatch(await createPlayer(), { away: { teamId: team.id, name: team.name } });
  await phone.open(match.path);
  await pressButton(page, 'More options');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Hackney Wick/ })
    .click();
  await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeVisible();
});

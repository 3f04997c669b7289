import { createPlayer } from '../support/api';
import { buildLineupsWith, chooseOption, createRatedPlayers, pressButton } from '../support/recording';
import { RECORDER, SAMPLE_SIDES, startSampleMatch } from '../support/sampleMatch';
import { defineScene, expect } from '../support/scenes';
import { LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';

const { deviceId } = RECORDER;

async function finishSampleMatch(recorder, players, options = {}) {
  const match = await startSampleMatch(recorder, { ...options, lineups: buildLineupsWith(players) });
  await match.sendCommands({ kind: 'finish', elapsedSec: 1200 });
  return match;
}

async function finishRatedMatch(player) {
  const [, ...otherPlayers] = await createRatedPlayers();
  return finishSampleMatch(player, [player, ...otherPlayers]);
}

defineScene('enter-result', { ...RECORDER, main: true }, async ({ phone, page, player, capture }) => {
  const match = await scheduleMatch(player, { deviceId, ...SAMPLE_SIDES });
  await phone.open(`${match.path}/result`);
  await pressButton(page, 'Increase Hackney Wick goals');
  await pressButton(page, 'Back');
  await capture('discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Increase Canal Rovers goals');
  await page.getByRole('switch', { name: 'Penalty shoot-out' }).click();
  await pressButton(page, 'Save result');
});

defineScene('enter-result-long-names', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  const match = await finishSampleMatch(player, [player], LONG_SIDE_NAMES);
  await phone.open(`${match.path}/result`);
  await expect(page.getByRole('heading', { name: 'Change score' })).toBeVisible();
});

defineScene('correct-result', { ...RECORDER, main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(`${(await finishRatedMatch(player)).path}/console`);
  await pressButton(page, /Add an event/);
  await capture('add-event');
  await pressButton(page, 'Card, Canal Rovers');
  await chooseOption(page, 'Who got it?', 'Ben Adler');
  await page.getByRole('textbox', { name: 'Minute' }).fill('1x');
  await capture('invalid-minute');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, /Dami Okafor/);
  await capture('edit-event');
  await pressButton(page, 'Close');
});

defineScene('correct-result-closed', { player: {} }, async ({ phone, page }) => {
  await phone.open(`${(await finishSampleMatch(await createPlayer(), [])).path}/console`);
  await expect(page.getByText('This result is final')).toBeVisible();
});

defineScene('full-time', { ...RECORDER, main: true }, async ({ phone, page, player, capture }) => {
  await phone.open(`${(await finishRatedMatch(player)).path}/full-time`);
  await pressButton(page, /^Dami Okafor/);
  await page.getByRole('button', { name: 'Correct result' }).scrollIntoViewIfNeeded();
  await capture('players');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -2000);
});

defineScene('full-time-defeat', { player: { displayName: 'Ivan Novak' } }, async ({ phone, page, player, capture }) => {
  const otherPlayers = (await createRatedPlayers()).slice(0, -1);
  const match = await finishSampleMatch(otherPlayers[0], [player, ...otherPlayers]);
  await phone.failRequests(/summary$/);
  await phone.open(`${match.path}/full-time`);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('summary-error');
  await phone.restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByText(/^You lost/)).toBeVisible();
});

defineScene('full-time-unrated', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  await phone.open(`${(await finishSampleMatch(player, [player], LONG_SIDE_NAMES)).path}/full-time`);
  await expect(page.getByRole('heading', { name: 'Players' })).toBeVisible();
});

defineScene('full-time-offline', RECORDER, async ({ phone, page, player }) => {
  const [, ...otherPlayers] = await createRatedPlayers();
  const match = await startSampleMatch(player, { lineups: buildLineupsWith([player, ...otherPlayers]) });
  await phone.open(`${match.path}/console`);
  await pressButton(page, 'End half');
  await phone.setOnline(false);
  await pressButton(page, 'Full time');
  await pressButton(page, 'Finish match');
  await expect(page.getByText('The result is safe')).toBeVisible();
});

defineScene('full-time-abandoned', RECORDER, async ({ phone, page, player, capture }) => {
  const match = await startSampleMatch(player);
  await phone.open(`${match.path}/full-time`);
  await expect(page.getByText('No result yet')).toBeVisible();
  await capture('before');
  await match.sendCommands({ kind: 'abandon' });
  await expect(page.getByText('This match was abandoned')).toBeVisible();
});

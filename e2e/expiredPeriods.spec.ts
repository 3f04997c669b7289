import { playMatchWithAge } from './support/finishedMatch';
import { expect, test } from './support/fixtures';
import { getScore, pressButton, recordGoal, startMatch } from './support/recording';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const getButton = (page, name: string) => page.getByRole('button', { name });

test('Undo final whistle leaves the open summary after 10 minutes, and Correct result stays', async ({ openPhone }) => {
  const { path, phoneOptions } = await playMatchWithAge(9 * MINUTE_MS);
  const phone = await openPhone({ ...phoneOptions, path: null });
  await phone.page.clock.install();
  await phone.open(`${path}/full-time`);
  await expect(getButton(phone.page, 'Undo final whistle')).toBeVisible();
  await phone.setOnline(false);

  await phone.page.clock.fastForward('01:30');

  await expect(getButton(phone.page, 'Undo final whistle')).toBeHidden();
  await expect(getButton(phone.page, 'Correct result')).toBeVisible();
});

test('after 47 hours the console offers a correction but no undo of the final whistle', async ({ openPhone }) => {
  const { page } = await openPhone((await playMatchWithAge(47 * HOUR_MS)).phoneOptions);

  await expect(getButton(page, 'Change score')).toBeVisible();
  await expect(getButton(page, 'Undo final whistle')).toBeHidden();
});

test('after 48 hours the console says that the result is final, and the match offers no correction', async ({
  openPhone,
}) => {
  const { page } = await openPhone((await playMatchWithAge(49 * HOUR_MS)).phoneOptions);
  await expect(page.getByText('This result is final')).toBeVisible();

  await pressButton(page, 'View match');
  await pressButton(page, 'More options');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Play again' })).toBeVisible();
  await expect(getButton(page, 'Correct result')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Your rating +12');

  await expect(page.getByLabel('Rating 1000 to 1012, +12')).toBeVisible();
  await expect(getButton(page, 'Correct result')).toBeHidden();
});

test('a correction whose 48 hours end before it is saved is refused with the reason', async ({ openPhone }) => {
  const { phoneOptions, setAge } = await playMatchWithAge(47 * HOUR_MS);
  const { page } = await openPhone(phoneOptions);
  await pressButton(page, 'Change score');
  await pressButton(page, 'Increase Blues goals');
  await setAge(49 * HOUR_MS);

  await pressButton(page, 'Save result');

  await expect(page.getByText('A result can only be corrected for 48 hours.')).toBeVisible();
  await expect(page.getByText('This result is final')).toBeVisible();
  await expect(getScore(page, 1, 0)).toBeVisible();
  expect(await page.getByText('Result corrected').count()).toBe(0);
});

test('another match keeps syncing while a refused correction is unresolved', async ({ openPhone }) => {
  const { recorder, deviceId, phoneOptions, setAge } = await playMatchWithAge(47 * HOUR_MS);
  const liveMatch = await startMatch(recorder, { deviceId });
  const phone = await openPhone(phoneOptions);
  await pressButton(phone.page, 'Change score');
  await pressButton(phone.page, 'Increase Blues goals');
  await setAge(49 * HOUR_MS);
  await pressButton(phone.page, 'Save result');
  await expect(phone.page.getByText('A result can only be corrected for 48 hours.')).toBeVisible();

  await phone.open(`${liveMatch.path}/console`);
  await recordGoal(phone.page, 'Reds', 'Not sure');

  await expect.poll(async () => (await recorder.get(liveMatch.path)).score.home).toBe(1);
});

test('"I didn’t play" is not offered after 7 days', async ({ openPhone }) => {
  const { path, opponent } = await playMatchWithAge(7 * DAY_MS + MINUTE_MS);
  const phone = await openPhone({ player: opponent, path: null });
  const disputeResponse = phone.page.waitForResponse(/\/dispute$/);
  await phone.open(path);
  await disputeResponse;

  await pressButton(phone.page, 'More options');

  await expect(phone.page.getByRole('dialog').getByRole('button', { name: /^Report/ })).toBeVisible();
  await expect(getButton(phone.page, 'I didn’t play')).toBeHidden();
});

test('"I didn’t play" whose 7 days end before it is confirmed is refused with the reason', async ({ openPhone }) => {
  const { path, opponent, setAge } = await playMatchWithAge(7 * DAY_MS - HOUR_MS);
  const { page } = await openPhone({ player: opponent, path });
  await pressButton(page, 'More options');
  await pressButton(page, 'I didn’t play');
  await setAge(7 * DAY_MS + MINUTE_MS);

  await pressButton(page, 'Take me out');

  await expect(page.getByText('You can no longer take yourself out of this match.')).toBeVisible();
  expect((await opponent.get('/me')).rating).toBe(988);
  await pressButton(page, 'More options');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^Report/ })).toBeVisible();
  await expect(getButton(page, 'I didn’t play')).toBeHidden();
});

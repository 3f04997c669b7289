import type { Page } from '@playwright/test';
import { createPlayer, expect, getApiUrl, readSignInCode, test } from './support/fixtures';
import { pressButton, startMatch } from './support/recording';
import { buildGoal } from './support/scheduledMatch';
import { createPublicUrl } from './support/sharing';
import { chooseCityByLocation, fillProfile, signIn } from './support/signIn';
import { startStream } from './support/streaming';
import { createTeam } from './support/teams';
import { enterResults, startTournament } from './support/tournaments';

async function copyLink(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await pressButton(page, 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => window.fakes.device.clipboardText!);
}

const getHeading = (page: Page) => page.getByRole('heading', { level: 1 });

test('a signed-out browser sees a goal appear on the shared page', async ({ openPhone, page: browserPage }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  const { page } = await openPhone({ player, path: match.path });
  const browserErrors: string[] = [];
  browserPage.on('console', message => message.type() === 'error' && browserErrors.push(message.text()));
  await browserPage.goto(await copyLink(page, 'Share match'));
  await expect(getHeading(browserPage)).toHaveText('Reds 0–0 Blues');

  await match.sendCommands(buildGoal('home', 'DamiOkafor'));

  await expect(browserPage.getByRole('listitem').first()).toContainText('Dami 1–0');
  await expect(browserPage.locator('[aria-live]')).toHaveText('Reds 1–0 Blues');
  expect(browserErrors).toEqual([]);
});

test('a team named as a script shows as text, also after an update', async ({ page }) => {
  const name = '<script>alert(1)</script>';
  const player = await createPlayer();
  const match = await startMatch(player, { home: { name } });

  await page.goto(await createPublicUrl(player, match.path));
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  await match.sendCommands(buildGoal('home', null));

  await expect(page.getByRole('listitem').first()).toContainText(`${name} 1–0`);
  await expect(page.locator('body script')).toHaveCount(0);
});

test('a revoked link gives a clear 404 page, also where it is open', async ({ openPhone, page: browserPage }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  await browserPage.goto(await createPublicUrl(player, match.path));
  const { page } = await openPhone({ player, path: match.path });

  await pressButton(page, 'Share match');
  await pressButton(page, 'Turn off this link');
  await pressButton(page, 'Turn off link');

  await expect(getHeading(browserPage)).toHaveText('This link doesn’t work any more');
  expect((await browserPage.reload())?.status()).toBe(404);
});

test('the shared page offers Watch live and Open in Rondo', async ({ page }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  await startStream(player, match.path);
  const { stream } = await player.get(match.path);

  await page.goto(await createPublicUrl(player, match.path));

  await expect(page.getByRole('link', { name: 'Watch live' })).toHaveAttribute('href', stream.watchUrl);
  await expect(page.getByRole('link', { name: 'Open in Rondo' })).toHaveAttribute('href', `rondo:/${match.path}`);
});

test("a shared tournament's page follows its results", async ({ openPhone, page: browserPage }) => {
  const player = await createPlayer();
  const path = await startTournament(player, ['Ajax', 'Benfica'], { format: 'knockout' });
  const { page } = await openPhone({ player, path });
  await browserPage.goto(await copyLink(page, 'Share tournament'));

  await enterResults(player, path, fixture => (fixture.home === 'Ajax' ? [2, 0] : [0, 2]));

  await expect(browserPage.getByText('ChampionsAjax')).toBeVisible();
});

test("an outsider shares a match's link without a public token", async ({ openPhone }) => {
  const match = await startMatch(await createPlayer());
  const { page } = await openPhone({ player: await createPlayer(), path: match.path });

  expect(await copyLink(page, 'Share match')).toMatch(new RegExp(`/app${match.path}$`));
});

test("a team's copied link opens the team on another phone", async ({ openPhone }) => {
  const player = await createPlayer();
  const team = await createTeam(player, 'Link Athletic');
  const sender = await openPhone({ player, path: team.path });
  const { pathname } = new URL(await copyLink(sender.page, 'Share team'));

  const { page } = await openPhone({ player: await createPlayer(), path: pathname });

  await expect(page.getByRole('heading', { name: 'Link Athletic' })).toBeVisible();
});

test('a shared profile opens after sign-up', async ({ openPhone }) => {
  const sender = await openPhone({ player: await createPlayer({ displayName: 'Noor Haddad' }), path: '/profile' });
  await pressButton(sender.page, 'Share profile');
  await pressButton(sender.page, 'Share');
  const [{ url }] = await sender.page.evaluate(() => window.fakes.device.sharedContent);

  const { page } = await openPhone({ path: new URL(url!).pathname });
  await signIn(page);
  await fillProfile(page);
  await chooseCityByLocation(page);
  await pressButton(page, 'Start playing');

  await expect(page.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
});

test('Full time shares the result as a PNG', async ({ openPhone }) => {
  const player = await createPlayer();
  const match = await startMatch(player);
  await match.sendCommands({ kind: 'enterResult', score: { home: 2, away: 1 }, shootout: null });
  const { page } = await openPhone({ player, path: `${match.path}/full-time` });

  await pressButton(page, 'Share result');
  await pressButton(page, 'Share image');

  await expect
    .poll(() => page.evaluate(() => window.fakes.device.sharedContent))
    .toEqual([{ title: 'Reds 2, Blues 1', url: expect.stringMatching(/^data:image\/png;base64,iVBOR.{5000}/) }]);
});

test('an account can be deleted on the web, after a wrong code', async ({ page }) => {
  const player = await createPlayer();
  await page.goto(`${getApiUrl()}/delete-account`);
  await page.getByLabel('email address').fill(player.email);
  await pressButton(page, 'Email me a code');
  const code = await readSignInCode(player.email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await pressButton(page, 'Delete my account for good');
  await expect(page.getByText('That code isn’t right')).toBeVisible();

  await page.getByLabel('6-digit code').fill(code);
  await pressButton(page, 'Delete my account for good');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(player.get('/me')).rejects.toThrow('401');
});

import { randomUUID } from 'node:crypto';
import { createPlayer, SAMPLE_PLAYER_EMAIL } from '../support/api';
import { pressButton } from '../support/recording';
import { SAMPLE_IMAGE } from '../support/sampleImage';
import { retryOffline } from '../support/retryOffline';
import { defineScene, expect } from '../support/scenes';
import { playLastWeek } from '../support/weeklyGame';

const VISITOR_OPTIONS = { main: true, player: { email: 'jade.wright@rondo.example' } };
const PLAYER_PATH = /^\/players\//;

async function openSeededProfile({ phone, page }, tabName: string) {
  const { id } = await createPlayer({ email: SAMPLE_PLAYER_EMAIL });
  await phone.open(`/players/${id}`);
  await page.getByRole('tablist', { name: 'Profile' }).getByRole('tab', { name: tabName }).click();
}

defineScene('profile-matches', VISITOR_OPTIONS, async context => {
  await openSeededProfile(context, 'Matches');
  await context.page
    .getByRole('button', { name: /Show breakdown/ })
    .first()
    .click();
});

defineScene('profile-insights', VISITOR_OPTIONS, async context => {
  const { page, capture } = context;
  await openSeededProfile(context, 'Insights');
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('top');
  await page.getByRole('slider').click();
  await page.getByText('Golazos').scrollIntoViewIfNeeded();
});

defineScene('profile-badges', VISITOR_OPTIONS, async context => {
  await openSeededProfile(context, 'Badges');
  await context.page.getByText('Elite Rating').scrollIntoViewIfNeeded();
});

defineScene('profile-own', { main: true }, async ({ phone, page }) => {
  await phone.open('/profile');
  await expect(page.getByText('New badge')).toBeVisible();
});

defineScene('celebration-badge', { reducedMotion: 'no-preference' }, async ({ phone, page }) => {
  await page.clock.install();
  await phone.open();
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeVisible();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(async () => {
    await page.clock.runFor(50);
    expect(await page.getByText('New badge').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await page.clock.runFor(350);
});

defineScene(
  'profile-empty-long-name',
  { main: true, player: { displayName: 'Maximiliano Alexandros Featherstonehaugh', city: 'Newcastle upon Tyne' } },
  async ({ phone, page, player }) => {
    await player.patch('/me', { lookingForGame: true });
    await phone.open('/profile');
    await expect(page.getByText('No results yet')).toBeVisible();
  },
);

defineScene('profile-decorated', VISITOR_OPTIONS, async ({ phone, page, player }) => {
  const { id } = await createPlayer({ email: SAMPLE_PLAYER_EMAIL });
  const profile = await player.get(`/players/${id}`);
  await phone.stubRequests(`/players/${id}`, {
    ...profile,
    displayName: 'Maximiliano Alexandros Featherstonehaugh',
    lookingForGame: true,
    team: { ...profile.team, name: 'Walthamstow Marshes Wanderers Veterans B' },
    ranks: { global: 1_204_377, country: 482_116, city: 38_204, friends: 112 },
    badges: profile.badges.map(badge => ({ ...badge, active: true })),
  });
  await phone.open(`/players/${id}`);
  await expect(page.getByRole('img', { name: /^Global rank/ })).toBeVisible();
});

defineScene('profile-newcomer', { player: {} }, async ({ phone, page, player, capture }) => {
  const newcomer = await createPlayer({ displayName: 'Leah Barnes' });
  await phone.open(`/players/${newcomer.id}`);
  await expect(page.getByText('Leah Barnes hasn’t finished a match yet.')).toBeVisible();
  await capture('empty');

  await playLastWeek([player, 'Leo', 'Zoë', newcomer, 'Kim', 'Big Dave']);
  await phone.open(`/players/${newcomer.id}`);
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByText('The graph starts with the first rated match.')).toBeVisible();
});

defineScene('profile-tab-states', { player: VISITOR_OPTIONS.player }, async context => {
  const { phone, page, capture } = context;
  await phone.stallRequests(/insights$/);
  await openSeededProfile(context, 'Insights');
  await capture('loading');

  await phone.failRequests(/insights$/);
  await openSeededProfile(context, 'Insights');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await retryOffline(phone);
});

defineScene('profile-unavailable', {}, async ({ phone, page }) => {
  await phone.open(`/players/${randomUUID()}`);
  await expect(page.getByText('Player unavailable')).toBeVisible();
});

defineScene('profile-offline', {}, async ({ phone, page, capture }) => {
  await phone.stallRequests(PLAYER_PATH);
  await phone.open('/profile');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await capture('loading');

  await phone.failRequests(PLAYER_PATH);
  await phone.open('/profile');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await retryOffline(phone);
  await capture('no-data');

  await phone.setOnline(true);
  await expect(page.getByRole('button', { name: /Show breakdown/ }).first()).toBeVisible();
  await phone.setOnline(false);
});

defineScene('edit-profile', { main: true, device: { pickedImage: SAMPLE_IMAGE } }, async ({ phone, page, capture }) => {
  await phone.open('/profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await capture('unchanged');
  await phone.setOnline(false);
  await page.getByRole('button', { name: 'Add picture' }).click();
  await page.getByLabel('Name', { exact: true }).fill('');
  await page.getByRole('button', { name: 'Save' }).click();
});

defineScene('edit-profile-states', { device: { pickedImage: SAMPLE_IMAGE } }, async ({ phone, page, capture }) => {
  await phone.open('/profile');
  await pressButton(page, 'Edit profile');
  await phone.stallRequests('/media');
  await pressButton(page, 'Add picture');
  await capture('uploading');

  await pressButton(page, 'Remove picture');
  await capture('remove');
  await pressButton(page, 'Cancel');

  await page.getByLabel('Name', { exact: true }).fill('Maximiliano Alexandros Featherstonehaugh');
  await phone.failRequests('/me');
  await pressButton(page, 'Save');
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await capture('error');

  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

defineScene(
  'edit-profile-refused-picture',
  { device: { pickedImage: { ...SAMPLE_IMAGE, uri: `data:image/png;base64,${btoa('not an image')}` } } },
  async ({ phone, page }) => {
    await phone.open('/profile');
    await pressButton(page, 'Edit profile');
    await pressButton(page, 'Add picture');
    await expect(page.getByRole('alert').filter({ hasText: 'Your picture wasn’t saved' })).toBeVisible();
  },
);

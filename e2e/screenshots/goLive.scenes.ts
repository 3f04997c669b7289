import { createPlayer } from '../support/api';
import { PHONE_VIEWPORT } from '../support/phone';
import { buildLineupsWith, pressButton, startMatch } from '../support/recording';
import { RECORDER, SAMPLE_SIDES } from '../support/sampleMatch';
import { defineScene, expect } from '../support/scenes';
import { buildGoal, buildGuestLineup, LONG_SIDE_NAMES, scheduleMatch } from '../support/scheduledMatch';
import {
  connectChannel,
  failStream,
  goLive,
  LANDSCAPE_VIEWPORT,
  openCamera,
  setVideoState,
  startStream,
  stopStream,
} from '../support/streaming';

/** Home leads 2-1 in first-half added time. */
async function startMatchInAddedTime(player, { players = [player], sides = SAMPLE_SIDES } = {}) {
  const lineups = buildLineupsWith(players);
  const match = await startMatch(player, { ...sides, lineups, deviceId: RECORDER.deviceId, elapsedSec: 20 * 60 + 20 });
  const clientTimestamp = Date.now() - 60_000;
  const goals = [buildGoal('home', 'DamiOkafor'), buildGoal('away', 'IvanNovak')];
  await match.sendCommands(...goals.map(goal => ({ ...goal, clientTimestamp })));
  const details = { golazo: true, tags: ['long_range'], assistId: 'DamiOkafor' };
  await match.sendCommands({ ...buildGoal('home', 'RafaSilva', details), elapsedSec: 20 * 60 + 10 });
  return { ...match, goLivePath: `${match.path}/go-live` };
}

async function openSetup({ phone, player }, options?) {
  await connectChannel(player);
  const match = await startMatchInAddedTime(player, options);
  await phone.open(match.goLivePath);
  return match;
}

defineScene('go-live-connect', { ...RECORDER, main: true }, async ({ phone, page, player }) => {
  await phone.open((await startMatchInAddedTime(player)).goLivePath);
  await expect(page.getByRole('button', { name: 'Connect YouTube' })).toBeVisible();
});

defineScene('go-live-details', { ...RECORDER, main: true }, async context => {
  const { page, capture } = context;
  await openSetup(context);
  await pressButton(page, 'Disconnect');
  await capture('disconnect');
  await pressButton(page, 'Cancel');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('Wick <3 Rovers');
  await pressButton(page, 'Open camera');
  await capture('invalid-title');
  await titleField.fill('Hackney Wick v Canal Rovers');
  await titleField.blur();
});

defineScene('go-live-account', RECORDER, async ({ phone, page, player, capture }) => {
  const { goLivePath } = await startMatchInAddedTime(player);
  await phone.stallRequests('/me/youtube');
  await phone.open(goLivePath);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('loading');

  await phone.failRequests('/me/youtube');
  await phone.open(goLivePath);
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await capture('error');

  await phone.stubRequests('/me/youtube', { isAvailable: false, channelTitle: null, problem: null });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Go Live isn’t set up')).toBeVisible();
  await capture('not-set-up');

  await phone.stubRequests('/me/youtube', {
    isAvailable: true,
    channelTitle: 'Sunday League TV',
    problem: 'YOUTUBE_LIVE_NOT_ENABLED',
  });
  await phone.open(goLivePath);
  await expect(page.getByText('Can’t stream yet')).toBeVisible();
});

defineScene('go-live-permission', { ...RECORDER, device: { permissionAnswer: 'blocked' } }, async context => {
  await openSetup(context);
  await pressButton(context.page, 'Open camera');
  await expect(context.page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

defineScene('go-live-camera', { ...RECORDER, scanAll: true }, async context => {
  const { page, capture } = context;
  await openSetup(context);
  await goLive(page);
  await capture('live');
  await page.setViewportSize({ width: 568, height: 320 });
  await capture('small');
  await openSheetAndCapture(context, 'Record the match', 'events');
  await openSheetAndCapture(context, 'Goal, Canal Rovers', 'goal');
  await openSheetAndCapture(context, 'Stop stream', 'stop');
  await setVideoState(page, 'weak');
  await capture('weak-signal');
  await setVideoState(page, 'reconnecting');
  await capture('reconnecting');
  await context.phone.setOnline(false);
  await setVideoState(page, 'connectionFailed');
  await capture('offline');
  await context.phone.setOnline(true);
  await setVideoState(page, 'cameraFailed');
  await expect(page.getByText('Off air')).toBeVisible();
});

async function openSheetAndCapture({ page, capture }, buttonName, suffix) {
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await pressButton(page, buttonName);
  await capture(suffix);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

defineScene('go-live-before-kick-off', RECORDER, async ({ phone, page, player, capture }) => {
  await connectChannel(player);
  const match = await scheduleMatch(player, { ...LONG_SIDE_NAMES, format: 11, deviceId: RECORDER.deviceId });
  const names = 'Nils Sam Tom Dami Bruno Wojciech Oluwaseun Jun Ivan Cal Owen Ben Kofi'.split(' ');
  await player.put(`${match.path}/lineups/home`, buildGuestLineup('4-4-2', names));
  await player.put('/dev/youtube-refusal', { code: 'YOUTUBE_QUOTA_EXCEEDED' });
  await phone.open(`${match.path}/go-live`);
  await openCamera(page);
  await capture('long-names');
  await pressButton(page, 'Go live');
  await expect(page.getByText('Couldn’t go live')).toBeVisible();
});

defineScene('go-live-ended', RECORDER, async context => {
  await openSetup(context);
  await goLive(context.page);
  await stopStream(context.page);
  await context.page.setViewportSize(PHONE_VIEWPORT);
  await expect(context.page.getByText('Stream ended')).toBeVisible();
});

defineScene('go-live-failed', RECORDER, async context => {
  const { page, player, capture } = context;
  const match = await openSetup(context);
  await goLive(page);
  await failStream(player, match.path);
  await page.setViewportSize(PHONE_VIEWPORT);
  await expect(page.getByText('The stream stopped')).toBeVisible();
  await capture('broadcaster');
  await pressButton(page, 'Back to the match');
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

defineScene('go-live-long-name-goal', RECORDER, async context => {
  const match = await openSetup(context, { sides: LONG_SIDE_NAMES });
  await goLive(context.page);
  await match.sendCommands({ ...buildGoal('away', null), elapsedSec: 20 * 60 + 20 });
  await expect(context.page.getByText(LONG_SIDE_NAMES.away.name.toUpperCase(), { exact: true })).toBeVisible();
});

defineScene('go-live-in-progress', RECORDER, async ({ phone, page, player }) => {
  const teammate = await createPlayer({ displayName: 'Dami Okafor' });
  const match = await startMatchInAddedTime(player, { players: [player, teammate] });
  await startStream(teammate, match.path);
  await phone.open(match.goLivePath);
  await expect(page.getByText('Dami Okafor is streaming')).toBeVisible();
});

defineScene('go-live-resume', RECORDER, async ({ phone, page, player }) => {
  const match = await startMatchInAddedTime(player);
  await startStream(player, match.path);
  await phone.open(match.goLivePath);
  await expect(page.getByText('Your stream is still open')).toBeVisible();
});

defineScene('go-live-unavailable', { player: {} }, async ({ phone, page, capture }) => {
  const match = await startMatch(await createPlayer());
  await phone.open(`${match.path}/go-live`);
  await expect(page.getByText('Only this match’s players can stream')).toBeVisible();
  await capture('outsider');
  await match.sendCommands({ kind: 'finish' });
  await expect(page.getByText('This match is over')).toBeVisible();
});

defineScene('go-live-replay', RECORDER, async ({ phone, page, player }) => {
  const match = await startMatchInAddedTime(player);
  const stream = await startStream(player, match.path);
  await player.post(`/streams/${stream.id}/stop`);
  await match.sendCommands({ kind: 'finish', elapsedSec: 20 * 60 + 20 });
  await phone.open(match.path);
  await expect(page.getByRole('button', { name: 'Watch the replay' })).toBeVisible();
});

defineScene('watch-live', {}, async ({ phone, page, player, capture }) => {
  await phone.open('/');
  await expect(page.getByRole('button', { name: 'Watch live' })).toBeVisible();
  await capture('home');
  const { live } = await player.get('/matches/home');
  await phone.open(`/matches/${live.find(match => match.stream).id}`);
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Watch live/ })).toBeVisible();
});

defineScene('settings-youtube', { player: {} }, async ({ phone, page }) => {
  await phone.open('/settings');
  await page.getByText('Connect a channel to stream matches').scrollIntoViewIfNeeded();
});

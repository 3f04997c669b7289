import { createPlayer, expect, test } from './support/fixtures';
import { buildLineupsWith, chooseOption, pressButton, recordGoal, startMatch } from './support/recording';
import { buildGoal, scheduleMatch } from './support/scheduledMatch';
import {
  connectChannel,
  failStream,
  getCamera,
  getOverlay,
  goLive,
  openCamera,
  setVideoState,
  startStream,
  stopStream,
} from './support/streaming';

const WATCH_LIVE = { name: /^Watch live/ };

/** A live match whose recorder has a connected channel, and which lists `teammate`. */
async function createMatch() {
  const recorder = await createPlayer({ displayName: 'Rafa Silva' });
  const teammate = await createPlayer({ displayName: 'Dami Okafor' });
  await connectChannel(recorder);
  const match = await startMatch(recorder, { lineups: buildLineupsWith([recorder, teammate]) });
  return { ...match, recorder, teammate, phoneOptions: { ...match.phoneOptions, path: `${match.path}/go-live` } };
}

test('viewers see Watch live on Home and Match detail once Go Live starts', async ({ openPhone }) => {
  const { path, recorder, teammate, phoneOptions } = await createMatch();
  await recorder.delete('/me/youtube');
  const viewer = await openPhone({ player: await createPlayer(), path });
  const home = await openPhone({ player: teammate });
  const { page } = await openPhone({ ...phoneOptions, path: `${path}/console` });

  await pressButton(page, 'Go Live');
  await pressButton(page, 'Connect YouTube');
  await goLive(page);

  await expect(home.page.getByRole('button', WATCH_LIVE)).toBeVisible();
  await viewer.page.getByRole('button', WATCH_LIVE).click();
  const { stream } = await recorder.get(path);
  expect(await viewer.page.evaluate(() => window.fakes.streamGateway.openedUrls)).toEqual([stream.watchUrl]);
});

test('Stop releases the camera and removes Watch live', async ({ openPhone }) => {
  const { path, teammate, phoneOptions } = await createMatch();
  const viewer = await openPhone({ player: teammate, path });
  const { page } = await openPhone(phoneOptions);
  await goLive(page);

  await stopStream(page);

  await expect(page.getByRole('heading', { name: 'Stream ended' })).toBeVisible();
  expect(await getCamera(page)).toBeNull();
  await expect(viewer.page.getByRole('button', { name: 'Watch the replay' })).toBeVisible();
  await expect(viewer.page.getByRole('button', WATCH_LIVE)).toBeHidden();
});

test('a refusal by YouTube fails the stream and says why', async ({ openPhone }) => {
  const { path, recorder, phoneOptions } = await createMatch();
  await recorder.put('/dev/youtube-refusal', { code: 'YOUTUBE_LIVE_BLOCKED' });
  const { page } = await openPhone(phoneOptions);

  await openCamera(page);
  await pressButton(page, 'Go live');

  await expect(page.getByRole('alert')).toContainText('YouTube has restricted live streaming on this channel');
  expect((await recorder.get(path)).stream.status).toBe('failed');
});

test('a denied camera permission shows a settings prompt', async ({ openPhone }) => {
  const { phoneOptions } = await createMatch();
  const { page } = await openPhone({ ...phoneOptions, device: { permissionAnswer: 'blocked' } });

  await pressButton(page, 'Open camera');
  await pressButton(page, 'Open settings');

  expect(await page.evaluate(() => window.fakes.device.settingsOpenCount)).toBe(1);
  expect(await getCamera(page)).toBeNull();
});

test('a title with angle brackets is refused before the camera opens', async ({ openPhone }) => {
  const { page } = await openPhone((await createMatch()).phoneOptions);

  await page.getByRole('textbox', { name: 'Title' }).fill('Reds <3 Blues');
  await pressButton(page, 'Open camera');

  await expect(page.getByText('YouTube doesn’t allow < or > in a title')).toBeVisible();
});

test('the chosen title and privacy are sent', async ({ openPhone }) => {
  const { page } = await openPhone((await createMatch()).phoneOptions);
  const request = page.waitForRequest(sent => sent.method() === 'POST' && sent.url().endsWith('/stream'));

  await page.getByRole('textbox', { name: 'Title' }).fill('Cup final');
  await chooseOption(page, 'Who can watch', 'Public');
  await goLive(page);

  expect((await request).postDataJSON()).toEqual({ title: 'Cup final', privacy: 'public' });
});

test('a goal shows a banner that Undo retracts', async ({ openPhone }) => {
  const { page } = await openPhone((await createMatch()).phoneOptions);
  await goLive(page);

  await recordGoal(page, 'Reds', 'Rafa Silva');
  await expect(getOverlay(page)).toContainText(/1 – 0.*GOAL.*RAFA SILVA/);
  await pressButton(page, 'Undo');

  await expect(getOverlay(page)).toContainText('0 – 0');
  await expect(getOverlay(page)).not.toContainText('GOAL');
});

test("a second phone sends the recorder's golazo to its encoder", async ({ openPhone }) => {
  const { path, teammate, sendCommands } = await createMatch();
  await connectChannel(teammate);
  const { page } = await openPhone({ player: teammate, path: `${path}/go-live` });
  await goLive(page);
  const getOverlayImage = async () => (await getCamera(page)).overlayImage;
  await expect.poll(getOverlayImage).not.toBeNull();
  const imageBeforeGoal = await getOverlayImage();

  await sendCommands(buildGoal('home', 'RafaSilva', { golazo: true }));

  await expect(getOverlay(page)).toContainText('GOLAZO');
  await expect.poll(getOverlayImage).not.toBe(imageBeforeGoal);
});

test('the overlay shows the line-ups at half-time', async ({ openPhone }) => {
  const { page } = await openPhone((await createMatch()).phoneOptions);
  await goLive(page);

  await pressButton(page, 'Record the match');
  await pressButton(page, 'End half');

  await expect(getOverlay(page)).toContainText(/HT.*Dami Okafor/);
});

test('recording continues when the video fails', async ({ openPhone }) => {
  const { path, recorder, phoneOptions } = await createMatch();
  const { page } = await openPhone(phoneOptions);
  await goLive(page);

  await setVideoState(page, 'cameraFailed');
  await expect(page.getByRole('alert')).toContainText('You can keep recording the match');
  await recordGoal(page, 'Reds', 'Rafa Silva');

  await expect.poll(async () => (await recorder.get(path)).score).toEqual({ home: 1, away: 0 });
});

test('mute reaches the encoder', async ({ openPhone }) => {
  const { page } = await openPhone((await createMatch()).phoneOptions);
  await goLive(page);

  await page.getByRole('switch', { name: 'Mute microphone' }).click();

  await expect.poll(async () => (await getCamera(page)).isMuted).toBe(true);
});

test('a relaunched app resumes its stream at the same ingest URL', async ({ openPhone }) => {
  const { phoneOptions } = await createMatch();
  const phone = await openPhone(phoneOptions);
  await goLive(phone.page);
  const { ingestUrl } = await getCamera(phone.page);

  await phone.open(phoneOptions.path);
  await openCamera(phone.page);
  await pressButton(phone.page, 'Resume stream');

  await expect.poll(async () => (await getCamera(phone.page)).ingestUrl).toBe(ingestUrl);
});

test('the camera closes when the recorder ends the stream', async ({ openPhone }) => {
  const { path, recorder, teammate } = await createMatch();
  await connectChannel(teammate);
  const { page } = await openPhone({ player: teammate, path: `${path}/go-live` });
  await goLive(page);

  await recorder.post(`/streams/${(await recorder.get(path)).stream.id}/stop`);

  await expect(page.getByRole('heading', { name: 'Stream ended' })).toBeVisible();
});

test('a second player is told who is streaming', async ({ openPhone }) => {
  const { path, recorder, teammate } = await createMatch();
  await startStream(recorder, path);
  const { page } = await openPhone({ player: teammate, path });

  await pressButton(page, 'More options');
  await pressButton(page, 'Go Live');

  await expect(page.getByRole('heading', { name: 'Rafa Silva is streaming' })).toBeVisible();
});

test('a channel is connected and disconnected in Settings', async ({ openPhone }) => {
  const { page } = await openPhone({ player: await createPlayer(), path: '/settings' });

  await pressButton(page, 'Connect');
  await expect(page.getByText('Ready to stream')).toBeVisible();
  await pressButton(page, 'Disconnect');
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

  await expect(page.getByText('Connect a channel to stream matches')).toBeVisible();
});

test('Home offers Watch live for a stream that starts before kick-off', async ({ openPhone }) => {
  const player = await createPlayer();
  await startStream(player, (await scheduleMatch(player)).path);

  const { page } = await openPhone({ player });

  await expect(page.getByRole('button', WATCH_LIVE)).toBeVisible();
});

test('Back to the match opens the match when a link opened Go Live', async ({ openPhone }) => {
  const { path } = await createMatch();
  const { page } = await openPhone({ player: await createPlayer(), path: `${path}/go-live` });

  await pressButton(page, 'Back to the match');

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test('Back to the match returns to the console that opened Go Live', async ({ openPhone }) => {
  const { path, phoneOptions } = await createMatch();
  const { page } = await openPhone({ ...phoneOptions, path: `${path}/console` });
  await pressButton(page, 'Go Live');
  await goLive(page);
  await stopStream(page);

  await pressButton(page, 'Back to the match');

  await expect(page.getByRole('button', { name: 'End half' })).toBeVisible();
});

test('a stream that YouTube fails mid-match releases the camera and removes Watch live', async ({ openPhone }) => {
  const { path, recorder, teammate, phoneOptions } = await createMatch();
  const viewer = await openPhone({ player: teammate, path });
  const { page } = await openPhone(phoneOptions);
  await goLive(page);
  await expect(viewer.page.getByRole('button', WATCH_LIVE)).toBeVisible();

  await failStream(recorder, path);

  await expect(page.getByRole('heading', { name: 'The stream stopped' })).toBeVisible();
  expect(await getCamera(page)).toBeNull();
  await expect(viewer.page.getByRole('button', WATCH_LIVE)).toBeHidden();
});

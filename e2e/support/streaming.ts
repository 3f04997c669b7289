import { expect, type Page } from '@playwright/test';
import type { VideoState } from '../../src/device/streamGateway';
import type { Player } from './api';
import { pressButton } from './recording';

export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

export async function connectChannel(player: Player) {
  const { authorizationUrl } = await player.post('/me/youtube/authorization');
  await player.put('/me/youtube', Object.fromEntries(new URL(authorizationUrl).searchParams));
}

/** Makes a stream live without a phone. */
export async function startStream(player: Player, matchPath: string) {
  await connectChannel(player);
  const { stream } = await player.post(`${matchPath}/stream`, { title: 'Sunday match' });
  return player.post(`/streams/${stream.id}/heartbeat`);
}

/** Makes the fake YouTube refuse the match's live stream. Resume makes the server ask at once; a heartbeat may not. */
export async function failStream(broadcaster: Player, matchPath: string) {
  await broadcaster.put('/dev/youtube-refusal', { code: 'YOUTUBE_LIVE_BLOCKED' });
  const { stream } = await broadcaster.get(matchPath);
  await expect(broadcaster.post(`/streams/${stream.id}/resume`)).rejects.toThrow('STREAM_ENDED');
}

/** A phone rotates when the camera opens; the browser has to be resized. */
export async function openCamera(page: Page) {
  await pressButton(page, 'Open camera');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
}

export async function goLive(page: Page) {
  await openCamera(page);
  await pressButton(page, 'Go live');
  await page.getByText(/^LIVE/).waitFor();
}

export async function stopStream(page: Page) {
  await pressButton(page, 'Stop stream');
  await page.getByRole('dialog').getByRole('button', { name: 'Stop stream' }).click();
}

export function setVideoState(page: Page, state: VideoState) {
  return page.evaluate(value => window.fakes.streamGateway.setVideoState(value), state);
}

export function getCamera(page: Page) {
  return page.evaluate(() => window.fakes.streamGateway.camera);
}

export function getOverlay(page: Page) {
  return page.getByRole('img', { name: /^Video overlay/ });
}

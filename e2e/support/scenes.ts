import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { listSeriousViolations } from './accessibility';
import { createPlayer, getApiUrl, publicApi, SAMPLE_PLAYER_EMAIL, type Player, type PlayerProfile } from './api';
import { expect, test as baseTest } from './fixtures';
import type { Phone, PhoneOptions } from './phone';
import { createSafeAreaUpdater, SYSTEM_BARS_STYLE } from './phoneScreen';
import { findFreePort, ROOT_DIRECTORY } from './startServers';

export { expect };

const SCREENSHOT_DIRECTORY = join(ROOT_DIRECTORY, 'build/screenshots');
/** An error code, a translation key, an unfilled placeholder, or a missing value. */
const UNTRANSLATED_TEXT = /\b[A-Z]{2,}_[A-Z_]{2,}\b|^\w+[.:][a-z]+[A-Z]\w*$|\{\{|\b(undefined|NaN)\b/m;
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Covers a sheet's animation and the layout pass of a virtualised list. */
const SETTLE_MS = 400;

export interface SceneOptions extends Omit<PhoneOptions, 'player'> {
  /** Also captures 320x568, and fails on a serious accessibility violation. */
  main?: boolean;
  /** Runs the accessibility scan on every picture of the scene, at the size that the scene has set. */
  scanAll?: boolean;
  /** The seeded sample player by default. `{}` is a new player, and null is signed out. */
  player?: PlayerProfile | null;
}

export interface SceneContext {
  phone: Phone;
  page: Page;
  player: Player;
  /** Captures the current state as a further picture, `<scene>-<suffix>`, and continues. */
  capture: (suffix: string) => Promise<void>;
}

/** Each scene gets an API on its own copy of the seeded database, so scenes can change any data in any order. */
const test = baseTest.extend<{ isolatedApi: void }>({
  isolatedApi: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const hostUrl = getApiUrl();
      const port = await findFreePort();
      await publicApi.put(`/apis/${port}`);
      process.env.RONDO_API_URL = `http://127.0.0.1:${port}`;
      await use();
      process.env.RONDO_API_URL = hostUrl;
      await publicApi.delete(`/apis/${port}`);
    },
    { auto: true },
  ],
});

async function createScreenCapture(page: Page) {
  const updateSafeArea = await createSafeAreaUpdater(page);
  await updateSafeArea();

  async function saveScreenshot(name: string) {
    await updateSafeArea();
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${name}.png`), style: SYSTEM_BARS_STYLE });
    expect.soft(await page.locator('body').innerText(), `text of ${name}`).not.toMatch(UNTRANSLATED_TEXT);
  }

  async function captureThemes(name: string, shouldScan: boolean) {
    await page.mouse.move(0, 0);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(`${name}-${colorScheme}`);
      if (shouldScan) {
        expect.soft(await listSeriousViolations(page), `accessibility of ${name}-${colorScheme}`).toEqual([]);
      }
    }
  }

  return { saveScreenshot, captureThemes };
}

/** `arrange` launches the app with `phone.open(path)`, and waits until the state to capture is visible. */
export function defineScene(name: string, options: SceneOptions, arrange: (context: SceneContext) => Promise<unknown>) {
  const { main = false, scanAll = false, player: profile = { email: SAMPLE_PLAYER_EMAIL }, ...phoneOptions } = options;
  test(name, async ({ openPhone }) => {
    const player = await createPlayer(profile ?? {});
    const phone = await openPhone({ ...phoneOptions, player: profile ? player : undefined, path: null });
    const { page } = phone;
    const { saveScreenshot, captureThemes } = await createScreenCapture(page);

    await arrange({ phone, page, player, capture: suffix => captureThemes(`${name}-${suffix}`, scanAll) });

    await captureThemes(name, main || scanAll);
    if (main) {
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot(`${name}-small`);
    }
  });
}

import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { listSeriousViolations } from './accessibility';
import { createPlayer, SAMPLE_PLAYER_EMAIL, type Player, type PlayerProfile } from './api';
import { expect, test } from './fixtures';
import type { Phone, PhoneOptions } from './phone';
import { ROOT_DIRECTORY } from './startServers';

export { expect };

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Covers a sheet's animation and the layout pass of a virtualised list. */
const SETTLE_MS = 400;

export interface SceneOptions extends Omit<PhoneOptions, 'player'> {
  /** Also captures 320x568, and fails on a serious accessibility violation. */
  main?: boolean;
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

async function saveScreenshot(page: Page, name: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT_DIRECTORY, 'build/screenshots', `${name}.png`) });
}

async function captureThemes(page: Page, name: string, shouldScan: boolean) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    if (shouldScan) {
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}-${colorScheme}`).toEqual([]);
    }
  }
}

/** `arrange` launches the app with `phone.open(path)`, and waits until the state to capture is visible. */
export function defineScene(name: string, options: SceneOptions, arrange: (context: SceneContext) => Promise<unknown>) {
  const { main = false, player: profile = { email: SAMPLE_PLAYER_EMAIL }, ...phoneOptions } = options;
  test(name, async ({ openPhone }) => {
    const player = await createPlayer(profile ?? {});
    const phone = await openPhone({ ...phoneOptions, player: profile ? player : undefined, path: null });
    const { page } = phone;

    await arrange({ phone, page, player, capture: suffix => captureThemes(page, `${name}-${suffix}`, false) });

    await captureThemes(page, name, main);
    if (main) {
      await page.setViewportSize(SMALL_VIEWPORT);
      await saveScreenshot(page, `${name}-small`);
    }
  });
}

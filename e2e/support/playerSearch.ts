import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { createPlayer } from './api';

/** Creates `playerCount` accounts whose names start with a unique surname, and returns the surname. */
export async function createPlayersWithSurname(playerCount: number) {
  const surname = `Page${randomUUID().slice(0, 8)}`;
  await Promise.all(
    Array.from({ length: playerCount }, (_, index) => createPlayer({ displayName: `${surname} ${index + 10}` })),
  );
  return surname;
}

/** Scrolls the search results until `expectedCount` rows start with `surname`. */
export async function scrollUntilListed(page: Page, surname: string, expectedCount: number) {
  const rows = page.getByRole('button', { name: new RegExp(`^${surname}`) });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows.nth(expectedCount - 1)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

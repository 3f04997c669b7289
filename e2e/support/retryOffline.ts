import { expect } from './fixtures';
import type { Phone } from './phone';
import { pressButton } from './recording';

/** Takes a screen from its error state to its offline state. */
export async function retryOffline(phone: Phone) {
  await phone.restoreRequests();
  await phone.setOnline(false);
  await pressButton(phone.page, 'Try again');
  await expect(phone.page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
}

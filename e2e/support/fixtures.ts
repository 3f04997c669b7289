import { expect, test as baseTest } from '@playwright/test';
import { createPhone, type Phone, type PhoneOptions } from './phone';

export { expect };
export * from './api';
export type { Phone };

interface Fixtures {
  /** Creates a phone, and launches the app at `path` unless that is null. An uncaught error on it fails the test. */
  openPhone: (options?: PhoneOptions & { path?: string | null }) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, use, testInfo) {
    const phones: Phone[] = [];
    await use(async ({ path = '/', ...options } = {}) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      if (path !== null) {
        await phone.open(path);
      }
      return phone;
    });

    for (const [index, phone] of phones.entries()) {
      expect.soft(await phone.listErrors(), `errors on phone ${index}`).toEqual([]);
      if (testInfo.status !== testInfo.expectedStatus) {
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await phone.close();
    }
  },
});

import type { Page } from '@playwright/test';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Safe-area insets by viewport: a notched iPhone and the first iPhone SE, in both orientations. */
const INSETS_BY_VIEWPORT = {
  '390x844': { top: 47, bottom: 34 },
  '844x390': { left: 47, right: 47, bottom: 21 },
  '320x568': { top: 20 },
};

/** Draws a status bar and a home indicator over the app, which shows any content that they would cover. */
export const SYSTEM_BARS_STYLE = `
  html:has(#root) {
    &::after, body::before, body::after { position: fixed; z-index: 99; overflow: hidden; color: #111827; }
    body::before, body::after {
      top: 0; height: env(safe-area-inset-top); font: 15px/env(safe-area-inset-top) Inter-SemiBold;
    }
    body::before { content: '9:41'; left: 34px; }
    body::after { content: '\\F08BE\\F05A9\\F0079'; right: 24px; font-family: MaterialDesignIcons; letter-spacing: 3px; }
    &::after {
      content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px; height: min(5px, env(safe-area-inset-bottom));
      border-radius: 3px; background: currentColor;
    }
    @media (prefers-color-scheme: dark) { &::after, body::before, body::after { color: #f8fafc; } }
  }
`;

/** Returns a function that sets the safe-area insets for the current viewport of `page`. */
export async function createSafeAreaUpdater(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async () => {
    const { width, height } = page.viewportSize()!;
    const insets = { ...NO_INSETS, ...INSETS_BY_VIEWPORT[`${width}x${height}`] };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}

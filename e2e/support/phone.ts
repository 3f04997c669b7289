import type { Browser, BrowserContextOptions } from '@playwright/test';
import type { PreviewOptions } from '../../dev/previewGlobals';
import { getApiUrl } from './api';
import { createNetworkLink } from './networkLink';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface PhoneOptions extends Pick<BrowserContextOptions, 'viewport' | 'deviceScaleFactor' | 'reducedMotion'> {
  /** Signs this player in. */
  player?: { token: string };
  /** The id of the recording device, for a match that was set up through the API. */
  deviceId?: string;
  /** Initial state of the fake services. */
  device?: PreviewOptions['device'];
}

/** Creates a browser context with its own storage and network link. `open` launches the app in it. */
export async function createPhone(browser: Browser, { player, deviceId, device, ...contextOptions }: PhoneOptions) {
  const previewUrl = process.env.RONDO_PREVIEW_URL!;
  const link = await createNetworkLink(getApiUrl());
  const localStorage = Object.entries({ 'secure:sessionToken': player?.token, 'secure:deviceId': deviceId }).flatMap(
    ([name, value]) => (value ? [{ name, value }] : []),
  );
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));

  const setPreviewOptions = (options: PreviewOptions) =>
    context.addInitScript(changes => void (window.previewOptions = { ...window.previewOptions, ...changes }), options);
  await setPreviewOptions({ apiBaseUrl: link.url, device });

  const matchesApiPath = (path: string | RegExp) => (url: URL) =>
    url.origin === link.url && (typeof path === 'string' ? url.pathname === path : path.test(url.pathname));

  /** Changes what the operating system reports, without affecting requests. */
  async function setReportedOnline(isOnline: boolean) {
    await setPreviewOptions({ isOnline });
    await page.evaluate(value => window.fakes?.networkStatus.setOnline(value), isOnline);
  }

  return {
    page,
    setReportedOnline,
    /** Launches, or relaunches, the app with a deep link's path, such as `/matches/<id>`. */
    async open(path = '/') {
      await page.goto(path);
    },
    /** Cuts or restores the connection, and reports it to the app. The setting outlasts a relaunch. */
    async setOnline(isOnline: boolean) {
      link.setConnected(isOnline);
      await setReportedOnline(isOnline);
    },
    /** Leaves requests for an API path unanswered. */
    stallRequests: (path: string | RegExp) => page.route(matchesApiPath(path), () => undefined),
    /** Answers requests for an API path with `json`. */
    stubRequests: (path: string | RegExp, json: unknown, status = 200) =>
      page.route(matchesApiPath(path), route =>
        route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
      ),
    failRequests(path: string | RegExp) {
      return this.stubRequests(path, { code: 'INTERNAL_ERROR', message: 'Injected by the test' }, 500);
    },
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
    /** Returns uncaught errors, and those that reached the app's error boundary. */
    async listErrors() {
      const reportedErrors = await page.evaluate(() => window.fakes?.device.reportedErrors ?? []);
      return [...pageErrors, ...reportedErrors].map(error => (error instanceof Error ? error.stack : error));
    },
    async close() {
      await context.close();
      link.close();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

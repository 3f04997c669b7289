import type { FakeDeviceServices } from './fakes/createFakeDeviceServices';
import type { FakeDevice } from './fakes/fakeDevice';

export interface PreviewOptions {
  apiBaseUrl?: string;
  isOnline?: boolean;
  device?: Partial<FakeDevice>;
}

declare global {
  interface Window {
    /** Set by end-to-end tests before the page loads. */
    previewOptions?: PreviewOptions;
    /** The fake services, for end-to-end tests and the browser console. */
    fakes: FakeDeviceServices;
  }
}

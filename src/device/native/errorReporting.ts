import * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../errorReporting';
import { scrubBreadcrumb, scrubEvent } from './errorScrubbing';

/** Without a `dsn` the SDK is never initialised, and it discards captured errors. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
      // Native crash reports bypass both callbacks, and native network breadcrumbs hold whole URLs.
      enableNetworkBreadcrumbs: false,
    });
  }
  return { captureError: error => void Sentry.captureException(error) };
}

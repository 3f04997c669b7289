import type { Config } from '../../config';
import type { ApiApp } from '../../http/apiApp';
import { PAGE_ROUTE } from './routeOptions';

/** Serves the files with which Android and iOS verify that the app may open this host's /app/ links. */
export function registerAssociationRoutes(app: ApiApp, config: Config): void {
  const { ANDROID_APP_ID, ANDROID_CERTIFICATE_FINGERPRINTS, IOS_APP_ID } = config;
  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    app.get('/.well-known/assetlinks.json', PAGE_ROUTE, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_APP_ID,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  }
  if (IOS_APP_ID) {
    app.get('/.well-known/apple-app-site-association', PAGE_ROUTE, () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/app/*' }] }] },
    }));
  }
}

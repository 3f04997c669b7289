import { readFile } from 'node:fs/promises';
import type { ApiApp } from '../../http/apiApp';
import { renderPreviewImage } from './previewImage';
import { PAGE_ROUTE } from './routeOptions';

const ASSET_TYPES = {
  'page.css': 'text/css; charset=utf-8',
  'football.css': 'text/css; charset=utf-8',
  'tournament.css': 'text/css; charset=utf-8',
  'text.css': 'text/css; charset=utf-8',
  'live.js': 'text/javascript; charset=utf-8',
  'deleteAccount.js': 'text/javascript; charset=utf-8',
  'icons.svg': 'image/svg+xml',
  'icon.svg': 'image/svg+xml',
  'inter-regular.woff2': 'font/woff2',
  'inter-bold.woff2': 'font/woff2',
  'barlow-condensed-bold.woff2': 'font/woff2',
};

function registerAsset(app: ApiApp, name: string, type: string, getContent: () => Buffer | Promise<Buffer>): void {
  app.get(`/assets/${name}`, PAGE_ROUTE, async (_request, reply) =>
    reply
      .type(type)
      .header('cache-control', 'public, max-age=600')
      .send(await getContent()),
  );
}

export async function registerAssetRoutes(app: ApiApp): Promise<void> {
  for (const [name, type] of Object.entries(ASSET_TYPES)) {
    // The build copies assets/ next to the bundle.
    const content = await readFile(new URL(`assets/${name}`, import.meta.url));
    registerAsset(app, name, type, () => content);
  }
  let previewImage: Promise<Buffer> | undefined;
  registerAsset(app, 'preview.jpg', 'image/jpeg', () => (previewImage ??= renderPreviewImage([])));
}

import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { fileURLToPath } from 'node:url';
import type { Config } from '../../config';

export const HTML_TYPE = 'text/html; charset=utf-8';

// The build copies templates/ next to the bundle, so this path holds in production too. `<%= %>` escapes its value.
const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), cache: true, rmWhitespace: true });

export interface Page {
  template: string;
  title: string;
  description: string;
  data?: object;
  /** The deep link path that "Open in Rondo" opens. */
  appPath?: string;
  imagePath?: string;
  script?: string;
  isIndexed?: boolean;
}

export function renderTemplate(template: string, data: object): string {
  return eta.render(template, data);
}

export function sendPage(reply: FastifyReply, config: Config, page: Page): FastifyReply {
  if (!page.isIndexed) {
    void reply.header('x-robots-tag', 'noindex, nofollow');
  }
  const html = renderTemplate('layout', {
    ...page,
    imageUrl: new URL(page.imagePath ?? '/assets/preview.jpg', config.PUBLIC_URL).href,
    appStoreUrl: config.APP_STORE_URL,
    playStoreUrl: config.PLAY_STORE_URL,
  });
  return reply.type(HTML_TYPE).header('cache-control', 'no-store').send(html);
}

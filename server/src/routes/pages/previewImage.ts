import sharp from 'sharp';
import { renderTemplate } from './rendering';
import type { TeamView } from './teamView';

/** Draws the 1200 by 630 link-preview image. It has no text, so it needs no fonts and a cached copy never goes stale. */
export function renderPreviewImage(teams: TeamView[]): Promise<Buffer> {
  return sharp(Buffer.from(renderTemplate('previewImage', { teams })))
    .jpeg({ quality: 85 })
    .toBuffer();
}

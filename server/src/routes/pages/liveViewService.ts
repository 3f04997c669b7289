import { createHash } from 'node:crypto';
import type { AppContext } from '../../context';
import { NotFoundError } from '../../http/errors';
import { findLink, type LinkRow } from '../publicLinks/repository';
import type { LiveView } from './liveView';
import { loadMatchView } from './matchView';
import { loadTournamentView } from './tournamentView';

type TaggedView = LiveView & { etag: string };

const CACHE_TTL_MS = 1000;

export async function requireLink({ database }: AppContext, token: string): Promise<LinkRow> {
  const link = await findLink(database, token);
  if (!link) {
    throw new NotFoundError('NOT_FOUND', 'token is unknown or revoked');
  }
  return link;
}

async function loadView(context: AppContext, token: string): Promise<TaggedView> {
  const link = await requireLink(context, token);
  const view = await (link.kind === 'matches' ? loadMatchView(context, link) : loadTournamentView(context, link.id));
  return { ...view, etag: `W/"${createHash('sha256').update(view.html).digest('base64url')}"` };
}

/** Loads and renders each link at most once per `CACHE_TTL_MS`, so the database load is independent of the viewer count. */
export class LiveViewCache {
  private readonly viewsByToken = new Map<string, Promise<TaggedView>>();

  constructor(private readonly context: AppContext) {}

  getView(token: string): Promise<TaggedView> {
    let view = this.viewsByToken.get(token);
    if (!view) {
      view = loadView(this.context, token).finally(() => {
        setTimeout(() => this.viewsByToken.delete(token), CACHE_TTL_MS).unref();
      });
      this.viewsByToken.set(token, view);
    }
    return view;
  }
}

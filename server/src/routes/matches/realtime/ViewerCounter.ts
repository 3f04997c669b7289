import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../../context';
import type { SocketServer } from '../../../realtime/socketTypes';
import { publishMessage, type Topic } from '../../../realtime/topics';
import {
  deleteUnusedViewerSets,
  lockViewerSets,
  recountViewers,
  upsertViewerSets,
  type ViewerCount,
} from './repository';
import { getRoom, listMatchRooms } from './rooms';

export const VIEWER_COUNTS_TOPIC: Topic<ViewerCount[]> = { name: 'viewerCounts' };

const STORE_INTERVAL_MS = 250;
const EMIT_INTERVAL_MS = 1000;
const RENEWAL_INTERVAL_MS = 15_000;
const VIEWER_SET_LIFETIME_MS = 3 * RENEWAL_INTERVAL_MS;
// 100 counts of about 70 bytes stay within NOTIFY's limit.
const MAX_COUNTS_PER_MESSAGE = 100;

/**
 * Counts each match's distinct viewers over all processes. Each process stores the users in its own rooms, and
 * publishes the resulting counts. Joins are coalesced, and a room gets at most one count a second.
 */
export class ViewerCounter {
  private readonly processId = randomUUID();
  private readonly timers: NodeJS.Timeout[];
  private readonly storedMatchIds = new Set<string>();
  private readonly changedMatchIds = new Set<string>();
  private readonly pendingCounts = new Map<string, number>();
  private isRenewalDue = false;
  private storing: Promise<void> | undefined;

  constructor(
    private readonly io: SocketServer,
    private readonly context: AppContext,
  ) {
    this.timers = [
      setInterval(() => void this.storeIfIdle(), STORE_INTERVAL_MS).unref(),
      setInterval(() => this.emitPendingCounts(), EMIT_INTERVAL_MS).unref(),
      setInterval(() => this.requestRenewal(), RENEWAL_INTERVAL_MS).unref(),
    ];
  }

  markChanged(matchId: string): void {
    this.changedMatchIds.add(matchId);
  }

  receiveCounts(counts: ViewerCount[]): void {
    counts.forEach(({ id, viewerCount }) => this.pendingCounts.set(id, viewerCount));
  }

  /** Stores every room again, which extends its lifetime, and removes the viewers of processes that have died. */
  requestRenewal(): void {
    this.isRenewalDue = true;
    this.storedMatchIds.forEach(matchId => this.markChanged(matchId));
  }

  /** Call after the sockets have closed, to remove this process's viewers from the counts. */
  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await this.storing;
    await this.storeIfIdle();
  }

  private emitPendingCounts(): void {
    for (const [id, viewerCount] of this.pendingCounts) {
      this.io.to(listMatchRooms(id)).emit('match:viewerCount', { id, viewerCount });
    }
    this.pendingCounts.clear();
  }

  private listViewerIds(matchId: string): string[] {
    const socketIds = this.io.sockets.adapter.rooms.get(getRoom('match', matchId)) ?? [];
    return [...socketIds].flatMap(socketId => this.io.sockets.sockets.get(socketId)?.data.userId ?? []);
  }

  private async storeIfIdle(): Promise<void> {
    if (this.storing || (this.changedMatchIds.size === 0 && !this.isRenewalDue)) {
      return;
    }
    const matchIds = [...this.changedMatchIds];
    this.changedMatchIds.clear();
    this.isRenewalDue = false;
    this.storing = this.storeViewerSets(matchIds).catch((err: unknown) => {
      this.context.logger.warn({ err }, 'Storing viewer sets failed and will be retried');
      matchIds.forEach(matchId => this.markChanged(matchId));
    });
    await this.storing;
    this.storing = undefined;
  }

  private async storeViewerSets(matchIds: string[]): Promise<void> {
    const viewerSets = matchIds.map(matchId => ({ matchId, userIds: this.listViewerIds(matchId) }));
    for (const { matchId, userIds } of viewerSets) {
      if (userIds.length > 0) {
        this.storedMatchIds.add(matchId);
      } else {
        this.storedMatchIds.delete(matchId);
      }
    }

    await this.context.database.transaction().execute(async transaction => {
      await lockViewerSets(transaction);
      await upsertViewerSets(transaction, this.processId, viewerSets, VIEWER_SET_LIFETIME_MS);
      const counts = await recountViewers(transaction, [...matchIds, ...(await deleteUnusedViewerSets(transaction))]);
      for (let index = 0; index < counts.length; index += MAX_COUNTS_PER_MESSAGE) {
        await publishMessage(transaction, VIEWER_COUNTS_TOPIC, counts.slice(index, index + MAX_COUNTS_PER_MESSAGE));
      }
    });
  }
}

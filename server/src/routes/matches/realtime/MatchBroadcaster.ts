import { createPlayStateUpdate } from '@rondo/football-rules/match';
import type { AppContext } from '../../../context';
import type { SocketServer } from '../../../realtime/socketTypes';
import { findSnapshot } from './repository';
import { listMatchRooms } from './rooms';
import type { MatchSnapshot } from './snapshot';

interface WatchedMatch {
  /** What this process's sockets were last sent. */
  snapshot: MatchSnapshot | undefined;
  isStale: boolean;
  /** Set while a snapshot is being read. */
  reading: Promise<void> | undefined;
}

const RETRY_DELAY_MS = 1000;

/** Sends each change of a match to this process's sockets: one read and one small payload, however many they are. */
export class MatchBroadcaster {
  private readonly watchedMatches = new Map<string, WatchedMatch>();

  constructor(
    private readonly io: SocketServer,
    private readonly context: AppContext,
  ) {}

  /** Call after a socket has joined. Returns the version that the next update follows, or undefined without a match. */
  async watch(matchId: string): Promise<number | undefined> {
    const watchedMatch = this.watchedMatches.get(matchId) ?? { snapshot: undefined, isStale: true, reading: undefined };
    this.watchedMatches.set(matchId, watchedMatch);
    if (!watchedMatch.snapshot) {
      await this.readUntilCurrent(matchId, watchedMatch);
    }
    return watchedMatch.snapshot?.matchVersion;
  }

  unwatchIfUnused(matchId: string): void {
    if (this.listOccupiedRooms(matchId).length === 0) {
      this.watchedMatches.delete(matchId);
    }
  }

  broadcastChange(matchId: string): void {
    const watchedMatch = this.watchedMatches.get(matchId);
    if (!watchedMatch) {
      return;
    }
    watchedMatch.isStale = true;
    this.readUntilCurrent(matchId, watchedMatch).catch((err: unknown) => {
      this.context.logger.warn({ err, matchId }, 'Reading a changed match failed and will be retried');
      setTimeout(() => this.broadcastChange(matchId), RETRY_DELAY_MS).unref();
    });
  }

  broadcastAllChanges(): void {
    [...this.watchedMatches.keys()].forEach(matchId => this.broadcastChange(matchId));
  }

  stop(): void {
    this.watchedMatches.clear();
  }

  private listOccupiedRooms(matchId: string): string[] {
    return listMatchRooms(matchId).filter(room => this.io.sockets.adapter.rooms.has(room));
  }

  /** Reads of one match never overlap, which keeps its updates in order. Changes during a read share the next one. */
  private readUntilCurrent(matchId: string, watchedMatch: WatchedMatch): Promise<void> {
    watchedMatch.reading ??= (async () => {
      try {
        do {
          watchedMatch.isStale = false;
          this.emitSnapshot(matchId, watchedMatch, await findSnapshot(this.context.database, matchId));
        } while (watchedMatch.isStale);
      } finally {
        watchedMatch.reading = undefined;
      }
    })();
    return watchedMatch.reading;
  }

  private emitSnapshot(matchId: string, watchedMatch: WatchedMatch, snapshot: MatchSnapshot | undefined): void {
    const previousSnapshot = watchedMatch.snapshot;
    watchedMatch.snapshot = snapshot;
    if (!previousSnapshot || previousSnapshot.matchVersion === snapshot?.matchVersion) {
      return;
    }
    const sockets = this.io.to(listMatchRooms(matchId));
    if (snapshot) {
      sockets.emit('match:updated', createPlayStateUpdate(previousSnapshot, snapshot));
    } else {
      sockets.emit('match:cancelled', { id: matchId });
    }
  }
}

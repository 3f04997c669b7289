import { sql } from 'kysely';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { publishMessage, type Topic } from '../realtime/topics';
import { hashToken } from '../tokens';

/** An app installation's own random token, with the session that presented it. */
export interface PushToken {
  value: string;
  userId: string;
  sessionId: string;
}

/** Ids only. The text is resolved at delivery, so nothing that is stored outlives an account. */
export type PushPayload = { type: 'notification'; notificationId: string } | { type: 'score'; matchId: string };

export interface PushGateway {
  /** Ties the installation to `token.userId`, in place of any earlier user. */
  register(token: PushToken): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

export const PUSH_STORED_TOPIC: Topic<{ userId: string }> = { name: 'pushStored' };

/** Stores each push for the user's installations. The process that holds an installation's socket delivers it. */
export function createSocketPushGateway(database: Database, clock: Clock): PushGateway {
  return {
    async register({ value, userId, sessionId }) {
      const tokenHash = hashToken(value);
      await database
        .deleteFrom('pushInstallations')
        .where('tokenHash', '=', tokenHash)
        .where('sessionId', '<>', sessionId)
        .execute();
      await database
        .insertInto('pushInstallations')
        .values({ sessionId, tokenHash, userId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },

    async send(userId, payload) {
      const collapseKey = payload.type === 'score' ? `score:${payload.matchId}` : payload.notificationId;
      // A replaced delivery gets a new id, so that a late acknowledgement of the old one cannot remove it.
      const { numAffectedRows } = await sql`
        INSERT INTO push_deliveries (session_id, collapse_key, payload, created_at)
        SELECT session_id, ${collapseKey}, ${JSON.stringify(payload)}::jsonb, ${clock.now()}
        FROM push_installations WHERE user_id = ${userId}
        ON CONFLICT (session_id, collapse_key) DO UPDATE SET id = excluded.id, created_at = excluded.created_at
      `.execute(database);
      if (numAffectedRows) {
        await publishMessage(database, PUSH_STORED_TOPIC, { userId });
      }
    },
  };
}

import type { PlayerPosition } from '@rondo/football-rules/input';
import { INITIAL_RATING } from '@rondo/football-rules/rating';
import type { InvitationStatus } from '@rondo/football-rules/weeklyGame';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchAvailability, MatchInvitations } from '../../database/tables.generated';

export type AvailabilityRow = Selectable<MatchAvailability>;
export type NewInvitation = Omit<Insertable<MatchInvitations>, 'matchId'>;

export interface InvitationRow {
  id: string;
  userId: string | null;
  guestName: string | null;
  name: string;
  photoUrl: string | null;
  position: PlayerPosition;
  rating: number;
  status: InvitationStatus;
}

export function findAvailability(database: Database, matchId: string): Promise<AvailabilityRow | undefined> {
  return database.selectFrom('matchAvailability').selectAll().where('matchId', '=', matchId).executeTakeFirst();
}

export function lockAvailability(transaction: Database, matchId: string): Promise<AvailabilityRow | undefined> {
  return transaction
    .selectFrom('matchAvailability')
    .selectAll()
    .where('matchId', '=', matchId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function insertMissingAvailability(
  transaction: Database,
  values: Insertable<MatchAvailability>,
): Promise<void> {
  await transaction
    .insertInto('matchAvailability')
    .values(values)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function updateAvailability(
  transaction: Database,
  matchId: string,
  changes: Updateable<MatchAvailability>,
): Promise<void> {
  await transaction.updateTable('matchAvailability').set(changes).where('matchId', '=', matchId).execute();
}

/** In the order of their replies. A guest has the initial rating. */
export async function listInvitations(database: Database, matchId: string): Promise<InvitationRow[]> {
  const { rows } = await sql<InvitationRow>`
    SELECT invitations.id, user_id, guest_name, status, photo_url,
      coalesce(display_name, guest_name) AS name,
      coalesce(users.position, guest_position, 'MID') AS position,
      coalesce(rating, ${INITIAL_RATING}) AS rating
    FROM match_invitations AS invitations LEFT JOIN users ON users.id = user_id
    WHERE match_id = ${matchId}
    ORDER BY reply_sequence`.execute(database);
  return rows;
}

export async function insertInvitations(
  transaction: Database,
  matchId: string,
  invitations: NewInvitation[],
): Promise<void> {
  if (invitations.length > 0) {
    const rows = invitations.map(invitation => ({ ...invitation, matchId }));
    await transaction.insertInto('matchInvitations').values(rows).execute();
  }
}

/** A changed status moves the invitation to the end of the reply order. */
export async function storeReply(
  transaction: Database,
  id: string,
  { status, isOwnReply }: { status: InvitationStatus; isOwnReply: boolean },
): Promise<void> {
  await sql`
    UPDATE match_invitations SET
      status = ${status},
      is_own_reply = ${isOwnReply} OR (is_own_reply AND status = ${status}),
      reply_sequence = CASE
        WHEN status = ${status} THEN reply_sequence ELSE nextval('match_invitations_reply_sequence_seq')
      END
    WHERE id = ${id}`.execute(transaction);
}

export async function admitInvitations(transaction: Database, ids: string[]): Promise<void> {
  await transaction
    .updateTable('matchInvitations')
    .set({ status: 'in' })
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
}

export async function deleteInvitation(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('matchInvitations').where('id', '=', id).execute();
}

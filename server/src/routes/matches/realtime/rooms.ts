/** Both kinds receive the same events. Only `match` counts towards `viewerCount`; `score` is for lists. */
export const ROOM_KINDS = ['match', 'score'] as const;
export type RoomKind = (typeof ROOM_KINDS)[number];

export function getRoom(kind: RoomKind, matchId: string): string {
  return `${kind}:${matchId}`;
}

export function listMatchRooms(matchId: string): string[] {
  return ROOM_KINDS.map(kind => getRoom(kind, matchId));
}

/** Returns the match id of a room of one of `kinds`, and undefined for any other room. */
export function parseMatchId(room: string, kinds: readonly RoomKind[] = ROOM_KINDS): string | undefined {
  const kind = kinds.find(candidate => room.startsWith(`${candidate}:`));
  return kind && room.slice(kind.length + 1);
}

import { useState } from 'react';
import { api, type CirclePlayer, type Relationship } from '../api/endpoints.generated';
import { useAppDispatch } from '../store/hooks';

const EXPECTED_RELATIONSHIPS = {
  requestConnection: 'request_sent',
  acceptConnection: 'connected',
  declineConnection: 'none',
  removeConnection: 'none',
  blockPlayer: 'blocked',
  unblockPlayer: 'none',
} as const satisfies Record<string, Relationship>;

export type RelationshipChange = keyof typeof EXPECTED_RELATIONSHIPS;

export interface RelationshipControl {
  relationship: Relationship;
  /** Rejects with the request's error, after restoring the previous relationship. */
  changeRelationship: (change: RelationshipChange) => Promise<void>;
}

/** Shows the result of a change at once, until `player` is refetched. */
export function useRelationship(player: CirclePlayer): RelationshipControl {
  const dispatch = useAppDispatch();
  const [override, setOverride] = useState<{ player: CirclePlayer; relationship: Relationship } | null>(null);
  // A recycled list row receives another player, and a refetch another relationship.
  if (override && (override.player.id !== player.id || override.player.relationship !== player.relationship)) {
    setOverride(null);
  }

  async function changeRelationship(change: RelationshipChange): Promise<void> {
    setOverride({ player, relationship: EXPECTED_RELATIONSHIPS[change] });
    try {
      await dispatch(api.endpoints[change].initiate({ id: player.id }, { track: false })).unwrap();
    } catch (error) {
      setOverride(null);
      throw error;
    }
  }

  return { relationship: override?.relationship ?? player.relationship, changeRelationship };
}

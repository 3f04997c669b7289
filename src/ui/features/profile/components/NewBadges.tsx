import type { ReactElement } from 'react';
import type { PlayerProfile } from '../../../../data/api/endpoints.generated';
import { dismissNewBadge } from '../../../../data/players/playerQueries';
import { useAppDispatch } from '../../../../data/store/hooks';
import { BadgeCelebration } from '../../../shared/badges';

/** Celebrates the user's unseen badges, one at a time. */
export function NewBadges({ player }: { player: PlayerProfile }): ReactElement | null {
  const dispatch = useAppDispatch();
  const kind = player.badges.find(badge => badge.isNew)?.kind;
  return kind ? (
    <BadgeCelebration key={kind} kind={kind} onDismiss={() => dispatch(dismissNewBadge(player.id, kind))} />
  ) : null;
}

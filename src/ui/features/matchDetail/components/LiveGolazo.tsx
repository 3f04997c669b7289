import type { MatchEvent } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useServerClock } from '../../../../data/store/hooks';
import { GolazoCelebration } from '../../../shared/recording/GolazoCelebration';

/** Celebrates each golazo that is scored while it is mounted. */
export function LiveGolazo({ events }: { events: readonly MatchEvent[] }): ReactElement | null {
  const clock = useServerClock();
  const [mountedAt] = useState(() => clock.now());
  const golazo = events.filter(event => event.type === 'goal' && event.golazo && event.createdAt > mountedAt).at(-1);
  return golazo && !golazo.undone ? <GolazoCelebration key={golazo.id} /> : null;
}

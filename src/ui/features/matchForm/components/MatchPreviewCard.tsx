import { createMatchState } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card } from '../../../shared/components';
import { MatchBackdrop, Scoreboard, type MatchOverview } from '../../../shared/match';
import { toDisplayedSide, type MatchFormValues } from '../model/matchFormValues';

/** Shows the match as it will appear, while the form is filled in. */
export function MatchPreviewCard({ control }: { control: Control<MatchFormValues> }): ReactElement {
  const [format, halfMinutes, home, away, scheduledAt] = useWatch({
    control,
    name: ['format', 'halfMinutes', 'home', 'away', 'scheduledAt'],
  });
  const match: MatchOverview = {
    ...createMatchState({ format, halfMinutes, requiresWinner: false }),
    id: 'preview',
    score: { home: 0, away: 0 },
    startsAt: scheduledAt.toISOString(),
    home: toDisplayedSide(home, 'home'),
    away: toDisplayedSide(away, 'away'),
  };
  return (
    <Card aria-hidden padding="md">
      <MatchBackdrop match={match} />
      <Scoreboard match={match} badgeSize={52} />
    </Card>
  );
}

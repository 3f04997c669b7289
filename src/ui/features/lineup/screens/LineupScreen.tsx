import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedMatchScreen, MatchLoader } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { LineupEditor } from '../components/LineupEditor';
import { LineupSkeleton } from '../components/LineupSkeleton';

export function LineupScreen(): ReactElement {
  const { t } = useTranslation('lineup');
  const { matchId, side } = useRouteParams<'Lineup'>();
  return (
    <MatchLoader matchId={matchId} title={t('title')} skeleton={<LineupSkeleton />}>
      {match => {
        const sides = match.permissions.editableLineupSides;
        const initialSide = sides.find(editableSide => editableSide === side) ?? sides[0];
        return initialSide ? (
          <LineupEditor match={match} initialSide={initialSide} />
        ) : (
          <LockedMatchScreen
            screenTitle={t('title')}
            title={t('notEditable.title')}
            message={t('notEditable.message')}
          />
        );
      }}
    </MatchLoader>
  );
}

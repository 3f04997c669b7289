import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton, StackHeader } from '../../../shared/components';
import { MatchLoader } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { RADIUS } from '../../../shared/theme';
import { LineupEditor } from '../components/LineupEditor';

export function LineupScreen(): ReactElement {
  const { t } = useTranslation('lineup');
  const { matchId, side } = useRouteParams<'Lineup'>();
  const skeleton = (
    <>
      <Skeleton height={44} radius={RADIUS.control} />
      <Skeleton height={410} radius={RADIUS.card} />
    </>
  );
  return (
    <MatchLoader matchId={matchId} title={t('title')} skeleton={skeleton}>
      {match => {
        const sides = match.permissions.editableLineupSides;
        const initialSide = sides.find(editableSide => editableSide === side) ?? sides[0];
        return initialSide ? (
          <LineupEditor match={match} initialSide={initialSide} />
        ) : (
          <Screen scroll header={<StackHeader title={t('title')} />}>
            <EmptyState illustration="lock-outline" title={t('notEditable.title')} message={t('notEditable.message')} />
          </Screen>
        );
      }}
    </MatchLoader>
  );
}

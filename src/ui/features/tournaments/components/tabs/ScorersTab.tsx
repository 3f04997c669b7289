import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTournamentScorersQuery } from '../../../../../data/api/endpoints.generated';
import { CardList, EmptyState, ListSkeleton } from '../../../../shared/components';
import type { TournamentViewProps } from '../../model/overlays';
import { ScorerRow } from '../ScorerRow';
import { QueryScrollView } from './QueryScrollView';

export function ScorersTab({ tournament }: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const query = useListTournamentScorersQuery({ id: tournament.id });
  return (
    <QueryScrollView query={query} skeleton={<ListSkeleton />}>
      {({ scorers }) =>
        scorers.length === 0 ? (
          <EmptyState illustration="soccer" title={t('scorers.emptyTitle')} message={t('scorers.emptyMessage')} />
        ) : (
          <CardList>
            {scorers.map((scorer, index) => (
              <ScorerRow
                key={index}
                tournament={tournament}
                scorer={scorer}
                rank={scorers.findIndex(other => other.goals === scorer.goals) + 1}
              />
            ))}
          </CardList>
        )
      }
    </QueryScrollView>
  );
}

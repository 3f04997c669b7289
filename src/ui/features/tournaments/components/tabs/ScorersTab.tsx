import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTournamentScorersQuery } from '../../../../../data/api/endpoints.generated';
import { Column, EmptyState, PagedList } from '../../../../shared/components';
import { SPACING } from '../../../../shared/theme';
import type { TournamentViewProps } from '../../model/overlays';
import { ScorerRow } from '../ScorerRow';

export function ScorersTab({ tournament }: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const query = useListTournamentScorersQuery({ id: tournament.id });
  const scorers = query.currentData?.scorers ?? [];
  return (
    <Column flex style={{ paddingTop: SPACING.xs }}>
      <PagedList
        grouped
        query={query}
        items={scorers}
        getKey={scorer => String(scorers.indexOf(scorer))}
        renderItem={scorer => (
          <ScorerRow
            tournament={tournament}
            scorer={scorer}
            rank={scorers.findIndex(other => other.goals === scorer.goals) + 1}
          />
        )}
        empty={<EmptyState illustration="soccer" title={t('scorers.emptyTitle')} message={t('scorers.emptyMessage')} />}
      />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../data/api/endpoints.generated';
import { useMatch, type MatchResult } from '../../../data/matches';
import { EmptyState, QueryFallback, Screen, StackHeader } from '../components';
import { useGoBack } from '../navigation';
import { useTakeOverRefetch } from './useTakeOverRefetch';

interface MatchLoaderProps {
  matchId: string;
  /** The header's title until the match has loaded. */
  title: string;
  skeleton: ReactElement;
  /** Renders the whole screen. */
  children: (match: Match, query: MatchResult) => ReactElement;
}

/** Shows the loading, error, offline or cancelled screen of a match, or else its children. */
export function MatchLoader({ matchId, title, skeleton, children }: MatchLoaderProps): ReactElement {
  const { t } = useTranslation('match');
  const goBack = useGoBack();
  const query = useMatch(matchId);
  useTakeOverRefetch(query.currentData, query.refetch);
  if (query.currentData) {
    return children(query.currentData, query);
  }
  return (
    <Screen scroll header={<StackHeader title={title} />}>
      {query.isMissing ? (
        <EmptyState
          illustration="calendar-remove-outline"
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.goBack'), onPress: goBack }}
        />
      ) : (
        <QueryFallback grow query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchQueues } from '../../../../data/outbox/hooks';
import { Banner } from '../../../shared/components';
import { formatMatchTitle } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';

/** Leads to each match with a rejected change. A queue syncs in the background, often long after its screen closed. */
export function PausedSyncBanners(): ReactElement[] {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return Object.values(useMatchQueues())
    .filter(queue => queue.rejection !== null)
    .map(({ match }) => (
      <Banner
        key={match.id}
        tone="error"
        title={formatMatchTitle(match)}
        message={t('pausedSync.message')}
        actions={[
          { label: t('pausedSync.review'), onPress: () => navigation.navigate('MatchDetail', { matchId: match.id }) },
        ]}
      />
    ));
}

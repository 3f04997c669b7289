import type { ReactElement } from 'react';
import { useGetHomeFeedQuery } from '../../../../data/api/endpoints.generated';
import { useHomeFeedWithLocalChanges } from '../../../../data/matches';
import { QueryView, Screen } from '../../../shared/components';
import { useFocusedPolling } from '../../../shared/match';
import { HomeFeedSections } from '../components/HomeFeedSections';
import { HomeHeader } from '../components/HomeHeader';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { PausedSyncBanners } from '../components/PausedSyncBanners';
import { useHomeGames } from '../hooks/useHomeGames';

export function HomeScreen(): ReactElement {
  const query = useGetHomeFeedQuery();
  const feed = useHomeFeedWithLocalChanges(query.data, query.fulfilledTimeStamp);
  const games = useHomeGames();
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), games.refetch()]);
  useFocusedPolling(query.refetch);
  return (
    <Screen scroll header={<HomeHeader />} onRefresh={refetch}>
      <PausedSyncBanners />
      <QueryView query={{ ...query, currentData: feed }} skeleton={<HomeSkeleton />}>
        {loadedFeed => <HomeFeedSections feed={loadedFeed} games={games} onOutdated={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

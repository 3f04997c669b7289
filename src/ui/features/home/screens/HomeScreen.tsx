import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useGetHomeFeedQuery, useListOwnFixturesQuery } from '../../../../data/api/endpoints.generated';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { useHomeFeedWithLocalChanges } from '../../../../data/matches';
import { QueryView, Screen } from '../../../shared/components';
import { useFocusedPolling } from '../../../shared/match';
import { HomeFeedSections } from '../components/HomeFeedSections';
import { HomeHeader } from '../components/HomeHeader';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { PausedSyncBanners } from '../components/PausedSyncBanners';
import { useHomeGames } from '../hooks/useHomeGames';

const SHOWN_FIXTURE_COUNT = 3;

export function HomeScreen(): ReactElement {
  const query = useGetHomeFeedQuery();
  const feed = useHomeFeedWithLocalChanges(query.data, query.fulfilledTimeStamp);
  const games = useHomeGames();
  const fixturesQuery = useListOwnFixturesQuery();
  const fixtures = fixturesQuery.data?.fixtures.slice(0, SHOWN_FIXTURE_COUNT) ?? [];
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), games.refetch(), fixturesQuery.refetch()]);
  const refetchFeed = useQueuedRefetch(query);
  useFocusedPolling(refetch);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  return (
    <Screen scroll scrollRef={scrollView} header={<HomeHeader />} onRefresh={refetch}>
      <PausedSyncBanners />
      <QueryView query={{ ...query, currentData: feed }} skeleton={<HomeSkeleton />}>
        {loadedFeed => (
          <HomeFeedSections feed={loadedFeed} games={games} fixtures={fixtures} onOutdated={refetchFeed} />
        )}
      </QueryView>
    </Screen>
  );
}

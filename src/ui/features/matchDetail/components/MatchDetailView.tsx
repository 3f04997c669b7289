import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Match } from '../../../../data/api/endpoints.generated';
import type { MatchResult } from '../../../../data/matches';
import { Column, Screen, TabBar, useRefreshControl } from '../../../shared/components';
import { MatchBackdrop, useScoreAnnouncement } from '../../../shared/match';
import { PinScoreNotice } from '../../../shared/notifications/PinScore';
import { useMatchTabs } from '../hooks/useMatchTabs';
import { ConnectionNotice } from './ConnectionNotice';
import { LiveGolazo } from './LiveGolazo';
import { MatchDetailHeader } from './MatchDetailHeader';
import { MatchHero } from './MatchHero';
import { RulingNotice } from './RulingNotice';

const TAB_BAR_INDICES = [1];
/** The scroll offset at which the header covers the scoreboard's score. */
const SCORE_HIDDEN_OFFSET = 60;
const SCROLL_EVENT_INTERVAL_MS = 50;

export function MatchDetailView({ match, query }: { match: Match; query: MatchResult }): ReactElement {
  const { t } = useTranslation('matchDetail');
  const refreshControl = useRefreshControl(query.refetch);
  const tabs = useMatchTabs(match);
  const [selectedValue, setSelectedValue] = useState<string | null>(null);
  const selectedTab = tabs.find(tab => tab.value === selectedValue) ?? tabs[0];
  const [isScoreHidden, setIsScoreHidden] = useState(false);
  const isFocused = useIsFocused();
  useScoreAnnouncement(match, isFocused);

  return (
    <Screen header={<MatchDetailHeader match={match} showsScore={isScoreHidden} />}>
      <ScrollView
        stickyHeaderIndices={TAB_BAR_INDICES}
        onScroll={event => setIsScoreHidden(event.nativeEvent.contentOffset.y > SCORE_HIDDEN_OFFSET)}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        <MatchHero match={match} />
        <View>
          <MatchBackdrop match={match} />
          <TabBar label={t('tabsLabel')} options={tabs} value={selectedTab?.value} onChange={setSelectedValue} />
        </View>
        <Column gap="lg" padding="lg">
          <ConnectionNotice match={match} query={query} />
          <RulingNotice match={match} />
          <PinScoreNotice match={match} />
          {selectedTab?.content}
        </Column>
      </ScrollView>
      {isFocused && <LiveGolazo events={match.events} />}
    </Screen>
  );
}

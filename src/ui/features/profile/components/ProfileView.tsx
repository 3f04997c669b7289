import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { PlayerMatch, PlayerProfile } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Column, EmptyState, PagedList, Screen, TabBar } from '../../../shared/components';
import { MatchListSkeleton } from '../../../shared/match';
import { useGoBack } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';
import { PROFILE_TABS, useProfile } from '../hooks/useProfile';
import { BadgeList } from './BadgeList';
import { Insights } from './Insights';
import { NewBadges } from './NewBadges';
import { NoMatchesState } from './NoMatchesState';
import { PlayerMatchRow } from './PlayerMatchRow';
import { ProfileHero } from './ProfileHero';
import { InsightsSkeleton, ProfileSkeleton } from './ProfileSkeletons';

const BACKDROP_STYLE: ViewStyle = { position: 'absolute', top: 0, right: 0, left: 0, height: 340 };
const NAME_SCROLL_OFFSET = 56;

interface ProfileViewProps {
  userId: string;
  header: ReactNode;
  /** Buttons between the ranks and the tabs. */
  actions?: ReactNode;
  /** Called on scroll, with whether the hero's name has left the screen. */
  onNameHiddenChange?: (isHidden: boolean) => void;
}

export function ProfileView({ userId, header, actions, onNameHiddenChange }: ProfileViewProps): ReactElement {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const { GradientView } = useDeviceServices();
  const goBack = useGoBack();
  const isOwn = useCurrentUser().id === userId;
  const { player, isUnavailable, tab, setTab, query, matches, insights } = useProfile(userId, isOwn);
  const list = useRef<FlashListRef<PlayerMatch>>(null);
  useScrollToTop(list);
  const tabOptions = PROFILE_TABS.map(value => ({ value, label: t(`tabs.${value}`) }));
  const tabSkeleton = tab === 'insights' ? <InsightsSkeleton /> : <MatchListSkeleton />;

  // Only Matches has rows. The other tabs render in the list's empty slot, so that the hero keeps its scroll position.
  function renderTabContent({ badges, displayName }: PlayerProfile): ReactElement {
    if (tab === 'badges') {
      return <BadgeList badges={badges} />;
    }
    return insights && insights.matchCount > 0 ? (
      <Insights insights={insights} />
    ) : (
      <NoMatchesState displayName={displayName} isOwn={isOwn} />
    );
  }

  if (isUnavailable) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="account-off-outline"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <>
          <GradientView colors={[colors.hero, colors.background]} style={BACKDROP_STYLE} />
          {header}
        </>
      }
    >
      <PagedList
        ref={list}
        grouped
        query={query}
        items={matches}
        onScroll={event => onNameHiddenChange?.(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
        getKey={playerMatch => playerMatch.match.id}
        renderItem={playerMatch => <PlayerMatchRow playerMatch={playerMatch} />}
        header={
          player && (
            <>
              <ProfileHero player={player} isOwn={isOwn} onBadgesPress={() => setTab('badges')} />
              {actions}
              <NewBadges player={player} />
              <Column style={{ marginHorizontal: -SPACING.lg }}>
                <TabBar label={t('title')} options={tabOptions} value={tab} onChange={setTab} />
              </Column>
            </>
          )
        }
        empty={player && renderTabContent(player)}
        skeleton={player ? tabSkeleton : <ProfileSkeleton />}
      />
    </Screen>
  );
}

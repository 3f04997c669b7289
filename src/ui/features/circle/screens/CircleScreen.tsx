import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CirclePlayerRow } from '../../../shared/circle/CirclePlayerRow';
import { ChipGroup, IconButton, PagedList, Screen, TabHeader } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { AvailabilityCard } from '../components/AvailabilityCard';
import { CircleShortcuts } from '../components/CircleShortcuts';
import { EmptyGroup } from '../components/EmptyGroup';
import { CIRCLE_GROUPS, useCircleGroup, type CircleEntry, type CircleGroup } from '../hooks/useCircleGroup';

export function CircleScreen(): ReactElement {
  const { t } = useTranslation('circle');
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<CircleGroup>('connections');
  const { query, entries } = useCircleGroup(group);
  const list = useRef<FlashListRef<CircleEntry>>(null);
  useScrollToTop(list);
  const groupOptions = CIRCLE_GROUPS.map(value => ({ value, label: t(`groups.${value}`) }));
  const searchButton = (
    <IconButton
      variant="outlined"
      icon="magnify"
      label={t('findPlayers')}
      onPress={() => navigation.navigate('PlayerSearch')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={searchButton} />}>
      <PagedList
        ref={list}
        grouped
        query={query}
        items={entries}
        getKey={entry => entry.player.id}
        renderItem={({ player, ...record }) => (
          <CirclePlayerRow
            player={player}
            details={'winCount' in record ? t('record', record) : undefined}
            showStatus={group !== 'nearby'}
          />
        )}
        empty={<EmptyGroup group={group} />}
        header={
          <>
            <CircleShortcuts />
            <ChipGroup scroll label={t('groupsLabel')} options={groupOptions} value={group} onChange={setGroup} />
            {group === 'nearby' && <AvailabilityCard />}
          </>
        }
      />
    </Screen>
  );
}

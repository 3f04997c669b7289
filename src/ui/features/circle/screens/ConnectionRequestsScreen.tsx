import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { circleList } from '../../../../data/circle/circleLists';
import { CirclePlayerList } from '../../../shared/circle/CirclePlayerList';
import { EmptyState, Screen, SegmentedControl, StackHeader } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

const GROUPS = ['requests_received', 'requests_sent'] as const;

export function ConnectionRequestsScreen(): ReactElement {
  const { t } = useTranslation('circle');
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('requests_received');
  const query = circleList.useList({ group });
  const options = GROUPS.map(value => ({ value, label: t(`requests.${value}.tab`) }));
  return (
    <Screen header={<StackHeader title={t('requests.title')} />}>
      <CirclePlayerList
        query={query}
        header={<SegmentedControl label={t('requests.title')} options={options} value={group} onChange={setGroup} />}
        empty={
          <EmptyState
            illustration="account-plus-outline"
            title={t(`requests.${group}.emptyTitle`)}
            message={t(`requests.${group}.emptyMessage`)}
            action={{ label: t('findPlayers'), onPress: () => navigation.navigate('PlayerSearch') }}
          />
        }
      />
    </Screen>
  );
}

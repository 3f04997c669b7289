import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { circleList } from '../../../../data/circle/circleLists';
import { CirclePlayerList } from '../../../shared/circle/CirclePlayerList';
import { EmptyState, Screen, StackHeader } from '../../../shared/components';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const query = circleList.useList({ group: 'blocked' });
  return (
    <Screen header={<StackHeader title={t('blocked.title')} />}>
      <CirclePlayerList
        query={query}
        empty={
          <EmptyState
            illustration="shield-check-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function NoMatchesState({ displayName, isOwn }: { displayName: string; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const createAction = { label: t('matches.create'), onPress: () => navigation.navigate('MatchForm') };
  return (
    <EmptyState
      illustration="chart-timeline-variant"
      title={t('matches.emptyTitle')}
      message={isOwn ? t('matches.emptyOwn') : t('matches.emptyOther', { name: displayName })}
      action={isOwn ? createAction : undefined}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { EmptyState, type ButtonProps, type IconName } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { CircleGroup } from '../hooks/useCircleGroup';

export function EmptyGroup({ group }: { group: CircleGroup }): ReactElement {
  const { t } = useTranslation('circle');
  const { city } = useCurrentUser();
  const navigation = useAppNavigation();
  const findPlayers = { label: t('findPlayers'), onPress: () => navigation.navigate('PlayerSearch') };
  const content: Record<CircleGroup, { illustration: IconName; action: ButtonProps }> = {
    connections: { illustration: 'account-group-outline', action: findPlayers },
    teammates: {
      illustration: 'shield-half-full',
      action: { label: t('empty.teammates.action'), onPress: () => navigation.navigate('Teams') },
    },
    rivals: {
      illustration: 'sword-cross',
      action: { label: t('empty.rivals.action'), onPress: () => navigation.navigate('MatchForm') },
    },
    nearby: { illustration: 'map-marker-radius-outline', action: findPlayers },
  };
  return (
    <EmptyState {...content[group]} title={t(`empty.${group}.title`)} message={t(`empty.${group}.message`, { city })} />
  );
}

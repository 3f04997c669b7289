import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TabHeader } from '../../../shared/components';
import { NewMatchButton } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { NotificationBell } from '../../../shared/notifications/NotificationBell';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  return (
    <TabHeader
      title={t('title')}
      actions={
        <>
          <IconButton
            variant="outlined"
            icon="magnify"
            label={t('common:search')}
            onPress={() => navigation.navigate('PlayerSearch')}
          />
          <NotificationBell />
          <NewMatchButton />
        </>
      }
    />
  );
}

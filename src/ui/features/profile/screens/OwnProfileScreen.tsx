import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { IconButton, TabHeader } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { ShareButton } from '../../../shared/sharing';
import { ProfileView } from '../components/ProfileView';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'settings']);
  const navigation = useAppNavigation();
  const { id, displayName } = useCurrentUser();
  const headerActions = (
    <>
      <ShareButton variant="outlined" kind="players" id={id} name={displayName} />
      <IconButton
        variant="outlined"
        icon="pencil-outline"
        label={t('editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton
        variant="outlined"
        icon="cog-outline"
        label={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return <ProfileView userId={id} header={<TabHeader title={t('title')} actions={headerActions} />} />;
}

import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { EmptyState } from '../../../shared/components';
import { GoLivePage } from './GoLivePage';

export function PermissionPrompt({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('goLive');
  const { permissions } = useDeviceServices();
  // Android Back and the iOS swipe return to the form, which holds the typed title.
  usePreventRemove(true, onDismiss);
  return (
    <GoLivePage onBack={onDismiss}>
      <EmptyState
        illustration="video-off-outline"
        title={t('permission.title')}
        message={t('permission.message')}
        action={{
          label: t('permission.openSettings'),
          icon: 'cog-outline',
          onPress: () => void permissions.openSettings(),
        }}
        secondaryAction={{ label: t('permission.notNow'), onPress: onDismiss }}
      />
    </GoLivePage>
  );
}

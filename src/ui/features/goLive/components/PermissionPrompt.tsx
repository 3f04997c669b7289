import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { EmptyState } from '../../../shared/components';
import { GoLivePage } from './GoLivePage';

export function PermissionPrompt({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('goLive');
  const { permissions } = useDeviceServices();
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

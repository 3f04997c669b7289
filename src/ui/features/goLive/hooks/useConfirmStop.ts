import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../shared/components';

export function useConfirmStop(): () => Promise<boolean> {
  const { t } = useTranslation('goLive');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('camera.stopTitle'),
      message: t('camera.stopMessage'),
      confirmLabel: t('camera.stop'),
      cancelLabel: t('camera.stopCancel'),
      destructive: true,
    });
}

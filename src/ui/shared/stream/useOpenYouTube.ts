import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';

export function useOpenYouTube(): (url: string) => void {
  const { t } = useTranslation('goLive');
  const { streamGateway } = useDeviceServices();
  const showToast = useToast();
  return url => void streamGateway.openYouTube(url).catch(() => showToast(t('openFailed'), 'error'));
}

import { useTranslation } from 'react-i18next';
import type { ShareContent } from '../../../device/share';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';

/** Returns a function that opens the system share sheet, and tells the user when that fails. */
export function useOpenShareSheet(): (content: ShareContent) => void {
  const { t } = useTranslation('sharing');
  const { share } = useDeviceServices();
  const showToast = useToast();
  return content => void share.open(content).catch(() => showToast(t('shareFailed'), 'error'));
}

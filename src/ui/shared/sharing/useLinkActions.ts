import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';
import { useOpenShareSheet } from './useOpenShareSheet';

/** Each `path` is a deep link's path, such as `teams/<id>`. */
export interface LinkActions {
  shareLink: (link: { path: string; message: string }) => void;
  copyLink: (path: string) => void;
}

/** Chat apps make only web addresses tappable, so a link is a page on the server, which opens the app. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation('sharing');
  const { apiBaseUrl, clipboard } = useDeviceServices();
  const openShareSheet = useOpenShareSheet();
  const showToast = useToast();
  const buildUrl = (path: string): string => `${apiBaseUrl}/app/${path}`;
  return {
    shareLink: ({ path, message }) => openShareSheet({ message, url: buildUrl(path) }),
    copyLink: path => {
      clipboard.setText(buildUrl(path));
      showToast(t('copied'), 'success');
    },
  };
}

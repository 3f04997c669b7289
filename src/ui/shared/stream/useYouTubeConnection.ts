import { useTranslation } from 'react-i18next';
import {
  useConnectYouTubeMutation,
  useDisconnectYouTubeMutation,
  useStartYouTubeAuthorizationMutation,
} from '../../../data/api/endpoints.generated';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useConfirm, useToast } from '../components';
import { getErrorMessage } from '../i18n';

interface YouTubeConnection {
  /** False while the user is in the browser, which they may close without a result. */
  isBusy: boolean;
  connect: () => void;
  disconnect: (channelTitle: string) => void;
}

export function useYouTubeConnection(): YouTubeConnection {
  const { t } = useTranslation('goLive');
  const { streamGateway } = useDeviceServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const [startAuthorization, authorizationRequest] = useStartYouTubeAuthorizationMutation();
  const [connectYouTube, connectRequest] = useConnectYouTubeMutation();
  const [disconnectYouTube, disconnectRequest] = useDisconnectYouTubeMutation();
  const showError = (error: unknown): void => showToast(getErrorMessage(error), 'error');

  async function connect(): Promise<void> {
    const { authorizationUrl } = await startAuthorization().unwrap();
    const result = await streamGateway.requestAuthorization(authorizationUrl);
    if (result) {
      await connectYouTube({ body: result }).unwrap();
    }
  }

  async function disconnect(channelTitle: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('youtube.disconnectTitle', { channelTitle }),
      message: t('youtube.disconnectMessage'),
      confirmLabel: t('youtube.disconnect'),
      destructive: true,
    });
    if (isConfirmed) {
      await disconnectYouTube().unwrap();
    }
  }

  return {
    isBusy: authorizationRequest.isLoading || connectRequest.isLoading || disconnectRequest.isLoading,
    connect: () => void connect().catch(showError),
    disconnect: channelTitle => void disconnect(channelTitle).catch(showError),
  };
}

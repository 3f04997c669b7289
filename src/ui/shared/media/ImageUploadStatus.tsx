import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { imageDequeued, type ImageTarget } from '../../../data/media/imageQueueSlice';
import { useQueuedImage } from '../../../data/media/useImageUrl';
import { useAppDispatch, useIsOnline } from '../../../data/store/hooks';
import { Banner } from '../components';
import { getErrorMessage } from '../i18n';

/** Says that the image of `target` is still on its way to the server, or why the server refused it. */
export function ImageUploadStatus({ target }: { target: ImageTarget }): ReactElement | null {
  const { t } = useTranslation(['profile', 'common']);
  const dispatch = useAppDispatch();
  const entry = useQueuedImage(target);
  const isOnline = useIsOnline();
  if (entry === undefined) {
    return null;
  }
  if (entry.rejection === null && entry.image === null) {
    return isOnline ? null : <Banner icon="cloud-off-outline" message={t('image.waitingRemoval')} />;
  }
  if (entry.rejection === null) {
    return <Banner icon="cloud-upload-outline" message={t(isOnline ? 'image.uploading' : 'image.waiting')} />;
  }
  const closeAction = { label: t('common:close'), onPress: () => dispatch(imageDequeued(entry.id)) };
  return (
    <Banner
      tone="error"
      title={t('image.rejected')}
      message={getErrorMessage(entry.rejection)}
      actions={[closeAction]}
    />
  );
}

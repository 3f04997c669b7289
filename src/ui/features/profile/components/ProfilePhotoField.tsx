import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { imageQueued, PROFILE_PHOTO_TARGET } from '../../../../data/media/imageQueueSlice';
import { useImageUrl } from '../../../../data/media/useImageUrl';
import { useAppDispatch } from '../../../../data/store/hooks';
import type { PickedImage } from '../../../../device/imagePicker';
import { Avatar, useConfirm } from '../../../shared/components';
import { ImageField, ImageUploadStatus } from '../../../shared/media';

/** The photo is queued as soon as it is chosen, apart from the form, so that it works without signal. */
export function ProfilePhotoField(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const dispatch = useAppDispatch();
  const account = useCurrentUser();
  const photoUrl = useImageUrl(PROFILE_PHOTO_TARGET, account.photoUrl);
  const confirm = useConfirm();

  async function changePhoto(image: PickedImage | null): Promise<void> {
    const text = { title: t('edit.removePhoto.title'), message: t('edit.removePhoto.message') };
    if (image || (await confirm({ ...text, confirmLabel: t('common:remove'), destructive: true }))) {
      dispatch(imageQueued({ target: PROFILE_PHOTO_TARGET, image }));
    }
  }

  return (
    <>
      <ImageField label={t('edit.photo')} hasImage={photoUrl !== null} onChange={image => void changePhoto(image)}>
        <Avatar name={account.displayName} photoUrl={photoUrl} size={96} />
      </ImageField>
      <ImageUploadStatus target={PROFILE_PHOTO_TARGET} />
    </>
  );
}

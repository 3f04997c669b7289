import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedImage } from '../../../device/imagePicker';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { Button, Column, Row, useToast } from '../components';

interface ImageFieldProps {
  label: string;
  /** The preview: an `Avatar` or a `TeamBadge`. */
  children: ReactNode;
  hasImage: boolean;
  /** Receives null when the user removes the image. */
  onChange: (image: PickedImage | null) => void;
}

export function ImageField({ label, children, hasImage, onChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation('profile');
  const { imagePicker } = useDeviceServices();
  const showToast = useToast();

  async function pickImage(): Promise<void> {
    try {
      const image = await imagePicker.pickImage();
      if (image) {
        onChange(image);
      }
    } catch {
      showToast(t('image.pickFailed'), 'error');
    }
  }

  return (
    <Column role="group" aria-label={label} align="center" gap="xs">
      {children}
      <Row justify="center" wrap>
        <Button
          variant="text"
          compact
          icon="image-outline"
          label={t(hasImage ? 'image.change' : 'image.add')}
          onPress={() => void pickImage()}
        />
        {hasImage && <Button variant="dangerText" compact label={t('image.remove')} onPress={() => onChange(null)} />}
      </Row>
    </Column>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../components';
import { useLinkActions } from './useLinkActions';

interface LinkButtonsProps {
  /** Null while the link is loading. */
  path: string | null;
  message: string;
}

export function LinkButtons({ path, message }: LinkButtonsProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { copyLink, shareLink } = useLinkActions();
  return (
    <Row gap="sm">
      <Button
        flex
        variant="secondary"
        icon="content-copy"
        label={t('copyLink')}
        disabled={path === null}
        onPress={() => path !== null && copyLink(path)}
      />
      <Button
        flex
        icon="share-variant"
        label={t('share')}
        disabled={path === null}
        onPress={() => path !== null && shareLink({ path, message })}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text } from '../components';

/** Says who can open a link. Without `publicKind`, it describes a link that opens only in the app. */
export function AudienceNote({ publicKind }: { publicKind?: 'matches' | 'tournaments' }): ReactElement {
  const { t } = useTranslation('sharing');
  return (
    <Row gap="md">
      <Icon name={publicKind ? 'web' : 'cellphone'} size={28} color="primary" />
      <Column flex gap="xxs">
        <Text variant="bodyStrong">{t(publicKind ? 'publicAudience.title' : 'appAudience.title')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t(publicKind ? `publicAudience.${publicKind}` : 'appAudience.message')}
        </Text>
      </Column>
    </Row>
  );
}

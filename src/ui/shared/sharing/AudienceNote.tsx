import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Skeleton, Text } from '../components';
import { RADIUS } from '../theme';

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

export function AudienceNoteSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="progressbar" aria-label={t('loading')} accessible gap="md" paddingY="xs">
      <Skeleton width={28} height={28} radius={RADIUS.pill} />
      <Column flex gap="sm">
        <Skeleton width="70%" height={14} />
        <Skeleton height={11} />
        <Skeleton width="85%" height={11} />
      </Column>
    </Row>
  );
}

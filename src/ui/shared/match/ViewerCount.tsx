import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../components';
import { formatNumber } from '../i18n';

export function ViewerCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('match');
  return (
    <Row role="img" accessible aria-label={t('viewerCount', { count })} gap="xs">
      <Icon name="eye-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../components';
import { formatNumber } from '../i18n';

export function ViewerCount({ count, showUnit }: { count: number; showUnit?: boolean }): ReactElement {
  const { t } = useTranslation('match');
  const label = t('viewerCount', { count });
  return (
    <Row role="img" accessible aria-label={label} gap="xs">
      <Icon name="eye-outline" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {showUnit ? label : formatNumber(count)}
      </Text>
    </Row>
  );
}

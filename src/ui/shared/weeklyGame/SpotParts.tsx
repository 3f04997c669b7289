import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Tag, Text } from '../components';

export function SpotTag({ freeCount, waitingCount = 0 }: { freeCount: number; waitingCount?: number }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  if (freeCount > 0) {
    return <Tag tone="success" label={t('spots.free', { count: freeCount })} />;
  }
  return <Tag label={waitingCount > 0 ? t('spots.fullWithQueue', { count: waitingCount }) : t('spots.full')} />;
}

export function VenueLine({ venue }: { venue: string | null }): ReactElement | null {
  return venue === null ? null : (
    <Row gap="xs">
      <Icon name="map-marker-outline" size={16} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
        {venue}
      </Text>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An arrow and the size of a change. It shows nothing for no change. */
export function RatingTrend({ change }: { change: number | null | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!change) {
    return null;
  }
  const points = Math.abs(change);
  const color = change > 0 ? 'primary' : 'danger';
  return (
    <Row role="img" aria-label={t(change > 0 ? 'trend.up' : 'trend.down', { points })} accessible style={{ gap: 3 }}>
      <Icon name={change > 0 ? 'triangle' : 'triangle-down'} size={10} color={color} />
      <Text variant="captionStrong" color={color}>
        {points}
      </Text>
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { TeamStatistics } from '../../../../data/api/endpoints.generated';
import { Card, Column, Row, Skeleton, StatTile, Text } from '../../../shared/components';
import { formatSignedNumber } from '../../../shared/i18n';
import { ShareBar } from '../../../shared/team';

export function RecordCard({ statistics }: { statistics: TeamStatistics }): ReactElement {
  const { t } = useTranslation('teams');
  const { form } = useTheme();
  const { matchCount, winCount, drawCount, lossCount, goalsFor, goalsAgainst } = statistics;
  return (
    <Card gap="md">
      <Row>
        <StatTile value={matchCount} label={t('detail.played')} />
        <StatTile value={winCount} label={t('detail.won')} />
        <StatTile value={drawCount} label={t('detail.drawn')} />
        <StatTile value={lossCount} label={t('detail.lost')} />
      </Row>
      <ShareBar
        shares={[
          { value: winCount, color: form.win },
          { value: drawCount, color: form.draw },
          { value: lossCount, color: form.loss },
        ]}
      />
      <Row wrap justify="space-between" gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('detail.goals', { goalsFor, goalsAgainst })}
        </Text>
        <Text variant="captionStrong">
          {t('detail.goalDifference', { difference: formatSignedNumber(goalsFor - goalsAgainst) })}
        </Text>
      </Row>
    </Card>
  );
}

export function RecordCardSkeleton(): ReactElement {
  return (
    <Card gap="lg">
      <Row justify="space-around">
        {[0, 1, 2, 3].map(index => (
          <Column key={index} align="center" gap="sm">
            <Skeleton width={28} height={26} />
            <Skeleton width={40} height={10} />
          </Column>
        ))}
      </Row>
      <Skeleton height={10} />
      <Skeleton width="45%" height={12} />
    </Card>
  );
}

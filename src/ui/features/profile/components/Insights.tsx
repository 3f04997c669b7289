import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlayerInsights } from '../../../../data/api/endpoints.generated';
import {
  Avatar,
  Card,
  CardList,
  Column,
  Divider,
  Icon,
  ListRow,
  Row,
  StatTile,
  Text,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { GoalsPerMatchCard } from './GoalsPerMatchCard';
import { RatingHistoryCard } from './RatingHistoryCard';

const LEADING_SIZE = 40;

function TotalsCard({ insights }: { insights: PlayerInsights }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Card paddingX="xs" paddingY="md" gap="md">
      <Row>
        <StatTile value={insights.goals} label={t('insights.goals')} />
        <StatTile value={insights.assists} label={t('insights.assists')} />
        <StatTile value={insights.cleanSheets} label={t('insights.cleanSheets')} />
        <StatTile
          value={`${Math.round((100 * insights.winCount) / insights.matchCount)}%`}
          label={t('insights.winRate')}
        />
      </Row>
      <Divider $inset />
      <Row>
        <StatTile value={insights.matchCount} label={t('insights.played')} />
        <StatTile value={insights.winCount} label={t('insights.won')} color="primary" />
        <StatTile value={insights.drawCount} label={t('insights.drawn')} color="textSecondary" />
        <StatTile value={insights.lossCount} label={t('insights.lost')} color="danger" />
      </Row>
    </Card>
  );
}

function HighlightsCard({ insights }: { insights: PlayerInsights }): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const partner = insights.bestAssistPartner;
  return (
    <CardList>
      <ListRow
        title={t('insights.golazos')}
        subtitle={t('insights.golazosDetail')}
        leading={
          <Column align="center" style={{ width: LEADING_SIZE }}>
            <Icon name="star-shooting" size={28} color="golazo" />
          </Column>
        }
        trailing={
          <Text variant="numberMedium" color="golazo">
            {insights.golazos}
          </Text>
        }
      />
      {partner && (
        <ListRow
          chevron
          title={partner.displayName}
          subtitle={t('insights.partner', { count: partner.goalCount })}
          leading={<Avatar name={partner.displayName} photoUrl={partner.photoUrl} size={LEADING_SIZE} />}
          onPress={() => navigation.push('PlayerProfile', { userId: partner.userId })}
        />
      )}
    </CardList>
  );
}

/** `insights` covers at least one match. */
export function Insights({ insights }: { insights: PlayerInsights }): ReactElement {
  return (
    <Column gap="md">
      <RatingHistoryCard history={insights.ratingHistory} />
      <TotalsCard insights={insights} />
      <GoalsPerMatchCard average={insights.goals / insights.matchCount} recentGoals={insights.recentGoals} />
      <HighlightsCard insights={insights} />
    </Column>
  );
}

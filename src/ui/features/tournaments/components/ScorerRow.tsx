import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tournament, TournamentScorer } from '../../../../data/api/endpoints.generated';
import { Avatar, Icon, ListRow, Row, Text } from '../../../shared/components';
import { formatPlayerName, joinDetails } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { findEntrant } from '../../../shared/tournament';

interface ScorerRowProps {
  tournament: Tournament;
  scorer: TournamentScorer;
  rank?: number;
}

export function ScorerRow({ tournament, scorer, rank }: ScorerRowProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const { userId, goals, assists } = scorer;
  const name = formatPlayerName(scorer.name);
  const teamName = findEntrant(tournament, scorer.entrantId)?.name;
  const subtitle = joinDetails(teamName, assists > 0 && t('scorers.assists', { count: assists }));
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      accessibilityLabel={`${name}, ${t('scorers.goals', { count: goals })}, ${subtitle}`}
      leading={
        <Row gap="sm">
          {rank !== undefined && (
            <Text
              variant="numberSmall"
              color={rank === 1 ? 'golazo' : 'textSecondary'}
              align="center"
              style={{ minWidth: 20 }}
            >
              {rank}
            </Text>
          )}
          <Avatar name={name} photoUrl={scorer.photoUrl} size={40} />
        </Row>
      }
      trailing={
        <Row gap="xs">
          <Text variant="numberMedium">{goals}</Text>
          <Icon name="soccer" size={16} color="textSecondary" />
        </Row>
      }
      onPress={userId && scorer.name !== null ? () => navigation.push('PlayerProfile', { userId }) : undefined}
    />
  );
}

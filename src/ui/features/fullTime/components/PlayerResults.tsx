import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, MatchPlayerResult } from '../../../../data/api/endpoints.generated';
import {
  Avatar,
  Button,
  CardList,
  Column,
  Icon,
  ListRow,
  RatingTrend,
  Row,
  Section,
  TeamBadge,
  Text,
} from '../../../shared/components';
import { formatPlayerName, formatSignedNumber, joinDetails } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { RatingBreakdownList } from '../../../shared/rating';

interface PlayerResultsProps {
  match: Match;
  results: MatchPlayerResult[];
}

function PlayerResultRow({ match, result }: { match: Match; result: MatchPlayerResult }): ReactElement {
  const { t } = useTranslation('fullTime');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { userId, goals, assists, cleanSheet, ratingAfter, breakdown } = result;
  const { displayName = null, photoUrl } = match.players.find(player => player.userId === userId) ?? {};
  const name = formatPlayerName(displayName);
  const openProfile = displayName === null ? undefined : () => navigation.navigate('PlayerProfile', { userId });
  const contributions = joinDetails(
    goals > 0 && t('goals', { count: goals }),
    assists > 0 && t('assists', { count: assists }),
    cleanSheet && t('cleanSheet'),
  );
  const ratingLabel =
    breakdown && t('playerRatingLabel', { rating: ratingAfter, change: formatSignedNumber(breakdown.change) });

  return (
    <>
      <ListRow
        title={name}
        subtitle={contributions}
        accessibilityLabel={[name, contributions, ratingLabel].filter(Boolean).join(', ')}
        leading={<Avatar name={displayName} photoUrl={photoUrl} size={36} />}
        trailing={
          breakdown && (
            <Row gap="xs">
              <Column align="flex-end">
                <Text variant="number">{ratingAfter}</Text>
                <RatingTrend change={breakdown.change} />
              </Column>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
            </Row>
          )
        }
        chevron={!breakdown && openProfile !== undefined}
        onPress={breakdown ? () => setIsExpanded(!isExpanded) : openProfile}
      />
      {breakdown && isExpanded && (
        <Column paddingX="lg" paddingY="xs">
          <RatingBreakdownList breakdown={breakdown} />
          {openProfile && <Button compact variant="text" label={t('viewProfile')} onPress={openProfile} />}
        </Column>
      )}
    </>
  );
}

function SideResults({ match, side, results }: PlayerResultsProps & { side: Side }): ReactElement | null {
  const sideResults = results.filter(result => result.side === side);
  if (sideResults.length === 0) {
    return null;
  }
  return (
    <CardList>
      <Row gap="sm" padding="md">
        <TeamBadge team={match[side]} />
        <Text role="heading" variant="label" color="textSecondary">
          {match[side].name}
        </Text>
      </Row>
      {sideResults.map(result => (
        <PlayerResultRow key={result.userId} match={match} result={result} />
      ))}
    </CardList>
  );
}

/** Every registered player's result, by side. A row expands to the breakdown of its rating change. */
export function PlayerResults({ match, results }: PlayerResultsProps): ReactElement {
  const { t } = useTranslation('fullTime');
  return (
    <Section title={t(match.rated ? 'ratings' : 'players')}>
      {SIDES.map(side => (
        <SideResults key={side} match={match} side={side} results={results} />
      ))}
    </Section>
  );
}

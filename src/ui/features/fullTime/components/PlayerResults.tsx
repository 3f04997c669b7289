import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, MatchPlayerResult } from '../../../../data/api/endpoints.generated';
import { Avatar, Button, CardList, Column, ListRow, RatingTrend, Row, Section, Text } from '../../../shared/components';
import { formatPlayerName } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { RatingBreakdownList } from '../../../shared/rating';

function PlayerResultRow({ match, result }: { match: Match; result: MatchPlayerResult }): ReactElement {
  const { t } = useTranslation('fullTime');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { userId, side, goals, assists, cleanSheet, ratingAfter, breakdown } = result;
  const { displayName = null, photoUrl } = match.players.find(player => player.userId === userId) ?? {};
  const openProfile = (): void => navigation.navigate('PlayerProfile', { userId });
  const contributions = [
    goals > 0 && t('goals', { count: goals }),
    assists > 0 && t('assists', { count: assists }),
    cleanSheet && t('cleanSheet'),
  ].filter(Boolean);

  return (
    <>
      <ListRow
        title={formatPlayerName(displayName)}
        subtitle={contributions.length > 0 ? contributions.join(' · ') : match[side].name}
        leading={<Avatar name={displayName} photoUrl={photoUrl} size={36} />}
        trailing={
          <Row gap="sm">
            <RatingTrend change={breakdown?.change} />
            <Text variant="number">{ratingAfter}</Text>
          </Row>
        }
        onPress={breakdown ? () => setIsExpanded(!isExpanded) : openProfile}
      />
      {breakdown && isExpanded && (
        <Column paddingX="lg" paddingY="xs">
          <RatingBreakdownList breakdown={breakdown} />
          {displayName !== null && <Button compact variant="text" label={t('viewProfile')} onPress={openProfile} />}
        </Column>
      )}
    </>
  );
}

/** Every registered player's result. A row expands to the breakdown of its rating change. */
export function PlayerResults({ match, results }: { match: Match; results: MatchPlayerResult[] }): ReactElement {
  const { t } = useTranslation('fullTime');
  return (
    <Section title={t(match.rated ? 'ratings' : 'players')}>
      <CardList>
        {results.map(result => (
          <PlayerResultRow key={result.userId} match={match} result={result} />
        ))}
      </CardList>
    </Section>
  );
}

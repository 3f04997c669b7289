import { TOP_SCORER_MATCH_COUNT } from '@rondo/football-rules/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team, TeamStatistics } from '../../../../data/api/endpoints.generated';
import { Avatar, CardList, Icon, ListRow, Row, Section, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function TopScorers({ team, statistics }: { team: Team; statistics: TeamStatistics }): ReactElement | null {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const scorers = statistics.topScorers.flatMap(scorer => {
    const member = team.members.find(({ id }) => id === scorer.memberId);
    return member ? [{ ...member, ...scorer }] : [];
  });
  if (scorers.length === 0) {
    return null;
  }
  const rangeNote = statistics.matchCount > TOP_SCORER_MATCH_COUNT && (
    <Text variant="caption" color="textSecondary">
      {t('detail.recentMatchesOnly', { count: TOP_SCORER_MATCH_COUNT })}
    </Text>
  );
  return (
    <Section title={t('detail.topScorers')} trailing={rangeNote}>
      <CardList>
        {scorers.map(({ memberId, userId, name, photoUrl, goals, assists, matchCount }) => {
          const subtitle = `${t('detail.matchCount', { count: matchCount })} · ${t('detail.assistCount', { count: assists })}`;
          return (
            <ListRow
              key={memberId}
              title={name}
              subtitle={subtitle}
              accessibilityLabel={`${name}, ${t('detail.goalCount', { count: goals })}, ${subtitle}`}
              leading={<Avatar name={name} photoUrl={photoUrl} />}
              trailing={
                <Row gap="xs">
                  <Text variant="number">{goals}</Text>
                  <Icon name="soccer" size={16} color="textSecondary" />
                </Row>
              }
              onPress={userId === null ? undefined : () => navigation.push('PlayerProfile', { userId })}
            />
          );
        })}
      </CardList>
    </Section>
  );
}

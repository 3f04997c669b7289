import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import type { Tournament } from '../../../../data/api/endpoints.generated';
import { Banner, Card, Column, Icon, Pressable, Row, TeamBadge, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { findEntrant } from '../../../shared/tournament';

export function ChampionBanner({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { colors, medal } = useTheme();
  const navigation = useAppNavigation();
  const champion = findEntrant(tournament, tournament.championEntrantId);
  return (
    <Column paddingX="lg" paddingY="xs">
      {champion ? (
        <Pressable
          role="button"
          label={t('champion.label', { name: champion.name })}
          onPress={() => navigation.navigate('TournamentChampion', { tournamentId: tournament.id })}
        >
          <Card padding="md" style={{ backgroundColor: colors.warningSoft, borderColor: medal.gold }}>
            <Row gap="md">
              <TeamBadge team={champion} size={44} />
              <Column flex>
                <Row gap="xs">
                  <Icon name="trophy" size={15} color="warning" />
                  <Text variant="captionStrong" color="warning">
                    {t('champion.title')}
                  </Text>
                </Row>
                <Text variant="section" numberOfLines={2}>
                  {champion.name}
                </Text>
              </Column>
              <Icon name="chevron-right" color="warning" />
            </Row>
          </Card>
        </Pressable>
      ) : (
        <Banner message={t('champion.none')} />
      )}
    </Column>
  );
}

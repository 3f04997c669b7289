import { SIDES } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardList, Icon, ListRow, Row, Screen, Section, TeamBadge, Text } from '../../../shared/components';
import { RatedNotice } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { ClockControls, SyncBanner, type Recorder } from '../../../shared/recording';
import { ConsoleHeader } from './ConsoleHeader';
import { ConsoleScoreboard } from './ConsoleScoreboard';

/** The last check before kick-off. */
export function ReadyView({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('liveConsole');
  const navigation = useAppNavigation();
  const { match } = recorder;
  return (
    <Screen
      scroll
      header={<ConsoleHeader recorder={recorder} />}
      footer={
        <>
          <ClockControls recorder={recorder} />
          <Button
            compact
            variant="text"
            label={t('ready.enterResult')}
            onPress={() => navigation.replace('EnterResult', { matchId: match.id })}
          />
        </>
      }
    >
      <SyncBanner match={match} />
      <ConsoleScoreboard match={match} />
      <RatedNotice match={match} />
      <Section title={t('menu.lineups')}>
        <CardList>
          {SIDES.map(side => {
            const lineup = match.lineups[side];
            return (
              <ListRow
                key={side}
                chevron
                title={match[side].name}
                subtitle={
                  lineup
                    ? t('ready.lineupCount', { formation: lineup.formation, count: lineup.participants.length })
                    : t('ready.noLineup')
                }
                leading={<TeamBadge team={match[side]} size={32} />}
                onPress={() => navigation.navigate('Lineup', { matchId: match.id, side })}
              />
            );
          })}
        </CardList>
      </Section>
      <Row gap="sm" paddingX="md">
        <Icon name="cloud-check-outline" size={20} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary">
          {t('ready.offlineHint')}
        </Text>
      </Row>
    </Screen>
  );
}

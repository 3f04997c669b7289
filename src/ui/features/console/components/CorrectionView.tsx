import { SIDES } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Banner, Button, Row, Screen, Section, StackHeader, Text } from '../../../shared/components';
import { RatedNotice, Timeline } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { SyncBanner, useReopenMatch, type Recorder } from '../../../shared/recording';
import { ConsoleScoreboard } from './ConsoleScoreboard';

const ADDABLE_EVENTS = [
  { type: 'goal', icon: 'soccer' },
  { type: 'penalty', icon: 'crosshairs-gps' },
  { type: 'card', icon: 'cards' },
  { type: 'sub', icon: 'swap-vertical-bold' },
] as const;

/** The console of a finished or abandoned match. */
export function CorrectionView({ recorder: { match, eventEditor } }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation(['liveConsole', 'recording', 'match']);
  const navigation = useAppNavigation();
  const reopenMatch = useReopenMatch(match);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const isFinished = match.status === 'finished';

  return (
    <Screen scroll header={<StackHeader title={t(isFinished ? 'correct.title' : 'match:status.abandoned')} />}>
      <SyncBanner match={match} />
      <ConsoleScoreboard match={match}>
        <Row gap="sm" align="stretch">
          {reopenMatch && (
            <Button
              flex
              compact
              variant="secondary"
              label={t(isFinished ? 'correct.reopen' : 'correct.resume')}
              onPress={() => void reopenMatch()}
            />
          )}
          <Button
            flex
            compact
            variant="secondary"
            label={t(isFinished ? 'result.correctionTitle' : 'result.title')}
            onPress={() => navigation.navigate('EnterResult', { matchId: match.id })}
          />
        </Row>
      </ConsoleScoreboard>
      {match.rated ? <Banner message={t('correct.notice')} /> : <RatedNotice match={match} />}
      <Section
        title={t('timeline')}
        action={isFinished ? { label: t('correct.addEvent'), onPress: () => setIsAddMenuOpen(true) } : undefined}
      >
        {isFinished && (
          <Text variant="bodySmall" color="textSecondary">
            {t('timelineHint')}
          </Text>
        )}
        <Timeline match={match} onEventPress={isFinished ? eventEditor.openExisting : undefined} />
      </Section>
      <ActionSheet
        visible={isAddMenuOpen}
        title={t('correct.addEvent')}
        onClose={() => setIsAddMenuOpen(false)}
        actions={ADDABLE_EVENTS.flatMap(({ type, icon }) =>
          SIDES.map(side => ({
            icon,
            label: t('sideAction', { action: t(`recording:eventType.${type}`), team: match[side].name }),
            onPress: () => eventEditor.openNew(type, side),
          })),
        )}
      />
    </Screen>
  );
}

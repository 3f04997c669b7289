import { buildTimeline, findEndEvent, type PeriodEvent, type Score } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Icon, Row, Text } from '../components';
import { describeEvent } from './describeEvent';
import { formatScore } from './matchText';
import { TimelineRow } from './TimelineRow';
import type { MatchRecord } from './types';

function PeriodRow({ event, score }: { event: PeriodEvent; score: Score }): ReactElement | null {
  const { t } = useTranslation('match');
  const { periodAction, undone } = event;
  if (undone || periodAction === 'second_half') {
    return null;
  }
  const name = t(`event.${periodAction}`);
  return (
    <Row gap="md" paddingY="sm">
      <Divider style={{ flex: 1 }} />
      <Text variant="captionStrong" color="textSecondary">
        {periodAction === 'kick_off' ? name : `${name} ${formatScore(score)}`}
      </Text>
      <Divider style={{ flex: 1 }} />
    </Row>
  );
}

function EmptyNotice({ match }: { match: MatchRecord }): ReactElement {
  const { t } = useTranslation('match');
  return (
    <Column align="center" gap="sm" padding="xl">
      <Icon name="soccer-field" size={40} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t(findEndEvent(match.events) ? 'emptyTimeline.ended' : 'emptyTimeline.inProgress')}
      </Text>
    </Column>
  );
}

interface TimelineProps {
  match: MatchRecord;
  /** Makes active rows pressable. Keep its identity stable, so that unchanged rows do not render again. */
  onEventPress?: (eventId: string) => void;
}

/** The match's events, newest first, with the home side on the left. */
export function Timeline({ match, onEventPress }: TimelineProps): ReactElement {
  const { t } = useTranslation('match');
  const hasMinuteColumn = match.events.some(event => event.type !== 'period' && event.minute !== null);
  return (
    <Card role="group" aria-label={t('timeline')} paddingX="md" paddingY="sm">
      {match.events.every(event => event.type === 'period') && <EmptyNotice match={match} />}
      {buildTimeline(match)
        .reverse()
        .map(entry => {
          const { event } = entry;
          return event.type === 'period' ? (
            <PeriodRow key={event.id} event={event} score={entry.score} />
          ) : (
            <TimelineRow
              key={event.id}
              eventId={event.id}
              {...describeEvent(match, event, entry)}
              hasMinuteColumn={hasMinuteColumn}
              onPress={onEventPress}
            />
          );
        })}
    </Card>
  );
}

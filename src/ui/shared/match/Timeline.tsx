import { buildTimeline, type PeriodEvent, type Score } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Row, Text } from '../components';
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

interface TimelineProps {
  match: MatchRecord;
  /** Makes active rows pressable. Keep its identity stable, so that unchanged rows do not render again. */
  onEventPress?: (eventId: string) => void;
}

/** The match's events, newest first, with the home side on the left. */
export function Timeline({ match, onEventPress }: TimelineProps): ReactElement {
  const { t } = useTranslation('match');
  return (
    <Card role="group" aria-label={t('timeline')} paddingX="md" paddingY="sm">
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
              onPress={onEventPress}
            />
          );
        })}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Text } from '../../../shared/components';
import { Timeline } from '../../../shared/match';

interface EditableTimelineProps {
  match: Match;
  onEventPress: (eventId: string) => void;
}

export function EditableTimeline({ match, onEventPress }: EditableTimelineProps): ReactElement {
  const { t } = useTranslation('liveConsole');
  const hasEditableEvent = match.events.some(event => event.type !== 'period' && !event.undone);
  return (
    <>
      {hasEditableEvent && (
        <Text variant="bodySmall" color="textSecondary">
          {t('timelineHint')}
        </Text>
      )}
      <Timeline match={match} onEventPress={onEventPress} />
    </>
  );
}

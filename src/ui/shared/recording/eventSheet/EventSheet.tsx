import { formatClockMinute, formatMinute, getScoringSide, type EventDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useRecorderClockOffset } from '../../../../data/matches';
import { Button, InlineError, Row, Sheet, Tag, TeamBadge } from '../../components';
import { joinDetails } from '../../i18n';
import { CardForm } from './CardForm';
import type { EventDraft } from './eventDraft';
import type { EventFormProps } from './formProps';
import { GoalForm } from './GoalForm';
import { MinuteField } from './MinuteField';
import { PenaltyForm } from './PenaltyForm';
import { SubForm } from './SubForm';
import type { EventEditor } from './useEventEditor';

interface EventSheetProps {
  match: Match;
  editor: EventEditor;
}

function EventForm({ details, ...props }: EventFormProps<EventDetails>): ReactElement {
  switch (details.type) {
    case 'goal':
      return <GoalForm {...props} details={details} />;
    case 'penalty':
      return <PenaltyForm {...props} details={details} />;
    case 'card':
      return <CardForm {...props} details={details} />;
    case 'sub':
      return <SubForm {...props} details={details} />;
  }
}

/** A live event needs no button when one of its form's taps saves it and closes the sheet. */
function needsSubmitButton({ details, isLive }: EventDraft, match: Match): boolean {
  const hasLineup = match.lineups[details.side] !== null;
  return !isLive || details.type === 'goal' || (details.type !== 'penalty' && !hasLineup);
}

function EventSheetFooter({ match, editor, draft }: EventSheetProps & { draft: EventDraft }): ReactElement {
  const { t } = useTranslation(['recording', 'common']);
  const isSaved = draft.isLive && draft.eventId !== null;
  return (
    <>
      {draft.errorMessage ? <InlineError message={draft.errorMessage} /> : null}
      <Row gap="sm">
        {!draft.isLive && draft.eventId !== null && (
          <Button flex variant="secondary" icon="undo" label={t('sheet.undoEvent')} onPress={editor.undoEvent} />
        )}
        {needsSubmitButton(draft, match) && (
          <Button flex label={t(isSaved ? 'common:done' : 'common:save')} onPress={editor.submit} />
        )}
      </Row>
    </>
  );
}

/** Records or edits a goal, a penalty, a card or a substitution. */
export function EventSheet({ match, editor }: EventSheetProps): ReactElement {
  const { t } = useTranslation('recording');
  const clockOffsetMs = useRecorderClockOffset(match);
  const { draft } = editor;
  if (draft === null) {
    return <Sheet visible={false} title="" onClose={editor.close} />;
  }

  const { details, isLive, openedAt } = draft;
  const event = match.events.find(({ id }) => id === draft.eventId);
  const tapMinute = isLive ? formatClockMinute(match, openedAt + clockOffsetMs) : '';
  const minute = event ? formatMinute(event) : tapMinute;
  return (
    <Sheet
      visible
      onClose={editor.close}
      title={joinDetails(t(`eventType.${details.type}`), minute)}
      titleLeading={<TeamBadge team={match[getScoringSide(details) ?? details.side]} size={30} />}
      titleTrailing={isLive && event && <Tag tone="success" icon="check-circle" label={t('sheet.saved')} />}
      footer={<EventSheetFooter match={match} editor={editor} draft={draft} />}
    >
      <EventForm match={match} details={details} eventId={event?.id} onChange={editor.changeDetails} />
      {!isLive && <MinuteField initialMinute={minute} halfMinutes={match.halfMinutes} onChange={editor.changeMinute} />}
    </Sheet>
  );
}

import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { formatClockMinute, formatMinute, getScoringSide, type EventDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useRecorderClockOffset } from '../../../../data/matches';
import {
  Button,
  InlineError,
  Row,
  Sheet,
  Tag,
  TeamBadge,
  useConfirmDiscard,
  useSheetDiscardGuard,
} from '../../components';
import { joinDetails } from '../../i18n';
import { CardForm } from './CardForm';
import { hasUnsavedInput, type EventDraft } from './eventDraft';
import type { EventFormProps } from './formProps';
import { GoalForm } from './GoalForm';
import { MinuteField } from './MinuteField';
import { PenaltyForm } from './PenaltyForm';
import { SubForm } from './SubForm';
import type { EventEditor } from './useEventEditor';

interface EventSheetProps {
  match: Match;
  editor: EventEditor;
  /** Offered by a substitution that has nobody to bring on. */
  onOpenLineup?: (side: Side) => void;
}

/** The window height that fits the sheet of a live goal with two rows of players. */
const MIN_HEIGHT_FOR_GOAL_SHEET = 720;
const MAX_FORMAT_WITH_TWO_ROWS = 7;

interface GuardedEventFormProps extends EventFormProps<EventDetails>, Pick<EventSheetProps, 'onOpenLineup'> {
  hasUnsavedChanges: boolean;
}

function EventForm({ details, hasUnsavedChanges, onOpenLineup, ...props }: GuardedEventFormProps): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  useSheetDiscardGuard(hasUnsavedChanges);

  async function openLineup(side: Side): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onOpenLineup?.(side);
    }
  }

  switch (details.type) {
    case 'goal':
      return <GoalForm {...props} details={details} />;
    case 'penalty':
      return <PenaltyForm {...props} details={details} />;
    case 'card':
      return <CardForm {...props} details={details} />;
    case 'sub':
      return <SubForm {...props} details={details} onOpenLineup={onOpenLineup && (side => void openLineup(side))} />;
  }
}

/** A live event needs no button when one of its form's taps saves it and closes the sheet. */
function needsSubmitButton({ details, isLive }: EventDraft, match: Match): boolean {
  const hasLineup = match.lineups[details.side] !== null;
  return !isLive || details.type === 'goal' || (details.type !== 'penalty' && !hasLineup);
}

/** A goal's form can be taller than the window. A full-height sheet keeps its title and its button in view. */
function needsFullHeight({ details, isLive }: EventDraft, match: Match, windowHeight: number): boolean {
  const isLongForm = !isLive || match.format > MAX_FORMAT_WITH_TWO_ROWS || windowHeight < MIN_HEIGHT_FOR_GOAL_SHEET;
  return details.type === 'goal' && isLongForm && SIDES.some(side => match.lineups[side] !== null);
}

interface SheetButtonsProps extends EventSheetProps {
  draft: EventDraft;
  /** Sizes the buttons for the title row. */
  compact: boolean;
}

function SheetButtons({ match, editor, draft, compact }: SheetButtonsProps): ReactElement {
  const { t } = useTranslation(['recording', 'common']);
  const isSaved = draft.isLive && draft.eventId !== null;
  const size = compact ? { compact, style: { minWidth: 112 } } : { flex: true };
  return (
    <Row gap="sm" align="stretch">
      {!draft.isLive && draft.eventId !== null && (
        <Button {...size} variant="secondary" icon="undo" label={t('sheet.undoEvent')} onPress={editor.undoEvent} />
      )}
      {needsSubmitButton(draft, match) && (
        <Button {...size} label={t(isSaved ? 'common:done' : 'common:save')} onPress={editor.submit} />
      )}
    </Row>
  );
}

/** Records or edits a goal, a penalty, a card or a substitution. */
export function EventSheet({ match, editor, onOpenLineup }: EventSheetProps): ReactElement {
  const { t } = useTranslation('recording');
  const clockOffsetMs = useRecorderClockOffset(match);
  const { width, height, fontScale } = useWindowDimensions();
  const { draft } = editor;
  if (draft === null) {
    return <Sheet visible={false} title="" onClose={editor.close} />;
  }

  const { details, isLive, openedAt, minuteText } = draft;
  const event = match.events.find(({ id }) => id === draft.eventId);
  const tapMinute = isLive ? formatClockMinute(match, openedAt + clockOffsetMs) : '';
  const minute = event ? formatMinute(event) : tapMinute;
  // A landscape window has no height to spare for a footer, so the buttons join the title.
  const isLandscape = width > height;
  const buttons = <SheetButtons match={match} editor={editor} draft={draft} compact={isLandscape} />;
  const error = draft.errorMessage ? <InlineError message={draft.errorMessage} /> : null;
  return (
    <Sheet
      visible
      fullHeight={needsFullHeight(draft, match, height / fontScale)}
      onClose={editor.close}
      title={joinDetails(t(`eventType.${details.type}`), minute)}
      titleLeading={<TeamBadge team={match[getScoringSide(details) ?? details.side]} size={30} />}
      titleTrailing={
        <>
          {isLive && event && <Tag tone="success" icon="check-circle" label={t('sheet.saved')} />}
          {isLandscape && buttons}
        </>
      }
      footer={
        isLandscape ? (
          error
        ) : (
          <>
            {error}
            {buttons}
          </>
        )
      }
    >
      {/* The only text field comes first, where the keyboard cannot cover it. */}
      {!isLive && (
        <MinuteField
          initialMinute={minuteText ?? minute}
          halfMinutes={match.halfMinutes}
          onChange={editor.changeMinute}
        />
      )}
      <EventForm
        match={match}
        details={details}
        eventId={event?.id}
        hasUnsavedChanges={hasUnsavedInput(draft)}
        onChange={editor.changeDetails}
        onOpenLineup={onOpenLineup}
      />
    </Sheet>
  );
}

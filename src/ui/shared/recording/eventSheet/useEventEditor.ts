import type { Side } from '@rondo/football-rules/lineup';
import { isInProgress, type EventDetails, type MatchAction } from '@rondo/football-rules/match';
import { useRef, useState } from 'react';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchActions } from '../../../../data/matches';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { getMatchErrorMessage } from '../eventText';
import { createEventDetails, getEventDetails, parseMinuteField, type EventDraft } from './eventDraft';

/** What a tap does to a live event that is not recorded yet. */
export type ChangeEffect = 'none' | 'save' | 'saveAndClose';

export interface EventEditor {
  /** Null while the sheet is closed. */
  draft: EventDraft | null;
  /** Increases each time a goal is saved as a golazo. */
  golazoCount: number;
  /** For a goal, `side` is the side that it counts for. */
  openNew: (type: EventDetails['type'], side: Side) => void;
  openExisting: (eventId: string) => void;
  changeDetails: (details: EventDetails, effect?: ChangeEffect) => void;
  changeMinute: (minuteText: string) => void;
  /** Saves what is not saved yet, and closes the sheet. */
  submit: () => void;
  undoEvent: () => void;
  /** Closes the sheet without saving. */
  close: () => void;
}

/** The state of one opening of the sheet. Saves run in order, so that a fast second tap edits instead of repeating. */
interface SaveState {
  eventId: string | null;
  savedDetails: EventDetails | null;
  /** Null until the first save starts. */
  lastSave: Promise<void> | null;
}

function isGolazo(details: EventDetails | null): boolean {
  return details?.type === 'goal' && details.golazo;
}

export function useEventEditor(match: Match): EventEditor {
  const { clock, haptics } = useDeviceServices();
  const { issueCommand } = useMatchActions();
  const [draft, setDraft] = useState<EventDraft | null>(null);
  const [golazoCount, setGolazoCount] = useState(0);
  const saveStateRef = useRef<SaveState | null>(null);

  function updateDraft(changes: Partial<EventDraft>): void {
    setDraft(current => current && { ...current, errorMessage: undefined, ...changes });
  }

  function showError(error: unknown, changes?: Partial<EventDraft>): void {
    haptics.trigger('error');
    updateDraft({ ...changes, errorMessage: getMatchErrorMessage(match, error) });
  }

  function save({ details, minuteText, openedAt, isLive }: EventDraft, shouldClose: boolean): void {
    const occurredAt = parseMinuteField(minuteText);
    const saveState = saveStateRef.current;
    if (saveState === null || occurredAt === 'invalid') {
      return;
    }
    saveState.lastSave = Promise.resolve(saveState.lastSave).then(async () => {
      const { eventId: targetEventId, savedDetails } = saveState;
      if (details !== savedDetails || occurredAt) {
        const action: MatchAction = targetEventId
          ? { kind: 'editEvent', targetEventId, details, occurredAt }
          : { kind: 'recordEvent', details, occurredAt };
        const result = await issueCommand(match.id, action, { tappedAt: targetEventId ? undefined : openedAt });
        if (!result.ok) {
          showError(result.error, isLive && savedDetails ? { details: savedDetails } : {});
          return;
        }
        saveState.eventId = targetEventId ?? result.commandId;
        saveState.savedDetails = details;
        haptics.trigger('impact');
        setGolazoCount(count => count + Number(isGolazo(details) && !isGolazo(savedDetails)));
      }
      if (saveStateRef.current === saveState) {
        setDraft(current => (current && !shouldClose ? { ...current, eventId: saveState.eventId } : null));
      }
    });
  }

  function open(details: EventDetails, eventId: string | null): EventDraft {
    const newDraft = {
      details,
      eventId,
      openedAt: clock.now(),
      isLive: eventId === null && isInProgress(match.status),
    };
    saveStateRef.current = { eventId, savedDetails: eventId ? details : null, lastSave: null };
    setDraft(newDraft);
    return newDraft;
  }

  return {
    draft,
    golazoCount,
    openNew(type, side) {
      // The second tap of a double tap can arrive before the sheet covers the button.
      if (draft !== null) {
        return;
      }
      haptics.trigger('selection');
      const newDraft = open(createEventDetails(type, side), null);
      if (newDraft.isLive && type === 'goal' && match.lineups[side] === null) {
        save(newDraft, false);
      }
    },
    openExisting(eventId) {
      const event = match.events.find(({ id }) => id === eventId);
      if (event && event.type !== 'period') {
        open(getEventDetails(event), eventId);
      }
    },
    changeDetails(details, effect = 'none') {
      updateDraft({ details, isChanged: true });
      if (draft?.isLive && (effect !== 'none' || saveStateRef.current?.lastSave)) {
        save({ ...draft, details }, effect === 'saveAndClose');
      }
    },
    changeMinute: minuteText => updateDraft({ minuteText, isChanged: true }),
    submit: () => void (draft && save(draft, true)),
    undoEvent() {
      if (draft?.eventId) {
        void issueCommand(match.id, { kind: 'undoEvent', targetEventId: draft.eventId }).then(result =>
          result.ok ? setDraft(null) : showError(result.error),
        );
      }
    },
    close: () => setDraft(null),
  };
}

import { SIDES, validateLineups, type Side } from '@rondo/football-rules/lineup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchActions, type ActionResult } from '../../../../data/matches';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { useDiscardGuard, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useGoBack } from '../../../shared/navigation';
import { planSaveSteps, type LineupEdits, type SaveStep } from '../model/saveSteps';
import type { LineupDraft } from './useLineupDraft';

interface LineupSaver {
  save: () => Promise<void>;
  isSaving: boolean;
  /** Why the last save failed. The next edit clears it. */
  errorMessage: string | null;
}

/** Validates and saves every edited side, then leaves. `showSide` receives the side that has an error. */
export function useSaveLineups(match: Match, draft: LineupDraft, showSide: (side: Side) => void): LineupSaver {
  const { t } = useTranslation('lineup');
  const { haptics } = useDeviceServices();
  const { saveLineup, issueCommand } = useMatchActions();
  const goBack = useGoBack();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(draft.hasChanges);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; edits: LineupEdits } | null>(null);

  // Only the recording device can remove a line-up. The server refuses an empty one from any other.
  const saveStep = ({ side, lineup }: SaveStep): Promise<ActionResult> => {
    const players = draft.players.map(player => ({ ...player, photoUrl: player.photoUrl ?? null }));
    return lineup === null && match.permissions.isRecordingDevice
      ? issueCommand(match.id, { kind: 'changeLineup', side, lineup })
      : saveLineup(match.id, side, draft.getLineup(side), players);
  };

  const saveEdits = async (): Promise<{ side: Side; error: unknown } | null> => {
    const editedSides = SIDES.filter(side => draft.edits[side]);
    const error = validateLineups(draft.lineups, match.format, editedSides);
    if (error) {
      return { side: error.side, error };
    }
    for (const step of planSaveSteps(match.lineups, draft.edits)) {
      const result = await saveStep(step);
      if (!result.ok) {
        return { side: step.side, error: result.error };
      }
    }
    return null;
  };

  const save = async (): Promise<void> => {
    setIsSaving(true);
    const sideFailure = await saveEdits();
    setIsSaving(false);
    if (sideFailure) {
      haptics.trigger('error');
      showSide(sideFailure.side);
      setFailure({ error: sideFailure.error, edits: draft.edits });
      return;
    }
    showToast(t('saved'));
    allowLeaving();
    goBack();
  };

  return { save, isSaving, errorMessage: failure?.edits === draft.edits ? getErrorMessage(failure.error) : null };
}

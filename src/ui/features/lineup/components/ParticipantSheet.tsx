import { removeParticipant, type Lineup } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../shared/components';
import { getParticipantName, type ListedPlayer } from '../../../shared/match';
import { deleteParticipant, moveParticipant, updateParticipant } from '../model/lineupEdits';
import { PlacementChips, ShirtNumberField } from './ParticipantOptions';

interface ParticipantSheetProps {
  /** Null while the sheet is closed. */
  participantId: string | null;
  lineup: Lineup;
  players: readonly ListedPlayer[];
  /** After kick-off, positions change only through substitutions. */
  arePositionsLocked: boolean;
  /** The participant appears in an event, so they are not a no-show. */
  hasEvents: boolean;
  onChange: (lineup: Lineup) => void;
  onReplace: (participantId: string) => void;
  onClose: () => void;
}

export function ParticipantSheet(props: ParticipantSheetProps): ReactElement {
  const { lineup, players, arePositionsLocked, hasEvents, onChange, onReplace, onClose } = props;
  const { t } = useTranslation('lineup');
  const participant = lineup.participants.find(({ participantId }) => participantId === props.participantId);
  const participantId = participant?.participantId ?? '';
  const remove = arePositionsLocked ? removeParticipant : deleteParticipant;
  // After kick-off a removed starter becomes an anonymous guest, so one who already is cannot be removed.
  const isAnonymousStarter = participant?.starter && participant.userId === null && participant.guestName === null;
  const isRemovable = !hasEvents && !(arePositionsLocked && isAnonymousStarter);
  // A guest's events can pass to the player who turns out to be that guest.
  const isReplaceable = !hasEvents || participant?.userId === null;
  const teammateWithSameNumber = lineup.participants.find(
    other => other !== participant && other.shirtNumber !== null && other.shirtNumber === participant?.shirtNumber,
  );
  return (
    <ActionSheet
      visible={participant !== undefined}
      title={participant ? getParticipantName(participant, players) : ''}
      onClose={onClose}
      actions={[
        isReplaceable && {
          label: t('player.replace'),
          icon: 'account-switch-outline',
          onPress: () => onReplace(participantId),
        },
        isRemovable && {
          label: t(arePositionsLocked ? 'player.removeNoShow' : 'player.remove'),
          description: arePositionsLocked && participant?.starter ? t('player.noShowDescription') : undefined,
          icon: 'account-remove-outline',
          destructive: true,
          onPress: () => onChange(remove(lineup, participantId)),
        },
      ]}
    >
      {participant && !arePositionsLocked && (
        <PlacementChips
          participant={participant}
          lineup={lineup}
          players={players}
          onChange={placement => {
            onChange(moveParticipant(lineup, participantId, placement));
            onClose();
          }}
        />
      )}
      <ShirtNumberField
        initialValue={participant?.shirtNumber ?? null}
        duplicateName={teammateWithSameNumber && getParticipantName(teammateWithSameNumber, players)}
        onChange={shirtNumber => onChange(updateParticipant(lineup, participantId, { shirtNumber }))}
      />
    </ActionSheet>
  );
}

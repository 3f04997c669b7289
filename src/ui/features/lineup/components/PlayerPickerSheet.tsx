import { getOpposingSide, type MatchFormat, type Side } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playerPicked } from '../../../../data/knownPlayers/recentPlayersSlice';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button, Chip, Field, Row, Sheet, Toggle } from '../../../shared/components';
import { getParticipantName, type MatchSides } from '../../../shared/match';
import { isListedIn, PlayerPicker, toListedPlayers, type Candidate } from '../../../shared/playerPicker';
import type { LineupDraft } from '../hooks/useLineupDraft';
import {
  addParticipant,
  countStarters,
  listSubstitutes,
  moveParticipant,
  updateParticipant,
} from '../model/lineupEdits';

/** `add` stays open for several picks; the others close after one. */
export type PickerTarget =
  { kind: 'add' } | { kind: 'slot'; slot: number } | { kind: 'replace'; participantId: string };

interface PlayerPickerSheetProps {
  target: PickerTarget | null;
  match: MatchSides & { format: MatchFormat };
  side: Side;
  draft: LineupDraft;
  squad: readonly Candidate[];
  /** After kick-off, new players can join only the bench. */
  isBenchOnly: boolean;
  onClose: () => void;
}

export function PlayerPickerSheet(props: PlayerPickerSheetProps): ReactElement {
  const { target, match, side, draft, squad, isBenchOnly, onClose } = props;
  const { t } = useTranslation(['lineup', 'common']);
  const { randomSource, haptics } = useDeviceServices();
  const dispatch = useAppDispatch();
  const [isStarter, setIsStarter] = useState(true);
  const lineup = draft.getLineup(side);
  const opposingSide = getOpposingSide(side);
  const playersWithoutSlot = lineup.participants.filter(participant => participant.slot === null);

  const getUnavailableReason = (candidate: Candidate): string | null => {
    if (candidate.userId !== null && isListedIn(draft.lineups[opposingSide], candidate)) {
      return t('picker.playsFor', { team: match[opposingSide].name });
    }
    return isListedIn(lineup, candidate) ? t('picker.added') : null;
  };

  const pickCandidate = (candidate: Candidate): void => {
    const { userId, guestName, name, photoUrl, position } = candidate;
    const defaultPlacement = isStarter && !isBenchOnly ? 'starter' : 'bench';
    const newLineup =
      target?.kind === 'replace'
        ? updateParticipant(lineup, target.participantId, { userId, guestName })
        : addParticipant(
            lineup,
            randomSource.createUuid(),
            candidate,
            target?.kind === 'slot' ? target.slot : defaultPlacement,
          );
    draft.setLineup(side, newLineup, toListedPlayers([candidate]));
    haptics.trigger('selection');
    if (userId !== null && position) {
      dispatch(playerPicked({ id: userId, displayName: name, photoUrl, position }));
    }
    if (target?.kind !== 'add') {
      onClose();
    }
  };

  const doneLabel = t('picker.done', {
    count: countStarters(lineup),
    format: match.format,
    benchCount: listSubstitutes(lineup).length,
  });
  return (
    <Sheet
      visible={target !== null}
      title={t(`picker.title.${target?.kind ?? 'add'}`)}
      fullHeight
      scroll={false}
      onClose={onClose}
      footer={target?.kind === 'add' && <Button label={doneLabel} onPress={onClose} />}
    >
      <PlayerPicker squad={squad} getUnavailableReason={getUnavailableReason} onPick={pickCandidate}>
        {target?.kind === 'add' && !isBenchOnly && (
          <Toggle
            label={t('picker.starter')}
            description={t('picker.starterDescription')}
            value={isStarter}
            onChange={setIsStarter}
          />
        )}
        {target?.kind === 'slot' && playersWithoutSlot.length > 0 && (
          <Field label={t('picker.inLineup')}>
            <Row wrap gap="sm">
              {playersWithoutSlot.map(participant => (
                <Chip
                  key={participant.participantId}
                  role="button"
                  label={getParticipantName(participant, draft.players)}
                  onPress={() => {
                    draft.setLineup(side, moveParticipant(lineup, participant.participantId, target.slot));
                    onClose();
                  }}
                />
              ))}
            </Row>
          </Field>
        )}
      </PlayerPicker>
    </Sheet>
  );
}

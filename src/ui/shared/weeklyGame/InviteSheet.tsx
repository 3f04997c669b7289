import { getGuestKey } from '@rondo/football-rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitePlayersMutation, type Invitation, type Match } from '../../../data/api/endpoints.generated';
import { Banner, Button, Chip, Column, Row, Sheet } from '../components';
import { getErrorMessage } from '../i18n';
import { PlayerPicker, useSquad, type Candidate } from '../playerPicker';

interface InviteSheetProps {
  match: Match;
  invitations: readonly Invitation[];
  visible: boolean;
  onClose: () => void;
}

const getPersonKey = ({ userId, name }: Pick<Candidate, 'userId' | 'name'>): string => userId ?? getGuestKey(name);

/** The selection outlives closing the sheet and a failed request. */
export function InviteSheet({ match, invitations, visible, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const [selection, setSelection] = useState<Candidate[]>([]);
  const [invitePlayers, { isLoading, error }] = useInvitePlayersMutation();
  const squad = [...useSquad(match.home.teamId).candidates, ...useSquad(match.away.teamId).candidates];
  const distinctSquad = [...new Map(squad.map(member => [getPersonKey(member), member])).values()];

  const getUnavailableReason = (candidate: Candidate): string | null => {
    const isSamePerson = (other: Candidate | Invitation): boolean => getPersonKey(other) === getPersonKey(candidate);
    if (invitations.some(isSamePerson)) {
      return t('invite.onList');
    }
    return selection.some(isSamePerson) ? t('invite.selected') : null;
  };

  async function sendInvitations(): Promise<void> {
    const userIds = selection.flatMap(({ userId }) => userId ?? []);
    const guestNames = selection.flatMap(({ guestName }) => guestName ?? []);
    const { data } = await invitePlayers({ id: match.id, body: { userIds, guestNames } });
    if (data) {
      setSelection([]);
      onClose();
    }
  }

  const footer = (
    <Column gap="sm">
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('invite.send', { count: selection.length })}
        disabled={selection.length === 0}
        loading={isLoading}
        onPress={() => void sendInvitations()}
      />
    </Column>
  );
  return (
    <Sheet fullHeight scroll={false} visible={visible} title={t('invite.title')} footer={footer} onClose={onClose}>
      <PlayerPicker
        squad={distinctSquad}
        getUnavailableReason={getUnavailableReason}
        onPick={candidate => getUnavailableReason(candidate) ?? setSelection([...selection, candidate])}
      >
        {selection.length > 0 && (
          <Row wrap gap="xs">
            {selection.map(candidate => (
              <Chip
                key={getPersonKey(candidate)}
                selected
                icon="close"
                label={candidate.name}
                onPress={() => setSelection(selection.filter(other => other !== candidate))}
              />
            ))}
          </Row>
        )}
      </PlayerPicker>
    </Sheet>
  );
}

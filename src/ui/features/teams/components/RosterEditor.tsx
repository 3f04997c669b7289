import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team, TeamMember } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { Avatar, Banner, Button, Column, Row, Sheet } from '../../../shared/components';
import { useRemoveMember } from '../hooks/useRemoveMember';
import { AddGuestSheet } from './AddGuestSheet';
import { AddPlayerSearch } from './AddPlayerSearch';
import { InviteLinkSheet } from './InviteLinkSheet';
import { MemberForm } from './MemberForm';
import { SquadList } from './SquadList';

export function RosterEditor({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const { id: userId } = useCurrentUser();
  const removeMember = useRemoveMember(team);
  const [openSheet, setOpenSheet] = useState<'player' | 'guest' | 'invite' | TeamMember | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const member = typeof openSheet === 'object' ? openSheet : null;
  const isSelf = member?.userId === userId;

  const confirmRemoval = (removedMember: TeamMember): void => {
    closeSheet();
    void removeMember(removedMember);
  };

  return (
    <>
      <Column gap="sm">
        <Button icon="account-plus-outline" label={t('roster.addPlayer')} onPress={() => setOpenSheet('player')} />
        <Row gap="sm" align="stretch">
          <Button
            flex
            compact
            variant="secondary"
            icon="account-outline"
            label={t('roster.addGuest')}
            onPress={() => setOpenSheet('guest')}
          />
          <Button
            flex
            compact
            variant="secondary"
            icon="link-variant"
            label={t('invite.title')}
            onPress={() => setOpenSheet('invite')}
          />
        </Row>
      </Column>
      {team.members.length === 1 && <Banner message={t('roster.aloneMessage')} />}
      <SquadList team={team} onEdit={setOpenSheet} />

      <Sheet
        fullHeight
        scroll={false}
        visible={openSheet === 'player'}
        onClose={closeSheet}
        title={t('roster.addPlayer')}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <AddPlayerSearch team={team} />
      </Sheet>
      <AddGuestSheet team={team} visible={openSheet === 'guest'} onClose={closeSheet} />
      <InviteLinkSheet team={team} visible={openSheet === 'invite'} onClose={closeSheet} />
      <Sheet
        visible={member !== null}
        onClose={closeSheet}
        title={member?.name ?? ''}
        titleLeading={member && <Avatar name={member.name} photoUrl={member.photoUrl} />}
      >
        {member && <MemberForm team={team} member={member} onSaved={closeSheet} />}
        {member && (isSelf || member.userId !== team.ownerId) && (
          <Button
            variant="dangerText"
            compact
            label={t(isSelf ? 'leave.action' : 'roster.remove')}
            onPress={() => confirmRemoval(member)}
          />
        )}
      </Sheet>
    </>
  );
}

import { INVITATION_STATUSES } from '@rondo/football-rules/weeklyGame';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation, Match } from '../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { Avatar, CardList, Icon, ListRow, Section, Text } from '../components';
import { useAppNavigation } from '../navigation';
import { InvitationMenu } from './InvitationMenu';

/** The list by reply. A row opens the player's profile, or for the organiser a menu. */
export function InvitationGroups({ match, invitations }: { match: Match; invitations: Invitation[] }): ReactElement {
  const { t } = useTranslation(['weeklyGame', 'common']);
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isOrganiser = match.permissions.isRecorder;

  const renderRow = ({ id, userId, name, photoUrl, position, rating }: Invitation): ReactElement => {
    const openProfile = userId === null ? undefined : () => navigation.push('PlayerProfile', { userId });
    return (
      <ListRow
        key={id}
        title={userId === currentUser.id ? t('you', { name }) : name}
        subtitle={userId === null ? t('guest') : t(`common:position.${position}`)}
        leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
        trailing={
          <>
            {userId !== null && <Text variant="number">{rating}</Text>}
            {isOrganiser && <Icon name="dots-vertical" size={20} color="textSecondary" />}
          </>
        }
        onPress={isOrganiser ? () => setSelectedId(id) : openProfile}
      />
    );
  };

  return (
    <>
      {INVITATION_STATUSES.map(status => {
        const group = invitations.filter(invitation => invitation.status === status);
        const count = (
          <Text variant="number" color="textSecondary">
            {group.length}
          </Text>
        );
        return (
          group.length > 0 && (
            <Section key={status} title={t(`groups.${status}`)} trailing={count}>
              <CardList>{group.map(renderRow)}</CardList>
            </Section>
          )
        );
      })}
      <InvitationMenu
        matchId={match.id}
        invitation={invitations.find(({ id }) => id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

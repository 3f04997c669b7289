import { PLAYER_POSITIONS } from '@rondo/football-rules/input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team, TeamMember } from '../../../../data/api/endpoints.generated';
import { Avatar, CardList, Icon, ListRow, Row, Section, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

interface SquadListProps {
  team: Team;
  /** Makes a row open the member's editor in place of the player's profile. */
  onEdit?: (member: TeamMember) => void;
}

function MemberRow({ team, member, onEdit }: SquadListProps & { member: TeamMember }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const { userId, name, shirtNumber, rating } = member;
  const roles = [
    member.role === 'captain' && t('captain'),
    userId === null ? t('guest') : userId === team.ownerId && t('owner'),
  ].filter(Boolean);
  const openProfile = userId === null ? undefined : () => navigation.push('PlayerProfile', { userId });
  const label = [name, shirtNumber !== null && t('roster.shirtNumberLabel', { shirtNumber }), ...roles];
  return (
    <ListRow
      wrapTitle
      title={name}
      subtitle={roles.join(' · ')}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      leading={
        <Row gap="sm">
          <Text
            variant="number"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={{ minWidth: 24 }}
          >
            {shirtNumber ?? '–'}
          </Text>
          <Avatar name={name} photoUrl={member.photoUrl} />
        </Row>
      }
      trailing={
        onEdit ? <Icon name="pencil-outline" size={20} color="textSecondary" /> : <Text variant="number">{rating}</Text>
      }
      onPress={onEdit ? () => onEdit(member) : openProfile}
    />
  );
}

/** The roster, grouped by position. */
export function SquadList({ team, onEdit }: SquadListProps): ReactElement {
  const { t } = useTranslation('teams');
  return (
    <>
      {PLAYER_POSITIONS.map(position => {
        const members = team.members.filter(member => member.position === position);
        return (
          members.length > 0 && (
            <Section key={position} title={t(`positionGroup.${position}`)}>
              <CardList>
                {members.map(member => (
                  <MemberRow key={member.id} team={team} member={member} onEdit={onEdit} />
                ))}
              </CardList>
            </Section>
          )
        );
      })}
    </>
  );
}

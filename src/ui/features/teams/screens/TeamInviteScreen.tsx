import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAcceptTeamInviteMutation,
  useGetTeamInviteQuery,
  type TeamInvite,
} from '../../../../data/api/endpoints.generated';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
  TeamBadge,
  Text,
  useToast,
} from '../../../shared/components';
import { getErrorCode, getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { RADIUS } from '../../../shared/theme';
import { TeamBackdrop } from '../components/TeamBackdrop';

function Invitation({ token, invite }: { token: string; invite: TeamInvite }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const storeTeam = useStoreTeam();
  const [acceptInvite, { isLoading, error }] = useAcceptTeamInviteMutation();
  const { team, isMember } = invite;
  const openTeam = (): void => navigation.replace('TeamDetail', { teamId: team.id });

  async function joinTeam(): Promise<void> {
    const { data: joinedTeam } = await acceptInvite({ token });
    if (joinedTeam) {
      storeTeam(joinedTeam);
      showToast(t('invite.joined', { teamName: team.name }), 'success');
      openTeam();
    }
  }

  return (
    <>
      <Card align="center" gap="lg" paddingY="xxl">
        <TeamBackdrop team={team} endColor="surface" />
        <TeamBadge team={team} size={120} />
        <Column gap="xs">
          <Text color="textSecondary" align="center">
            {isMember ? t('invite.alreadyMember') : t('invite.invitedBy', { name: invite.inviterName })}
          </Text>
          <Text role="heading" variant="title" align="center">
            {team.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" align="center">
            {`${team.city} · ${t('playerCount', { count: invite.memberCount })}`}
          </Text>
        </Column>
      </Card>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {isMember ? (
        <Button label={t('invite.viewTeam')} onPress={openTeam} />
      ) : (
        <Button label={t('invite.join')} loading={isLoading} onPress={() => void joinTeam()} />
      )}
    </>
  );
}

export function TeamInviteScreen(): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const { token } = useRouteParams<'TeamInvite'>();
  const query = useGetTeamInviteQuery({ token });
  const skeleton = (
    <>
      <Card align="center" gap="lg" paddingY="xxl">
        <Skeleton width={104} height={120} radius={RADIUS.sheet} />
        <Skeleton width="65%" height={14} />
        <Skeleton width="50%" height={26} />
        <Skeleton width="35%" height={12} />
      </Card>
      <Skeleton height={50} radius={RADIUS.control} />
    </>
  );
  return (
    <Screen scroll header={<StackHeader title={t('invite.screenTitle')} />}>
      {getErrorCode(query.error) === 'TEAM_INVITE_INVALID' ? (
        <EmptyState
          illustration="link-variant-off"
          title={t('invite.invalidTitle')}
          message={t('invite.invalidMessage')}
          action={{ label: t('invite.viewOwnTeams'), onPress: () => navigation.replace('Teams') }}
        />
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {invite => <Invitation token={token} invite={invite} />}
        </QueryView>
      )}
    </Screen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCreateTeamInviteMutation,
  useRevokeTeamInvitesMutation,
  type Team,
} from '../../../../data/api/endpoints.generated';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import {
  Banner,
  Button,
  FieldBox,
  Icon,
  Row,
  Sheet,
  Skeleton,
  Text,
  useConfirm,
  useResultToast,
  useToast,
} from '../../../shared/components';
import { formatDayMonth, getErrorMessage } from '../../../shared/i18n';
import { RADIUS } from '../../../shared/theme';

function InviteLink({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const { clipboard, share } = useDeviceServices();
  const showToast = useToast();
  const [createInvite, { data: invite, error }] = useCreateTeamInviteMutation();
  useEffect(() => void createInvite({ id: team.id }), [createInvite, team.id]);

  if (error) {
    const retryAction = { label: t('common:retry'), onPress: () => void createInvite({ id: team.id }) };
    return <Banner tone="error" message={getErrorMessage(error)} actions={[retryAction]} />;
  }
  if (!invite) {
    return (
      <>
        <Skeleton height={14} />
        <Skeleton width="40%" height={14} />
        <Skeleton height={50} radius={RADIUS.control} />
        <Skeleton height={50} radius={RADIUS.control} />
      </>
    );
  }

  const copyLink = (): void => {
    clipboard.setText(invite.url);
    showToast(t('invite.copied'), 'success');
  };
  const shareLink = (): void =>
    void share.open({ message: t('invite.shareMessage', { teamName: team.name }), url: invite.url });
  return (
    <>
      <Text color="textSecondary">
        {t('invite.explanation', { teamName: team.name, date: formatDayMonth(invite.expiresAt) })}
      </Text>
      <FieldBox>
        <Icon name="link-variant" size={20} color="textSecondary" />
        <Text selectable numberOfLines={1}>
          {invite.url}
        </Text>
      </FieldBox>
      <Row gap="sm">
        <Button flex variant="secondary" icon="content-copy" label={t('invite.copy')} onPress={copyLink} />
        <Button flex icon="share-variant" label={t('invite.share')} onPress={shareLink} />
      </Row>
    </>
  );
}

interface InviteLinkSheetProps {
  team: Team;
  visible: boolean;
  onClose: () => void;
}

export function InviteLinkSheet({ team, visible, onClose }: InviteLinkSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const showResult = useResultToast();
  const [revokeInvites] = useRevokeTeamInvitesMutation();

  async function confirmRevocation(): Promise<void> {
    onClose();
    const question = {
      title: t('invite.revokeTitle'),
      message: t('invite.revokeMessage'),
      confirmLabel: t('invite.revokeConfirm'),
    };
    if (await confirm({ ...question, destructive: true })) {
      const { error } = await revokeInvites({ id: team.id });
      showResult(error, t('invite.revoked'));
    }
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('invite.title')}>
      <InviteLink team={team} />
      <Button variant="dangerText" compact label={t('invite.revoke')} onPress={() => void confirmRevocation()} />
    </Sheet>
  );
}

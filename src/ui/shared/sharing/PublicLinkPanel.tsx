import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnsurePublicLinkMutation, useRevokePublicLinkMutation } from '../../../data/api/endpoints.generated';
import { Banner, Button, useConfirm, useResultToast } from '../components';
import { getErrorCode } from '../i18n';
import { AudienceNote, AudienceNoteSkeleton } from './AudienceNote';
import { LinkButtons } from './LinkButtons';

interface PublicLinkPanelProps {
  kind: 'matches' | 'tournaments';
  id: string;
  message: string;
  onClose: () => void;
}

/** Offers the public link, or the app's link to an outsider and while the server cannot be reached. */
export function PublicLinkPanel({ kind, id, message, onClose }: PublicLinkPanelProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const confirm = useConfirm();
  const showResult = useResultToast();
  const [ensureLink, { data: link, error }] = useEnsurePublicLinkMutation();
  const [revokeLink] = useRevokePublicLinkMutation();
  useEffect(() => void ensureLink({ kind, id }), [ensureLink, kind, id]);

  async function confirmRevocation(): Promise<void> {
    onClose();
    const question = { title: t('revoke.title'), message: t('revoke.message'), confirmLabel: t('revoke.confirm') };
    if (await confirm({ ...question, destructive: true })) {
      const result = await revokeLink({ kind, id });
      showResult(result.error, t('revoke.done'));
    }
  }

  if (error) {
    const retryAction = { label: t('common:retry'), onPress: () => void ensureLink({ kind, id }) };
    return (
      <>
        {getErrorCode(error) !== 'PUBLIC_LINK_FORBIDDEN' && (
          <Banner tone="warning" message={t('publicLinkFailed')} actions={[retryAction]} />
        )}
        <AudienceNote />
        <LinkButtons path={`${kind}/${id}`} message={message} />
      </>
    );
  }
  return (
    <>
      {link ? <AudienceNote publicKind={kind} /> : <AudienceNoteSkeleton />}
      <LinkButtons path={link?.path ?? null} message={message} />
      {link?.canRevoke && (
        <Button variant="dangerText" compact label={t('revoke.action')} onPress={() => void confirmRevocation()} />
      )}
    </>
  );
}

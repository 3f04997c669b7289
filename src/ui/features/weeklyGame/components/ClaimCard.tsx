import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideClaimMutation, type GuestClaim } from '../../../../data/api/endpoints.generated';
import { Avatar, Button, Card, ListRow, Row, useConfirm, useResultToast } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';

export function ClaimCard({ claim }: { claim: GuestClaim }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showResult = useResultToast();
  const [decideClaim, { isLoading, originalArgs }] = useDecideClaimMutation();
  const { id, userId, displayName, guestName, photoUrl } = claim;

  async function sendDecision(isApproved: boolean): Promise<void> {
    const { error } = await decideClaim({ id, body: { isApproved } });
    showResult(error, t(isApproved ? 'guests.approved' : 'guests.declined', { displayName }));
  }

  async function confirmApproval(): Promise<void> {
    const title = t('guests.confirmTitle', { displayName, guestName });
    if (await confirm({ title, message: t('guests.confirmMessage'), confirmLabel: t('guests.confirm') })) {
      await sendDecision(true);
    }
  }

  return (
    <Card padding="none">
      <ListRow
        chevron
        title={displayName}
        subtitle={t('guests.request', { guestName })}
        leading={<Avatar name={displayName} photoUrl={photoUrl} />}
        onPress={() => navigation.push('PlayerProfile', { userId })}
      />
      <Row gap="sm" paddingX="md" style={{ paddingBottom: SPACING.md }}>
        <Button
          flex
          compact
          variant="secondary"
          label={t('guests.decline')}
          disabled={isLoading}
          onPress={() => void sendDecision(false)}
        />
        <Button
          flex
          compact
          label={t('guests.approve')}
          disabled={isLoading}
          loading={isLoading && originalArgs?.body.isApproved}
          onPress={() => void confirmApproval()}
        />
      </Row>
    </Card>
  );
}

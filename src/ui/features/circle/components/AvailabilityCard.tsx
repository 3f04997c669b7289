import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { Card, Toggle, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

export function AvailabilityCard(): ReactElement {
  const { t } = useTranslation('circle');
  const { city, lookingForGame } = useCurrentUser();
  const showToast = useToast();
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  const pendingValue = isLoading ? originalArgs?.body.lookingForGame : undefined;

  async function saveAvailability(isLooking: boolean): Promise<void> {
    const { error } = await updateAccount({ body: { lookingForGame: isLooking } });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Card padding="none">
      <Toggle
        inset
        label={t('availability.label')}
        description={t('availability.description', { city })}
        value={pendingValue ?? lookingForGame}
        onChange={isLooking => void saveAvailability(isLooking)}
      />
    </Card>
  );
}

import { SIGN_IN_CODE_RESEND_SECONDS } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignInCodeMutation } from '../../../../data/api/endpoints.generated';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button, Column, Text, useCurrentTime, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

export function ResendButton({ email, onResent }: { email: string; onResent: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const { clock } = useDeviceServices();
  const showToast = useToast();
  const [requestCode, { isLoading }] = useRequestSignInCodeMutation();
  const now = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = SIGN_IN_CODE_RESEND_SECONDS - Math.max(0, Math.floor((now - sentAt) / 1000));

  async function resendCode(): Promise<void> {
    const { error } = await requestCode({ body: { email } });
    if (error) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    setSentAt(clock.now());
    showToast(t('code.resent'), 'success');
    onResent();
  }

  return seconds > 0 ? (
    <Column paddingY="md">
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('code.resendIn', { seconds })}
      </Text>
    </Column>
  ) : (
    <Button variant="text" compact label={t('code.resend')} loading={isLoading} onPress={() => void resendCode()} />
  );
}

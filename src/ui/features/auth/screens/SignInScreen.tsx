import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_MAX_LENGTH, normalizeEmail } from '@rondo/football-rules/input';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestSignInCodeMutation } from '../../../../data/api/endpoints.generated';
import { Button, FormTextField, Screen } from '../../../shared/components';
import { getErrorCode, getErrorMessage, i18n } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { WelcomeHero } from '../components/WelcomeHero';

const signInSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .min(1, i18n.t('auth:signIn.emailRequired'))
    .pipe(z.email(i18n.t('auth:signIn.emailInvalid')).max(EMAIL_MAX_LENGTH, i18n.t('auth:signIn.emailInvalid'))),
});

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const [requestCode] = useRequestSignInCodeMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const submit = handleSubmit(async ({ email }) => {
    const { error } = await requestCode({ body: { email } });
    // CODE_RESEND_TOO_SOON means that this address has just been sent a code, which is still valid.
    if (error && getErrorCode(error) !== 'CODE_RESEND_TOO_SOON') {
      setError('email', { message: getErrorMessage(error) });
    } else {
      navigation.navigate('VerifyCode', { email });
    }
  });

  return (
    <Screen
      header={<></>}
      footer={
        <>
          <FormTextField
            control={control}
            name="email"
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            hint={t('signIn.emailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void submit()}
          />
          <Button
            label={t('signIn.submit')}
            loading={formState.isSubmitting}
            onPress={() => void submit()}
            style={{ marginVertical: 8 }}
          />
        </>
      }
    >
      <WelcomeHero />
    </Screen>
  );
}

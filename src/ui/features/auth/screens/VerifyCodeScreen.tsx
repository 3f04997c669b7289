import { SIGN_IN_CODE_LENGTH } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInMutation } from '../../../../data/api/endpoints.generated';
import { startSession } from '../../../../data/auth/sessionActions';
import { useAppDispatch } from '../../../../data/store/hooks';
import { Button, Column, InlineError, Screen, StackHeader, Text } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useRouteParams } from '../../../shared/navigation';
import { CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = useRouteParams<'VerifyCode'>();
  const dispatch = useAppDispatch();
  const [signIn, { isLoading }] = useSignInMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitCode(submittedCode: string): Promise<void> {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('code.incomplete'));
      return;
    }
    try {
      await dispatch(startSession(await signIn({ body: { email, code: submittedCode } }).unwrap()));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function changeCode(newCode: string): void {
    if (isLoading || (newCode === code && newCode !== '')) {
      return;
    }
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) {
      void submitCode(newCode);
    }
  }

  return (
    <Screen
      scroll
      header={<StackHeader />}
      footer={<Button label={t('code.submit')} loading={isLoading} onPress={() => void submitCode(code)} />}
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t('code.title')}
        </Text>
        <Column accessible>
          <Text color="textSecondary">{t('code.message')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </Column>
      </Column>
      <Column gap="sm" paddingY="sm">
        <CodeInput label={t('code.label')} value={code} hasError={errorMessage !== null} onChange={changeCode} />
        {errorMessage === null ? (
          <Text variant="caption" color="textSecondary">
            {t('code.hint')}
          </Text>
        ) : (
          <InlineError message={errorMessage} />
        )}
      </Column>
      <ResendButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}

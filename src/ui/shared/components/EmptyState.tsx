import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isNetworkError } from '../i18n';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName, type IllustrationTone } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading' | 'variant'>;

interface EmptyStateProps {
  illustration: IllustrationName;
  tone?: IllustrationTone;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { illustration, tone, title, message, action, secondaryAction } = props;
  return (
    <Column align="center" justify="center" gap="lg" paddingX="lg" paddingY="xl" style={{ flexGrow: 1 }}>
      <Illustration name={illustration} tone={tone} />
      <Column gap="sm" style={{ maxWidth: 290 }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="sm" paddingY="sm" style={{ width: '100%', maxWidth: 290 }}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces content that could not be loaded. A network failure shows the offline text. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isNetworkError(error);
  return (
    <EmptyState
      illustration={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'state.offlineTitle' : 'state.errorTitle')}
      message={isOffline ? t('state.offlineMessage') : getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => void onRetry() }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components';
import { useReturnToMatch } from '../hooks/useReturnToMatch';
import { GoLivePage } from './GoLivePage';

const ILLUSTRATIONS = {
  notConfigured: 'access-point-off',
  ended: 'whistle-outline',
  forbidden: 'account-lock-outline',
} as const;

export function UnavailableView({ reason }: { reason: keyof typeof ILLUSTRATIONS }): ReactElement {
  const { t } = useTranslation('goLive');
  const returnToMatch = useReturnToMatch();
  return (
    <GoLivePage>
      <EmptyState
        illustration={ILLUSTRATIONS[reason]}
        title={t(`unavailable.${reason}Title`)}
        message={t(`unavailable.${reason}Message`)}
        action={{ label: t('unavailable.back'), onPress: returnToMatch }}
      />
    </GoLivePage>
  );
}

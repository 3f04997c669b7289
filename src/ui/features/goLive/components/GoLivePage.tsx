import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../../../shared/components';

interface GoLivePageProps {
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of every portrait step. */
export function GoLivePage({ footer, onBack, children }: GoLivePageProps): ReactElement {
  const { t } = useTranslation('goLive');
  return (
    <Screen scroll header={<StackHeader title={t('title')} onBack={onBack} />} footer={footer}>
      {children}
    </Screen>
  );
}

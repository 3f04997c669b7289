import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow } from '../../../shared/components';

export function PendingResult(): ReactElement {
  const { t } = useTranslation('fullTime');
  return (
    <CardList>
      <ListRow icon="shield-check-outline" title={t('pendingTitle')} subtitle={t('pendingMessage')} />
    </CardList>
  );
}

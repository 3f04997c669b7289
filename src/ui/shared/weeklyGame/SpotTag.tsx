import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../components';

export function SpotTag({ freeCount, waitingCount = 0 }: { freeCount: number; waitingCount?: number }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  if (freeCount > 0) {
    return <Tag tone="success" label={t('spots.free', { count: freeCount })} />;
  }
  return <Tag label={waitingCount > 0 ? t('spots.fullWithQueue', { count: waitingCount }) : t('spots.full')} />;
}

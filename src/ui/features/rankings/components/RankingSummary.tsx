import type { RankingScope } from '@rondo/football-rules/ranking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankingPage } from '../../../../data/api/endpoints.generated';
import { Text } from '../../../shared/components';
import { formatNumber } from '../../../shared/i18n';

interface RankingSummaryProps {
  scope: RankingScope;
  summary: RankingPage;
  align: 'left' | 'center';
}

export function RankingSummary({ scope, summary, align }: RankingSummaryProps): ReactElement {
  const { t } = useTranslation('rankings');
  const scopeName = summary.scopeName ?? t(scope === 'friends' ? 'yourCircle' : 'worldwide');
  return (
    <Text variant="bodySmall" color="textSecondary" align={align} numberOfLines={2}>
      {t('summary', { scopeName, count: summary.playerCount, formattedCount: formatNumber(summary.playerCount) })}
    </Text>
  );
}

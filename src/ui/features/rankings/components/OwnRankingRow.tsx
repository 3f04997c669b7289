import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { RankingPage } from '../../../../data/api/endpoints.generated';
import { Pressable } from '../../../shared/components';
import { formatOrdinal } from '../../../shared/i18n';
import { RankingRowContent } from './RankingRow';

const PinnedRow = styled(Pressable)`
  margin: ${({ theme }) => theme.spacing.sm}px;
  padding: 0 ${({ theme }) => theme.spacing.sm}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export function OwnRankingRow({ summary, onPress }: { summary: RankingPage; onPress: () => void }): ReactElement {
  const { t } = useTranslation('rankings');
  const { ownEntry, pointsBehind } = summary;

  function getSubtitle(): string {
    if (pointsBehind === null) {
      return t('ownRow.leading');
    }
    const rank = formatOrdinal(ownEntry.rank - 1);
    return pointsBehind === 0 ? t('ownRow.level', { rank }) : t('ownRow.behind', { rank, count: pointsBehind });
  }

  const label = t('ownRow.label', { rank: formatOrdinal(ownEntry.rank), rating: ownEntry.rating });
  return (
    <PinnedRow role="button" label={label} accessibilityHint={getSubtitle()} onPress={onPress}>
      <RankingRowContent entry={ownEntry} subtitle={getSubtitle()} subtitleLineCount={2} />
    </PinnedRow>
  );
}

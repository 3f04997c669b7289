import { useScrollToTop } from '@react-navigation/native';
import type { RankingScope } from '@rondo/football-rules/ranking';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankingEntry } from '../../../../data/api/endpoints.generated';
import { Button, Column, PagedList, Row } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { useRanking } from '../hooks/useRanking';
import { FewPlayersState } from './FewPlayersState';
import { OwnRankingRow } from './OwnRankingRow';
import { Podium } from './Podium';
import { RankingRow } from './RankingRow';
import { RankingSkeleton } from './RankingSkeleton';
import { RankingSummary } from './RankingSummary';

const ROW_COUNT_ABOVE_OWN_ROW = 3;

export function RankingTable({ scope }: { scope: RankingScope }): ReactElement {
  const { t } = useTranslation('rankings');
  const list = useRef<FlashListRef<RankingEntry>>(null);
  useScrollToTop(list);
  const [anchorRank, setAnchorRank] = useState<number | null>(null);
  const { query, summary, podiumEntries, rowEntries, loadPreviousPage } = useRanking({ scope, anchorRank });
  const isOwnEntry = (entry: RankingEntry): boolean => entry.userId === summary?.ownEntry.userId;
  const ownRowIndex = rowEntries.findIndex(isOwnEntry);
  const isAnchored = anchorRank !== null;
  const hasSinglePlayer = summary?.playerCount === 1;

  function jumpToOwnEntry(ownEntry: RankingEntry): void {
    if (podiumEntries.some(isOwnEntry)) {
      list.current?.scrollToTop({ animated: true });
    } else if (ownRowIndex >= 0) {
      void list.current?.scrollToIndex({ index: ownRowIndex, viewPosition: 0.5, animated: true });
    } else {
      setAnchorRank(ownEntry.rank);
    }
  }

  return (
    <>
      {summary && isAnchored && (
        <Row justify="space-between" style={{ paddingLeft: SPACING.lg, paddingRight: SPACING.xs }}>
          <RankingSummary scope={scope} summary={summary} align="left" />
          <Button variant="text" compact icon="arrow-up" label={t('backToTop')} onPress={() => setAnchorRank(null)} />
        </Row>
      )}
      <Column flex>
        <PagedList
          // initialScrollIndex applies on mount only, so an anchored list remounts when its rows arrive.
          key={isAnchored && rowEntries.length > 0 ? anchorRank : 'top'}
          ref={list}
          grouped
          query={query}
          items={rowEntries}
          getKey={entry => entry.userId}
          renderItem={entry => <RankingRow entry={entry} isOwn={isOwnEntry(entry)} />}
          header={
            summary && podiumEntries.length > 0 ? (
              <>
                {!isAnchored && <RankingSummary scope={scope} summary={summary} align="center" />}
                {!hasSinglePlayer && <Podium entries={podiumEntries} />}
              </>
            ) : null
          }
          empty={<FewPlayersState scope={scope} hasSinglePlayer={hasSinglePlayer} />}
          skeleton={<RankingSkeleton hasPodium={!isAnchored} />}
          initialScrollIndex={
            isAnchored && ownRowIndex > ROW_COUNT_ABOVE_OWN_ROW ? ownRowIndex - ROW_COUNT_ABOVE_OWN_ROW : undefined
          }
          onStartReached={isAnchored ? loadPreviousPage : undefined}
        />
      </Column>
      {summary && <OwnRankingRow summary={summary} onPress={() => jumpToOwnEntry(summary.ownEntry)} />}
    </>
  );
}

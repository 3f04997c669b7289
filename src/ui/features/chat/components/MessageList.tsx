import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { NO_CONNECTION_CODE } from '../../../../data/chat/unsentMessagesSlice';
import { Button, Column, Text, useCurrentTime, type PagedQueryResult } from '../../../shared/components';
import { formatRelativeDay } from '../../../shared/i18n';
import { SPACING } from '../../../shared/theme';
import type { ThreadEntry } from '../model/threadEntries';
import { MessageBubble } from './MessageBubble';
import { MessageMenu } from './MessageMenu';
import { SendFailure } from './SendFailure';

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs } });

// Holds the position while the user reads history, and follows new messages near the end.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function DayLabel({ time }: Pick<ThreadEntry, 'time'>): ReactElement {
  const now = useCurrentTime();
  return (
    <Column paddingY="md">
      <Text variant="captionStrong" color="textSecondary" align="center">
        {formatRelativeDay(time, now)}
      </Text>
    </Column>
  );
}

/** `entries` is newest first, and the list is inverted, so it opens at the latest message. */
export function MessageList({ entries, query }: { entries: ThreadEntry[]; query: PagedQueryResult }): ReactElement {
  const { t } = useTranslation('chat');
  const listRef = useRef<FlatList<ThreadEntry>>(null);
  const [menu, setMenu] = useState<{ entry: ThreadEntry; visible: boolean } | null>(null);
  const loadEarlier = (): void => void query.fetchNextPage?.();

  // Messages that wait for a connection share one notice, under the newest.
  const newestWaitingEntry = entries.find(entry => entry.errorCode === NO_CONNECTION_CODE);
  const hasOwnNotice = (entry: ThreadEntry): boolean =>
    entry.errorCode !== NO_CONNECTION_CODE || entry === newestWaitingEntry;

  const sendingId = entries[0]?.status === 'sending' ? entries[0].id : null;
  useEffect(() => {
    if (sendingId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [sendingId]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        renderItem={({ item: entry }) => (
          <Column paddingY="xxs">
            {entry.isFirstOfDay && <DayLabel time={entry.time} />}
            <MessageBubble entry={entry} onOpenMenu={() => setMenu({ entry, visible: true })} />
            {entry.errorCode !== null && hasOwnNotice(entry) && (
              <SendFailure messageId={entry.id} errorCode={entry.errorCode} />
            )}
          </Column>
        )}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button compact variant="text" label={t('loadEarlier')} loading={query.isFetching} onPress={loadEarlier} />
          ) : undefined
        }
        onEndReached={loadEarlier}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {menu && <MessageMenu key={menu.entry.id} {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}

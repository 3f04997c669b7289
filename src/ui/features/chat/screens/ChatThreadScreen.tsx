import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { selectUnsentMessages } from '../../../../data/chat/unsentMessagesSlice';
import { useThread } from '../../../../data/chat/useThread';
import { useAppSelector } from '../../../../data/store/hooks';
import { Column, EmptyState, FreshnessBanner, QueryFallback, Screen, useIsStale } from '../../../shared/components';
import { formatPlayerName } from '../../../shared/i18n';
import { useRouteParams } from '../../../shared/navigation';
import { ClosedThreadNotice } from '../components/ClosedThreadNotice';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { ThreadHeader } from '../components/ThreadHeader';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useMarkThreadRead } from '../hooks/useMarkThreadRead';
import { buildThreadEntries } from '../model/threadEntries';

export function ChatThreadScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { userId, displayName } = useRouteParams<'ChatThread'>();
  const thread = useThread(userId);
  const isStale = useIsStale(thread);
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const entries = useMemo(
    () => buildThreadEntries(userId, thread.items, unsentMessages),
    [userId, thread.items, unsentMessages],
  );
  useMarkThreadRead(userId, thread.items);
  const { player, canSend = true } = thread.data ?? {};

  return (
    <Screen
      header={<ThreadHeader thread={thread.data} displayName={displayName} />}
      footer={canSend ? <Composer key={userId} recipientId={userId} /> : <ClosedThreadNotice player={player} />}
    >
      {isStale && (
        <Column paddingX="lg" paddingY="sm">
          <FreshnessBanner query={thread} />
        </Column>
      )}
      {entries.length > 0 ? (
        <MessageList key={userId} entries={entries} query={thread} />
      ) : (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
          keyboardShouldPersistTaps="handled"
        >
          {!thread.data && <QueryFallback query={thread} skeleton={<ThreadSkeleton />} />}
          {thread.data?.canSend && (
            <EmptyState
              illustration="message-text-outline"
              title={t('emptyThread.title')}
              message={t('emptyThread.message', { name: formatPlayerName(player?.displayName) })}
            />
          )}
          {!canSend && <EmptyState illustration="message-off-outline" title={t('closedThread.title')} />}
        </ScrollView>
      )}
    </Screen>
  );
}

import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { chatList } from '../../../../data/chat/chatLists';
import { selectUnsentMessages } from '../../../../data/chat/unsentMessagesSlice';
import { useNotificationPermission } from '../../../../data/notifications/notificationPermission';
import { useRealtimeEvent } from '../../../../data/realtime/hooks';
import { useAppSelector } from '../../../../data/store/hooks';
import { EmptyState, IconButton, PagedList, Screen, StackHeader, useCurrentTime } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { NotificationPermissionBanner } from '../../../shared/notifications/NotificationPermissionBanner';
import { ChatRow } from '../components/ChatRow';
import { buildChatSummaries } from '../model/chatSummaries';

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const permission = useNotificationPermission();
  const chats = chatList.useList({});
  useRealtimeEvent('chats:changed', useQueuedRefetch(chats));
  const unsentMessages = useAppSelector(selectUnsentMessages);
  const summaries = useMemo(
    () => (chats.data ? buildChatSummaries(chats.items, unsentMessages) : []),
    [chats.data, chats.items, unsentMessages],
  );
  const openSearch = (): void => navigation.navigate('PlayerSearch', { purpose: 'newChat' });

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          actions={<IconButton icon="square-edit-outline" label={t('newChat')} onPress={openSearch} />}
        />
      }
    >
      <PagedList
        grouped
        query={chats}
        items={summaries}
        getKey={summary => summary.otherUserId}
        renderItem={summary => <ChatRow summary={summary} now={now} />}
        header={permission === 'requestable' && <NotificationPermissionBanner status={permission} />}
        empty={
          <EmptyState
            illustration="message-text-outline"
            title={t('emptyList.title')}
            message={t('emptyList.message')}
            action={{ label: t('emptyList.action'), onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedRefetch } from '../../../../data/api/useQueuedRefetch';
import { chatList } from '../../../../data/chat/chatLists';
import { useNotificationPermission } from '../../../../data/notifications/notificationPermission';
import { useRealtimeEvent } from '../../../../data/realtime/hooks';
import { EmptyState, IconButton, PagedList, Screen, StackHeader, useCurrentTime } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { NotificationPermissionBanner } from '../../../shared/notifications/NotificationPermissionBanner';
import { ChatRow } from '../components/ChatRow';

export function ChatListScreen(): ReactElement {
  const { t } = useTranslation(['chat', 'circle']);
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const permission = useNotificationPermission();
  const chats = chatList.useList({});
  useRealtimeEvent('chats:changed', useQueuedRefetch(chats));
  const openSearch = (): void => navigation.navigate('PlayerSearch');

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
        items={chats.items}
        getKey={chat => chat.id}
        renderItem={chat => <ChatRow chat={chat} now={now} />}
        header={permission === 'requestable' && <NotificationPermissionBanner status={permission} />}
        empty={
          <EmptyState
            illustration="message-text-outline"
            title={t('emptyList.title')}
            message={t('emptyList.message')}
            action={{ label: t('circle:findPlayers'), onPress: openSearch }}
          />
        }
      />
    </Screen>
  );
}

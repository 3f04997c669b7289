import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chat } from '../../../../data/api/endpoints.generated';
import { selectUnsentMessages } from '../../../../data/chat/unsentMessagesSlice';
import { useAppSelector } from '../../../../data/store/hooks';
import { Avatar, Column, CountBadge, Pressable, Row, Text } from '../../../shared/components';
import { formatDateKey, formatDayMonth, formatPlayerName, formatTime } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';

export function ChatRow({ chat, now }: { chat: Chat; now: number }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const { otherUserId, player, unreadCount } = chat;
  const { senderId, sentAt, text } = chat.lastMessage;
  const failedMessage = useAppSelector(state =>
    selectUnsentMessages(state).find(message => message.recipientId === otherUserId && message.errorCode !== null),
  );
  const name = formatPlayerName(player?.displayName);
  const isUnread = unreadCount > 0;
  const storedPreview = senderId === otherUserId ? text : t('ownPreview', { text });
  const preview = (failedMessage ? t('unsentPreview', { text: failedMessage.text }) : storedPreview).replace(
    /\s+/g,
    ' ',
  );
  const previewColor = isUnread ? 'text' : 'textSecondary';
  const label = `${name}, ${preview}`;

  return (
    <Pressable
      role="button"
      label={isUnread ? t('common:unreadLabel', { label, count: unreadCount }) : label}
      onPress={() => navigation.navigate('ChatThread', { userId: otherUserId })}
    >
      <Row gap="md" padding="md">
        <Avatar name={player?.displayName ?? null} photoUrl={player?.photoUrl} size={46} />
        <Column flex gap="xxs">
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} style={{ flex: 1 }}>
              {name}
            </Text>
            <Text variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? 'primary' : 'textSecondary'}>
              {formatDateKey(sentAt) === formatDateKey(now) ? formatTime(sentAt) : formatDayMonth(sentAt)}
            </Text>
          </Row>
          <Row gap="sm">
            <Text
              variant="bodySmall"
              color={failedMessage ? 'danger' : previewColor}
              numberOfLines={1}
              style={{ flex: 1 }}
            >
              {preview}
            </Text>
            {isUnread && <CountBadge count={unreadCount} />}
          </Row>
        </Column>
      </Row>
    </Pressable>
  );
}

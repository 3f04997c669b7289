import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCirclePlayerQuery } from '../../../../data/api/endpoints.generated';
import { selectDraft } from '../../../../data/chat/unsentMessagesSlice';
import { useAppSelector } from '../../../../data/store/hooks';
import { Avatar, Column, CountBadge, Pressable, Row, Text } from '../../../shared/components';
import { formatDateKey, formatPlayerName, formatRelativeDay, formatTime, i18n } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import type { ColorName } from '../../../shared/theme';
import type { ChatSummary } from '../model/chatSummaries';

function describePreview(
  { otherUserId, chat, unsentMessage }: ChatSummary,
  draft: string,
): { text: string; color: ColorName } {
  if (unsentMessage?.errorCode) {
    return { text: i18n.t('chat:unsentPreview', { text: unsentMessage.text }), color: 'danger' };
  }
  if (unsentMessage || !chat) {
    return { text: i18n.t('chat:ownPreview', { text: unsentMessage?.text ?? '' }), color: 'textSecondary' };
  }
  const { senderId, text } = chat.lastMessage;
  const isUnread = chat.unreadCount > 0;
  if (draft !== '' && !isUnread) {
    return { text: i18n.t('chat:draftPreview', { text: draft }), color: 'primary' };
  }
  return {
    text: senderId === otherUserId ? text : i18n.t('chat:ownPreview', { text }),
    color: isUnread ? 'text' : 'textSecondary',
  };
}

export function ChatRow({ summary, now }: { summary: ChatSummary; now: number }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useAppNavigation();
  const { otherUserId, chat, unsentMessage } = summary;
  const draft = useAppSelector(state => selectDraft(state, otherUserId).trim());
  const { currentData: recipient } = useGetCirclePlayerQuery(chat ? skipToken : { id: otherUserId });
  const player = chat ? chat.player : recipient;
  const name = chat ? formatPlayerName(player?.displayName) : (player?.displayName ?? t('newChat'));
  const time = unsentMessage?.createdAt ?? chat?.lastMessage.sentAt ?? now;
  const unreadCount = chat?.unreadCount ?? 0;
  const isUnread = unreadCount > 0;
  const preview = describePreview(summary, draft);
  const previewText = preview.text.replace(/\s+/g, ' ');
  const label = `${name}, ${previewText}`;

  return (
    <Pressable
      role="button"
      label={isUnread ? t('common:unreadLabel', { label, count: unreadCount }) : label}
      onPress={() => navigation.navigate('ChatThread', { userId: otherUserId, displayName: name })}
    >
      <Row gap="md" padding="md">
        <Avatar name={player?.displayName ?? null} photoUrl={player?.photoUrl} size={46} />
        <Column flex gap="xxs">
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} style={{ flex: 1 }}>
              {name}
            </Text>
            <Text variant={isUnread ? 'captionStrong' : 'caption'} color={isUnread ? 'primary' : 'textSecondary'}>
              {formatDateKey(time) === formatDateKey(now) ? formatTime(time) : formatRelativeDay(time, now)}
            </Text>
          </Row>
          <Row gap="sm">
            <Text variant="bodySmall" color={preview.color} numberOfLines={1} style={{ flex: 1 }}>
              {previewText}
            </Text>
            {isUnread && <CountBadge count={unreadCount} />}
          </Row>
        </Column>
      </Row>
    </Pressable>
  );
}

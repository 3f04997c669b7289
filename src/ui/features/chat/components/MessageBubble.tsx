import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { NO_CONNECTION_CODE } from '../../../../data/chat/unsentMessagesSlice';
import { Icon, Pressable, Row, Text, type IconName } from '../../../shared/components';
import { formatTime } from '../../../shared/i18n';
import type { ThreadEntry } from '../model/threadEntries';

const STATUS_ICONS: Record<Exclude<ThreadEntry['status'], 'received'>, IconName> = {
  sending: 'clock-outline',
  failed: 'alert-circle-outline',
  sent: 'check',
  read: 'check-all',
};

const Bubble = styled(Pressable)<{ $isOwn: boolean }>`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: flex-end;
  align-content: center;
  justify-content: flex-end;
  align-self: ${({ $isOwn }) => ($isOwn ? 'flex-end' : 'flex-start')};
  column-gap: ${({ theme }) => theme.spacing.sm}px;
  max-width: 82%;
  padding: 8px 13px;
  border-width: 1px;
  border-radius: 18px;
  border-bottom-left-radius: ${({ $isOwn }) => ($isOwn ? 18 : 5)}px;
  border-bottom-right-radius: ${({ $isOwn }) => ($isOwn ? 5 : 18)}px;
  border-color: ${({ theme: { colors, isDark }, $isOwn }) => ($isOwn || isDark ? colors.transparent : colors.border)};
  background-color: ${({ theme: { colors }, $isOwn }) => ($isOwn ? colors.ownMessage : colors.surface)};
`;

export function MessageBubble({ entry, onOpenMenu }: { entry: ThreadEntry; onOpenMenu: () => void }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { text, status } = entry;
  const isOwn = status !== 'received';
  const isWaiting = entry.errorCode === NO_CONNECTION_CODE;
  const time = formatTime(entry.time);
  const label = isOwn ? `${t('ownPreview', { text })}, ${time}, ${t(`status.${status}`)}` : `${text}, ${time}`;
  return (
    <Bubble role="button" label={label} onPress={onOpenMenu} onLongPress={onOpenMenu} $isOwn={isOwn}>
      <Text color={isOwn ? 'white' : 'text'} style={{ flexGrow: 1, maxWidth: '100%' }}>
        {text}
      </Text>
      <Row gap="xs">
        <Text variant="caption" color={isOwn ? 'white' : 'textSecondary'}>
          {time}
        </Text>
        {isOwn && <Icon name={STATUS_ICONS[isWaiting ? 'sending' : status]} size={15} color="white" />}
      </Row>
    </Bubble>
  );
}

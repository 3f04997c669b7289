import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUnreadCounts } from '../../../../data/notifications/unreadCounts';
import {
  Button,
  Card,
  Column,
  CountBadge,
  Icon,
  Pressable,
  Row,
  Text,
  type IconName,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

interface ShortcutProps {
  icon: IconName;
  label: string;
  count?: number;
  onPress: () => void;
}

const IconDisc = styled.View`
  align-items: center;
  justify-content: center;
  width: 36px;
  height: 36px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

function Shortcut({ icon, label, count = 0, onPress }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      label={count > 0 ? t('unreadLabel', { label, count }) : label}
      onPress={onPress}
      style={{ flex: 1 }}
    >
      <Card padding="md" gap="sm">
        <Row align="flex-start" justify="space-between">
          <IconDisc>
            <Icon name={icon} size={20} color="onPrimarySoft" />
          </IconDisc>
          {count > 0 && <CountBadge count={count} />}
        </Row>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Card>
    </Pressable>
  );
}

export function CircleShortcuts(): ReactElement {
  const { t } = useTranslation(['circle', 'weeklyGame']);
  const navigation = useAppNavigation();
  const { messageCount, requestCount } = useUnreadCounts();
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Shortcut
          icon="message-text"
          label={t('shortcuts.chats')}
          count={messageCount}
          onPress={() => navigation.navigate('ChatList')}
        />
        <Shortcut icon="shield-half-full" label={t('shortcuts.teams')} onPress={() => navigation.navigate('Teams')} />
        <Shortcut
          icon="account-plus"
          label={t('shortcuts.requests')}
          count={requestCount}
          onPress={() => navigation.navigate('ConnectionRequests')}
        />
      </Row>
      <Row gap="sm">
        <Button
          flex
          compact
          variant="secondary"
          icon="soccer-field"
          label={t('weeklyGame:games.title')}
          onPress={() => navigation.navigate('OpenGames')}
        />
        <Button
          flex
          compact
          variant="secondary"
          icon="account-heart-outline"
          label={t('weeklyGame:guests.title')}
          onPress={() => navigation.navigate('Guests')}
        />
      </Row>
    </Column>
  );
}

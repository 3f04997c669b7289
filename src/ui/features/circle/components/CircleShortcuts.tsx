import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUnreadCounts } from '../../../../data/notifications/unreadCounts';
import { CountBadge, Icon, Pressable, Row, Text, type IconName } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

interface ShortcutProps {
  icon: IconName;
  label: string;
  /** Replaces `label` on screen, where that is wider than a fifth of the row. */
  shortLabel?: string;
  count?: number;
  onPress: () => void;
}

const IconTile = styled.View`
  align-items: center;
  justify-content: center;
  width: 48px;
  height: 48px;
  margin-bottom: 6px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

const BadgeAnchor = styled.View`
  position: absolute;
  top: -5px;
  right: -5px;
`;

function Shortcut({ icon, label, shortLabel = label, count = 0, onPress }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      label={count > 0 ? t('unreadLabel', { label, count }) : label}
      onPress={onPress}
      style={{ flex: 1, alignItems: 'center' }}
    >
      <IconTile>
        <Icon name={icon} size={24} color="onPrimarySoft" />
        {count > 0 && (
          <BadgeAnchor>
            <CountBadge count={count} />
          </BadgeAnchor>
        )}
      </IconTile>
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15} adjustsFontSizeToFit>
        {shortLabel}
      </Text>
    </Pressable>
  );
}

export function CircleShortcuts(): ReactElement {
  const { t } = useTranslation(['circle', 'weeklyGame']);
  const navigation = useAppNavigation();
  const { messageCount, requestCount } = useUnreadCounts();
  return (
    <Row align="flex-start">
      <Shortcut
        icon="message-text"
        label={t('shortcuts.chats')}
        count={messageCount}
        onPress={() => navigation.navigate('ChatList')}
      />
      <Shortcut
        icon="account-plus"
        label={t('shortcuts.requests')}
        count={requestCount}
        onPress={() => navigation.navigate('ConnectionRequests')}
      />
      <Shortcut icon="shield-half-full" label={t('shortcuts.teams')} onPress={() => navigation.navigate('Teams')} />
      <Shortcut
        icon="soccer-field"
        label={t('weeklyGame:games.title')}
        shortLabel={t('shortcuts.games')}
        onPress={() => navigation.navigate('OpenGames')}
      />
      <Shortcut
        icon="account-heart"
        label={t('weeklyGame:guests.title')}
        onPress={() => navigation.navigate('Guests')}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Notification } from '../../../../data/api/endpoints.generated';
import { useAppDispatch } from '../../../../data/store/hooks';
import { BadgeArtwork } from '../../../shared/badges/BadgeArtwork';
import {
  Avatar,
  Column,
  Icon,
  Pressable,
  Row,
  TeamBadge,
  Text,
  useIsNarrow,
  type IconName,
} from '../../../shared/components';
import { formatTimeAgo } from '../../../shared/i18n';
import { describeNotification, openPath } from '../model/describeNotification';
import { InvitationReply } from './InvitationReply';

const PICTURE_SIZE = 42;

const KIND_ICONS: Partial<Record<Notification['kind'], IconName>> = {
  added_to_lineup: 'tshirt-crew',
  match_moved: 'calendar-edit',
  match_cancelled: 'calendar-remove',
  spot_opened: 'soccer-field',
  spot_confirmed: 'check-circle',
  recorder_assigned: 'clipboard-edit',
  fixture_assigned: 'clipboard-edit',
  fixtures_delayed: 'clock-alert',
  kick_off: 'whistle',
  result: 'flag-checkered',
  result_corrected: 'pencil',
};

const IconDisc = styled.View`
  align-items: center;
  justify-content: center;
  width: ${PICTURE_SIZE}px;
  height: ${PICTURE_SIZE}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

const UnreadDot = styled.View`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

function NotificationPicture({
  notification: { kind, actor, team, badgeKind },
}: {
  notification: Notification;
}): ReactElement {
  if (badgeKind) {
    return <BadgeArtwork kind={badgeKind} size={PICTURE_SIZE} />;
  }
  if (team) {
    return <TeamBadge team={team} size={PICTURE_SIZE} />;
  }
  if (actor && !KIND_ICONS[kind]) {
    return <Avatar name={actor.displayName} photoUrl={actor.photoUrl} size={PICTURE_SIZE} />;
  }
  return (
    <IconDisc>
      <Icon name={KIND_ICONS[kind] ?? 'soccer'} color="onPrimarySoft" />
    </IconDisc>
  );
}

export function NotificationRow({
  notification,
  isNew,
  now,
}: {
  notification: Notification;
  isNew: boolean;
  now: number;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const { title, body, path } = describeNotification(notification);
  const age = formatTimeAgo(notification.createdAt, now);
  const isNarrow = useIsNarrow();
  const ageLabel = (
    <Row gap="sm" paddingY="xxs">
      <Text variant="caption" color={isNew ? 'primary' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {age}
      </Text>
      {isNew && <UnreadDot />}
    </Row>
  );
  return (
    <>
      <Pressable
        role="button"
        label={[title, body, age, ...(isNew ? [t('unread')] : [])].join(', ')}
        onPress={() => dispatch(openPath(path))}
      >
        <Row gap="md" padding="md" align="flex-start">
          <NotificationPicture notification={notification} />
          <Column flex gap="xxs">
            <Row gap="sm" align="flex-start">
              <Text variant="bodyStrong" numberOfLines={3} style={{ flex: 1 }}>
                {title}
              </Text>
              {!isNarrow && ageLabel}
            </Row>
            <Text
              variant="bodySmall"
              color={isNew ? 'text' : 'textSecondary'}
              numberOfLines={notification.kind === 'message' ? 2 : undefined}
            >
              {body}
            </Text>
            {isNarrow && ageLabel}
          </Column>
        </Row>
      </Pressable>
      {notification.kind === 'match_invitation' && notification.match && (
        <InvitationReply matchId={notification.match.id} />
      )}
    </>
  );
}

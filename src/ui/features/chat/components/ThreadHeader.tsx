import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CirclePlayer, ThreadPage } from '../../../../data/api/endpoints.generated';
import { Avatar, Column, Divider, Pressable, Row, StackHeader, Text } from '../../../shared/components';
import { formatPlayerName } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { PlayerMenuButton } from '../../../shared/safety/PlayerMenuButton';

function ProfileLink({ player }: { player: CirclePlayer }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      label={t('openProfile', { name: player.displayName })}
      onPress={() => navigation.navigate('PlayerProfile', { userId: player.id })}
    >
      <Row gap="md">
        <Avatar name={player.displayName} photoUrl={player.photoUrl} size={36} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {player.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {[player.position, player.rating, player.city].join(' · ')}
          </Text>
        </Column>
      </Row>
    </Pressable>
  );
}

interface ThreadHeaderProps {
  thread: ThreadPage | undefined;
  /** The title while there is no `thread`. */
  displayName: string | undefined;
}

export function ThreadHeader({ thread, displayName }: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <>
      {thread?.player ? (
        <StackHeader actions={<PlayerMenuButton userId={thread.player.id} />}>
          <ProfileLink player={thread.player} />
        </StackHeader>
      ) : (
        <StackHeader title={thread ? formatPlayerName(null) : (displayName ?? t('threadTitle'))} />
      )}
      <Divider />
    </>
  );
}

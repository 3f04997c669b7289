import type { ReactElement } from 'react';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { PlayerActions } from '../../../shared/circle/PlayerActions';
import { StackHeader } from '../../../shared/components';
import { useRouteParams } from '../../../shared/navigation';
import { PlayerMenuButton } from '../../../shared/safety/PlayerMenuButton';
import { ProfileView } from '../components/ProfileView';

export function PlayerProfileScreen(): ReactElement {
  const { userId } = useRouteParams<'PlayerProfile'>();
  const isOwnProfile = useCurrentUser().id === userId;
  return (
    <ProfileView
      key={userId}
      userId={userId}
      header={<StackHeader actions={<PlayerMenuButton userId={userId} />} />}
      actions={!isOwnProfile && <PlayerActions userId={userId} />}
    />
  );
}

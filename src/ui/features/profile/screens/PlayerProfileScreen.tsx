import { useState, type ReactElement } from 'react';
import { useGetPlayerQuery } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { PlayerActions } from '../../../shared/circle/PlayerActions';
import { StackHeader } from '../../../shared/components';
import { useRouteParams } from '../../../shared/navigation';
import { PlayerMenuButton } from '../../../shared/safety/PlayerMenuButton';
import { ShareButton } from '../../../shared/sharing';
import { ProfileView } from '../components/ProfileView';

export function PlayerProfileScreen(): ReactElement {
  const { userId } = useRouteParams<'PlayerProfile'>();
  const isOwnProfile = useCurrentUser().id === userId;
  const { currentData: player } = useGetPlayerQuery({ id: userId });
  const [isNameHidden, setIsNameHidden] = useState(false);
  const headerActions = (
    <>
      {player?.displayName ? <ShareButton kind="players" id={userId} name={player.displayName} /> : null}
      <PlayerMenuButton userId={userId} />
    </>
  );
  return (
    <ProfileView
      key={userId}
      userId={userId}
      header={<StackHeader title={isNameHidden ? player?.displayName : undefined} actions={headerActions} />}
      onNameHiddenChange={setIsNameHidden}
      actions={!isOwnProfile && <PlayerActions userId={userId} />}
    />
  );
}

import type { ReactElement } from 'react';
import { StackHeader } from '../../../shared/components';
import { useRouteParams } from '../../../shared/navigation';
import { ProfileView } from '../components/ProfileView';

export function PlayerProfileScreen(): ReactElement {
  const { userId } = useRouteParams<'PlayerProfile'>();
  return <ProfileView key={userId} userId={userId} header={<StackHeader />} />;
}

import type { ReactElement } from 'react';
import { useGetAccountQuery } from '../../data/api/endpoints.generated';
import { useMessageSender } from '../../data/chat/useMessageSender';
import { useKnownPlayers } from '../../data/knownPlayers/useKnownPlayers';
import { useRecorderAssignmentSync } from '../../data/matches';
import { useImageQueueSender } from '../../data/media/useImageQueueSender';
import { useOwnTeamsPrefetch } from '../../data/teams/useOwnTeamsPrefetch';
import { useWeeklyGameSync } from '../../data/weeklyGame/useWeeklyGameSync';
import { NotificationEffects } from '../features/notifications/components/NotificationEffects';

/** Runs the hooks that must stay active on every screen while a user is signed in. */
export function SignedInEffects(): ReactElement {
  useGetAccountQuery();
  useImageQueueSender();
  useKnownPlayers();
  useMessageSender();
  useOwnTeamsPrefetch();
  useRecorderAssignmentSync();
  useWeeklyGameSync();
  return <NotificationEffects />;
}

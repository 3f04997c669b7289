import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAvailabilityQuery, type Availability, type Match } from '../../../data/api/endpoints.generated';
import { EmptyState, getQueryData, ListSkeleton, QueryFallback } from '../components';
import { InvitationGroups } from './InvitationGroups';
import { InviteSheet } from './InviteSheet';
import { OrganiserActions, OrganiserSettings } from './OrganiserControls';
import { SpotsCard, SpotsCardSkeleton } from './SpotsCard';

const SKELETON = (
  <>
    <SpotsCardSkeleton />
    <ListSkeleton />
  </>
);

/** The replies to a scheduled match. Its organiser can also start the list here. */
export function AvailabilityTab({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const query = useGetAvailabilityQuery(match.hasAvailability ? { id: match.id } : skipToken);
  const availability = getQueryData<Availability>(query);
  const [isInviting, setIsInviting] = useState(false);
  const isOrganiser = match.permissions.isRecorder;
  const startInviting = (): void => setIsInviting(true);

  return (
    <>
      {!match.hasAvailability && (
        <EmptyState
          illustration="account-group-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          secondaryAction={{ label: t('empty.action'), icon: 'account-plus-outline', onPress: startInviting }}
        />
      )}
      {match.hasAvailability && !availability && <QueryFallback query={query} skeleton={SKELETON} />}
      {availability && (
        <>
          <SpotsCard match={match} availability={availability} />
          {isOrganiser && <OrganiserActions match={match} availability={availability} onInvite={startInviting} />}
          {isOrganiser && <OrganiserSettings match={match} availability={availability} />}
          <InvitationGroups match={match} invitations={availability.invitations} />
        </>
      )}
      {isOrganiser && (
        <InviteSheet
          match={match}
          invitations={availability?.invitations ?? []}
          visible={isInviting}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}

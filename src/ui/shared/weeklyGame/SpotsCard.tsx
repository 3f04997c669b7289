import { countFreeSpots } from '@rondo/football-rules/weeklyGame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { Availability, Match } from '../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../data/auth/useCurrentUser';
import { Avatar, Card, Column, Divider, Row, Skeleton, Text, useChangeAnnouncement } from '../components';
import { formatOrdinal } from '../i18n';
import { RADIUS } from '../theme';
import { ReplyButtons } from './ReplyButtons';
import { SpotTag } from './SpotTag';

const SPOT_SIZE = 38;
const MAX_SPOTS_PER_ROW = 7;

const FreeSpot = styled.View`
  width: ${SPOT_SIZE}px;
  height: ${SPOT_SIZE}px;
  border-radius: ${SPOT_SIZE / 2}px;
  border-width: 1.5px;
  border-style: dashed;
  border-color: ${({ theme }) => theme.colors.borderStrong};
`;

/** One circle for each spot, in rows of equal length. */
function SpotGrid({
  playerLimit,
  players,
}: {
  playerLimit: number;
  players: Availability['invitations'];
}): ReactElement {
  const columnCount = Math.ceil(playerLimit / Math.ceil(playerLimit / MAX_SPOTS_PER_ROW));
  return (
    <Row aria-hidden wrap style={{ rowGap: 8 }}>
      {Array.from({ length: playerLimit }, (_, index) => {
        const player = players[index];
        return (
          <Column key={index} align="center" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
            {player ? <Avatar name={player.name} photoUrl={player.photoUrl} size={SPOT_SIZE} /> : <FreeSpot />}
          </Column>
        );
      })}
    </Row>
  );
}

/** How full the match is, and the viewer's own reply. */
export function SpotsCard({ match, availability }: { match: Match; availability: Availability }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const currentUser = useCurrentUser();
  const { playerLimit, invitations } = availability;
  const players = invitations.filter(({ status }) => status === 'in');
  const queue = invitations.filter(({ status }) => status === 'waiting');
  const freeCount = countFreeSpots(playerLimit, invitations);
  const ownStatus = invitations.find(({ userId }) => userId === currentUser.id)?.status;
  const status = ownStatus ?? (match.permissions.isRecorder ? 'invited' : null);
  const ordinal = formatOrdinal(queue.findIndex(({ userId }) => userId === currentUser.id) + 1);
  const spotsLabel = t('spots.label', { inCount: players.length, playerLimit });
  const statusText = t(`reply.status.${status ?? 'none'}`, { ordinal });
  useChangeAnnouncement(`${statusText} ${spotsLabel}`);
  return (
    <Card gap="md">
      <Row gap="sm" justify="space-between">
        <Row role="img" accessible aria-label={spotsLabel} align="baseline">
          <Text variant="numberLarge">{players.length}</Text>
          <Text variant="number" color="textSecondary">
            {t('spots.limit', { playerLimit })}
          </Text>
        </Row>
        <SpotTag freeCount={freeCount} waitingCount={queue.length} />
      </Row>
      <SpotGrid playerLimit={playerLimit} players={players} />
      <Divider />
      <Text variant="label">{statusText}</Text>
      <ReplyButtons matchId={match.id} status={status} isFull={freeCount === 0} />
    </Card>
  );
}

export function SpotsCardSkeleton(): ReactElement {
  const spotRow = (
    <Row justify="space-around">
      {[0, 1, 2, 3, 4].map(index => (
        <Skeleton key={index} width={SPOT_SIZE} height={SPOT_SIZE} radius={RADIUS.pill} />
      ))}
    </Row>
  );
  return (
    <Card gap="md">
      <Skeleton width={64} height={36} />
      {spotRow}
      {spotRow}
      <Divider />
      <Skeleton width="50%" height={14} />
      <Skeleton height={44} radius={RADIUS.control} />
    </Card>
  );
}

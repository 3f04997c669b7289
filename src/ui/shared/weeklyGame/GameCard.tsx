import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Game } from '../../../data/api/endpoints.generated';
import { Card, Column, Icon, ProgressBar, Row, Skeleton, Text } from '../components';
import { formatMatchFormat, MatchBackdrop, MatchRow } from '../match';
import { RADIUS } from '../theme';
import { ReplyButtons } from './ReplyButtons';
import { SpotTag } from './SpotTag';

function VenueLine({ venue }: { venue: string | null }): ReactElement | null {
  return venue === null ? null : (
    <Row gap="xs">
      <Icon name="map-marker-outline" size={16} color="textSecondary" />
      <Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
        {venue}
      </Text>
    </Row>
  );
}

/** An invitation or an open game, which the player can answer without opening it. */
export function GameCard({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const { match, venue, organiserName, playerLimit, inCount, ownStatus } = game;
  return (
    <Card padding="none">
      <Column>
        <MatchBackdrop match={match} />
        <MatchRow match={match} />
      </Column>
      <Column gap="md" padding="md">
        <Column gap="xxs">
          <Text variant="label" numberOfLines={2}>
            {t('games.organisedBy', { format: formatMatchFormat(match.format), name: organiserName })}
          </Text>
          <VenueLine venue={venue} />
        </Column>
        <Row gap="md">
          <Column flex>
            <ProgressBar progress={inCount / playerLimit} label={t('spots.label', { inCount, playerLimit })} />
          </Column>
          <SpotTag freeCount={playerLimit - inCount} />
        </Row>
        <ReplyButtons matchId={match.id} status={ownStatus} isFull={inCount >= playerLimit} />
      </Column>
    </Card>
  );
}

export function GameCardSkeleton(): ReactElement {
  return (
    <Card gap="md" padding="md">
      <Row gap="md" justify="center" paddingY="sm">
        <Skeleton width="25%" height={12} />
        <Skeleton width={56} height={26} />
        <Skeleton width="25%" height={12} />
      </Row>
      <Skeleton width="60%" height={14} />
      <Skeleton width="45%" height={12} />
      <Skeleton height={6} />
      <Skeleton height={44} radius={RADIUS.control} />
    </Card>
  );
}

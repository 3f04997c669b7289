import { PLAYER_POSITIONS } from '@rondo/football-rules/input';
import { SIDES, type Side } from '@rondo/football-rules/lineup';
import { INITIAL_RATING } from '@rondo/football-rules/rating';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invitation, Match, Split } from '../../../../data/api/endpoints.generated';
import {
  Avatar,
  Card,
  Column,
  Icon,
  Row,
  Tag,
  TeamBadge,
  Text,
  useChangeAnnouncement,
  useIsNarrow,
} from '../../../shared/components';
import { MatchBackdrop, OddsBar } from '../../../shared/match';

interface SplitViewProps {
  match: Match;
  split: Split;
  /** The split that was shown before, to mark the players who have changed sides. */
  previousSplit: Split | undefined;
}

function SideSummary({ match, split, side }: Omit<SplitViewProps, 'previousSplit'> & { side: Side }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  return (
    <Column flex align="center" gap="xxs">
      <TeamBadge team={match[side]} size={48} />
      <Text variant="label" align="center" numberOfLines={2} style={{ flexGrow: 1 }}>
        {match[side].name}
      </Text>
      <Text variant="numberLarge">{Math.round(split[side].averageRating)}</Text>
      <Text variant="caption" color="textSecondary" align="center">
        {t('balance.average')}
      </Text>
    </Column>
  );
}

function PlayerLine({ player, hasMoved }: { player: Invitation; hasMoved: boolean }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const isNarrow = useIsNarrow();
  const { name, photoUrl, position, userId, rating } = player;
  const details = `${position} · ${userId === null ? t('guest') : rating}`;
  const label = [name, details, ...(hasMoved ? [t('balance.moved')] : [])].join(', ');
  return (
    <Row role="listitem" accessible aria-label={label} gap="sm">
      {!isNarrow && <Avatar name={name} photoUrl={photoUrl} size={32} />}
      <Column flex>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Row gap="xs">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
          {hasMoved && <Icon name="swap-horizontal" size={16} color="primary" />}
        </Row>
      </Column>
    </Row>
  );
}

function sortByPosition(players: readonly Invitation[]): Invitation[] {
  return PLAYER_POSITIONS.flatMap(position => players.filter(player => player.position === position));
}

export function SplitView({ match, split, previousSplit }: SplitViewProps): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const gap = Math.abs(Math.round(split.home.averageRating) - Math.round(split.away.averageRating));
  const gapText = t('balance.gap', { count: gap });
  useChangeAnnouncement(gapText);
  const hasGuest = SIDES.some(side => split[side].players.some(({ userId }) => userId === null));
  const isShort = SIDES.some(side => split[side].players.length < match.format);
  const notes = [
    t('balance.oddsNote'),
    hasGuest && t('balance.guestNote', { rating: INITIAL_RATING }),
    isShort && t('balance.shortNote'),
  ];
  const hasMoved = (side: Side, { id }: Invitation): boolean =>
    previousSplit !== undefined && !previousSplit[side].players.some(other => other.id === id);
  return (
    <>
      <Card gap="md">
        <MatchBackdrop match={match} />
        <Row gap="sm" align="stretch">
          <SideSummary match={match} split={split} side="home" />
          <SideSummary match={match} split={split} side="away" />
        </Row>
        <Column align="center">
          <Tag tone="success" icon="scale-balance" label={gapText} />
        </Column>
        <OddsBar match={match} odds={split.odds} />
      </Card>
      <Row gap="sm" align="stretch">
        {SIDES.map(side => (
          <Card key={side} role="list" aria-label={match[side].name} flex gap="md" padding="md">
            {sortByPosition(split[side].players).map(player => (
              <PlayerLine key={player.id} player={player} hasMoved={hasMoved(side, player)} />
            ))}
          </Card>
        ))}
      </Row>
      <Column gap="xs">
        {previousSplit && (
          <Row aria-hidden gap="xs" justify="center">
            <Icon name="swap-horizontal" size={16} color="primary" />
            <Text variant="caption" color="textSecondary">
              {t('balance.moved')}
            </Text>
          </Row>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {notes.filter(Boolean).join(' ')}
        </Text>
      </Column>
    </>
  );
}

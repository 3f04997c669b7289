import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, Preview, Spotlight } from '../../../../../data/api/endpoints.generated';
import { Avatar, CardList, ListRow, Row, Section, TeamBadge, Text } from '../../../../shared/components';
import { getParticipantName } from '../../../../shared/match';
import { useAppNavigation } from '../../../../shared/navigation';
import { describeSpotlight } from './previewText';

function SpotlightRow({ match, spotlight }: { match: Match; spotlight: Spotlight }): ReactElement {
  const { t } = useTranslation('preview');
  const navigation = useAppNavigation();
  const { userId, rating, shirtNumber } = spotlight;
  const team = match[spotlight.side];
  const name =
    spotlight.name ??
    getParticipantName(
      { participantId: spotlight.playerId, userId, shirtNumber, guestName: null, starter: true, slot: null },
      [],
    );
  const reason = describeSpotlight(spotlight.reason);
  const label = [name, team.name, reason, rating !== null && t('spotlightRating', { rating })];
  const hasProfile = userId !== null && spotlight.name !== null;
  return (
    <ListRow
      title={name}
      subtitle={reason}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      leading={<Avatar name={spotlight.name} photoUrl={spotlight.photoUrl} size={44} />}
      trailing={
        <Row gap="sm">
          <TeamBadge team={team} size={22} />
          <Text
            variant="number"
            color={rating === null ? 'textSecondary' : 'text'}
            align="right"
            style={{ minWidth: 40 }}
          >
            {rating ?? '–'}
          </Text>
        </Row>
      }
      onPress={hasProfile ? () => navigation.push('PlayerProfile', { userId }) : undefined}
    />
  );
}

export function SpotlightList({ match, preview }: { match: Match; preview: Preview }): ReactElement {
  const { t } = useTranslation('preview');
  const { spotlights, unannouncedSides } = preview;
  return (
    <Section title={t('playersToWatch')}>
      {spotlights.length > 0 && (
        <CardList>
          {spotlights.map(spotlight => (
            <SpotlightRow key={spotlight.playerId} match={match} spotlight={spotlight} />
          ))}
        </CardList>
      )}
      {unannouncedSides
        .filter(side => match.lineups[side] === null)
        .map(side => (
          <Text key={side} variant="caption" color="textSecondary">
            {t(spotlights.some(spotlight => spotlight.side === side) ? 'pickedFromRoster' : 'notAnnounced', {
              team: match[side].name,
            })}
          </Text>
        ))}
    </Section>
  );
}

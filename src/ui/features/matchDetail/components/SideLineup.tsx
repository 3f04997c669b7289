import {
  getFormationSlots,
  GOALKEEPER_SLOT,
  type Lineup,
  type Participant,
  type Side,
} from '@rondo/football-rules/lineup';
import { computePlayerStatistics } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Avatar, CardList, Column, ListRow, Pressable, Row, Section, Text } from '../../../shared/components';
import {
  formatEventKind,
  getParticipantName,
  Pitch,
  PitchSlot,
  PlayerToken,
  type MatchRecord,
} from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { getSideColors } from '../../../shared/theme';
import { getCardKind, RowMarks, TokenMarks, type PlayerRecord } from './PlayerMarks';

interface SideLineupProps {
  match: MatchRecord;
  side: Side;
  lineup: Lineup;
}

/** One side's starters on the pitch, and its bench. A registered player opens their profile. */
export function SideLineup({ match, side, lineup }: SideLineupProps): ReactElement {
  const { t } = useTranslation('matchDetail');
  const { pitch } = useTheme();
  const navigation = useAppNavigation();
  const slots = getFormationSlots(lineup.formation);
  const statistics = computePlayerStatistics(match);
  const substitutes = lineup.participants.filter(participant => !participant.starter);
  const substitutedIds = match.events.flatMap(event =>
    event.type === 'sub' && !event.undone ? [event.offId, event.onId] : [],
  );

  const describePlayer = (participant: Participant) => {
    const { participantId, userId } = participant;
    const name = getParticipantName(participant, match.players);
    const player = match.players.find(listed => listed.userId === userId);
    const {
      goals = 0,
      assists = 0,
      yellowCards = 0,
      sentOff = false,
    } = statistics.find(row => row.participantId === participantId) ?? {};
    const record: PlayerRecord = {
      goals,
      assists,
      yellowCards,
      sentOff,
      wasSubstituted: substitutedIds.includes(participantId),
    };
    const cardKind = getCardKind(record);
    const label = [
      name,
      goals > 0 && t('lineups.goals', { count: goals }),
      assists > 0 && t('lineups.assists', { count: assists }),
      cardKind && formatEventKind(cardKind),
      record.wasSubstituted && formatEventKind('sub'),
    ]
      .filter(Boolean)
      .join(', ');
    const openProfile = player?.displayName
      ? () => navigation.push('PlayerProfile', { userId: player.userId })
      : undefined;
    return { name, player, record, label, openProfile };
  };

  const renderStarter = (participant: Participant): ReactElement => {
    const { name, record, label, openProfile } = describePlayer(participant);
    const color = participant.slot === GOALKEEPER_SLOT ? pitch.goalkeeper : getSideColors(match.home, match.away)[side];
    const token = (
      <PlayerToken name={name} shirtNumber={participant.shirtNumber} color={color}>
        <TokenMarks record={record} />
      </PlayerToken>
    );
    return openProfile ? (
      <Pressable role="button" label={label} onPress={openProfile}>
        {token}
      </Pressable>
    ) : (
      <Column role="img" accessible aria-label={label}>
        {token}
      </Column>
    );
  };

  const renderSubstitute = (participant: Participant): ReactElement => {
    const { name, player, record, label, openProfile } = describePlayer(participant);
    return (
      <ListRow
        key={participant.participantId}
        title={name}
        subtitle={participant.guestName ? t('lineups.guest') : undefined}
        accessibilityLabel={label}
        leading={
          <Row gap="md">
            <Text variant="numberSmall" color="textSecondary" align="center" style={{ minWidth: 20 }}>
              {participant.shirtNumber}
            </Text>
            <Avatar name={player?.displayName ?? participant.guestName} photoUrl={player?.photoUrl} size={34} />
          </Row>
        }
        trailing={<RowMarks record={record} />}
        onPress={openProfile}
      />
    );
  };

  return (
    <>
      <Pitch>
        {slots.map(slot => {
          const starter = lineup.participants.find(participant => participant.slot === slot.slot);
          return (
            <PitchSlot key={slot.slot} slot={slot} slots={slots}>
              {starter && renderStarter(starter)}
            </PitchSlot>
          );
        })}
        <Text variant="numberSmall" color="white" style={{ position: 'absolute', left: 20, bottom: 16 }}>
          {lineup.formation}
        </Text>
      </Pitch>
      {substitutes.length > 0 && (
        <Section title={t('lineups.bench')}>
          <CardList>{substitutes.map(renderSubstitute)}</CardList>
        </Section>
      )}
    </>
  );
}

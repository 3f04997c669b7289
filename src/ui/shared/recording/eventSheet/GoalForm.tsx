import { GOAL_TAGS, isOwnGoal, listEligiblePlayers, type GoalDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Row, Section, Toggle } from '../../components';
import { findShortParticipantName } from '../../match';
import { SPACING } from '../../theme';
import { toggleGoalTag } from './eventDraft';
import type { EventFormProps } from './formProps';
import { PlayerGrid } from './PlayerGrid';

const NO_ASSIST = '';

export function GoalForm({ match, details: goal, eventId, onChange }: EventFormProps<GoalDetails>): ReactElement {
  const { t } = useTranslation(['recording', 'match']);
  const players = listEligiblePlayers(match, goal.side, 'scorer', eventId);
  const isOwn = isOwnGoal(goal);
  const assistOptions = players
    .filter(player => player.participantId !== goal.playerId)
    .map(player => ({
      value: player.participantId,
      label: findShortParticipantName(match, player.participantId) ?? '',
    }));

  return (
    <>
      {players.length > 0 && (
        <PlayerGrid
          title={isOwn ? t('sheet.ownGoalScorer', { team: match[goal.side].name }) : t('sheet.scorer')}
          match={match}
          players={players}
          allowsUnknown
          selectedId={eventId ? goal.playerId : (goal.playerId ?? undefined)}
          onSelect={playerId =>
            onChange({ ...goal, playerId, assistId: goal.assistId === playerId ? null : goal.assistId }, 'save')
          }
        />
      )}
      {!isOwn && players.length > 0 && (
        <Section title={t('sheet.assist')}>
          <ChipGroup
            scroll
            label={t('sheet.assist')}
            options={[{ value: NO_ASSIST, label: t('sheet.noAssist') }, ...assistOptions]}
            value={goal.assistId ?? NO_ASSIST}
            onChange={value => onChange({ ...goal, assistId: value === NO_ASSIST ? null : value })}
          />
        </Section>
      )}
      <Section title={t('sheet.tags')}>
        <Row wrap style={{ columnGap: SPACING.sm }}>
          {GOAL_TAGS.map(tag => (
            <Chip
              key={tag}
              label={t(`match:tag.${tag}`)}
              selected={goal.tags.includes(tag)}
              disabled={isOwn && tag !== 'own_goal'}
              onPress={() => onChange(toggleGoalTag(goal, tag))}
            />
          ))}
        </Row>
      </Section>
      <Toggle
        label={t('sheet.golazo')}
        icon="star-shooting"
        color="golazo"
        value={goal.golazo}
        disabled={isOwn}
        onChange={golazo => onChange({ ...goal, golazo })}
      />
    </>
  );
}

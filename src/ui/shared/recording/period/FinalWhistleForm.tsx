import { removeParticipant, SIDES } from '@rondo/football-rules/lineup';
import { listUnusedSubstitutes, type MatchAction, type Score } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Button, Chip, Row, Section, Text, useSheetDiscardGuard } from '../../components';
import { getParticipantName, RatedNotice, Scoreboard } from '../../match';
import { SPACING } from '../../theme';
import type { PeriodFormProps } from './formProps';
import { ShootoutFields } from './ShootoutFields';
import { useShootoutInput } from './useShootoutInput';

function removeAbsentees({ lineups }: Match, absentIds: string[]): Match['lineups'] {
  return {
    home: lineups.home && absentIds.reduce(removeParticipant, lineups.home),
    away: lineups.away && absentIds.reduce(removeParticipant, lineups.away),
  };
}

function listFinishActions(match: Match, lineups: Match['lineups'], shootout: Score | null): MatchAction[] {
  const changedSides = SIDES.filter(
    side => lineups[side]?.participants.length !== match.lineups[side]?.participants.length,
  );
  return [
    // The shoot-out goes first, because the rules can refuse it and nothing else should have changed by then.
    ...(shootout || match.shootout ? [{ kind: 'recordShootout', shootout } as const] : []),
    ...changedSides.map(side => ({ kind: 'changeLineup', side, lineup: lineups[side] }) as const),
    { kind: 'finish' },
  ];
}

export function FinalWhistleForm({ match, issue, onSaved }: PeriodFormProps): ReactElement {
  const { t } = useTranslation('recording');
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const shootout = useShootoutInput(match, match.score);
  const [isSaving, setIsSaving] = useState(false);
  const unusedSubstitutes = SIDES.flatMap(side => listUnusedSubstitutes(match, side));
  const lineups = removeAbsentees(match, absentIds);
  useSheetDiscardGuard(absentIds.length > 0 || shootout.isChanged);

  const toggleAbsent = (id: string): void =>
    setAbsentIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));

  async function finishMatch(): Promise<void> {
    if (!shootout.validate()) {
      return;
    }
    setIsSaving(true);
    if (await issue(...listFinishActions(match, lineups, shootout.value))) {
      onSaved();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <>
      <Scoreboard match={match} badgeSize={48} />
      {shootout.isApplicable && (
        <ShootoutFields match={match} value={shootout.value} error={shootout.error} onChange={shootout.setValue} />
      )}
      {unusedSubstitutes.length > 0 && (
        <Section title={t('finalWhistle.absentees')}>
          <Text variant="bodySmall" color="textSecondary">
            {t('finalWhistle.absenteesHint')}
          </Text>
          <Row wrap style={{ columnGap: SPACING.sm }}>
            {unusedSubstitutes.map(player => (
              <Chip
                key={player.participantId}
                label={getParticipantName(player, match.players)}
                icon={absentIds.includes(player.participantId) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                selected={absentIds.includes(player.participantId)}
                onPress={() => toggleAbsent(player.participantId)}
              />
            ))}
          </Row>
        </Section>
      )}
      <RatedNotice match={{ ...match, lineups }} />
      <Button label={t('finalWhistle.confirm')} icon="whistle" loading={isSaving} onPress={() => void finishMatch()} />
    </>
  );
}

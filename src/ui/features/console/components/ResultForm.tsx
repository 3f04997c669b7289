import { SIDES } from '@rondo/football-rules/lineup';
import { GOAL_COUNT_RANGE } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import {
  Button,
  Card,
  Column,
  InlineError,
  Row,
  Screen,
  StackHeader,
  Stepper,
  TeamBadge,
  Text,
  useDiscardGuard,
} from '../../../shared/components';
import { MatchBackdrop, RatedNotice } from '../../../shared/match';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { ShootoutFields, useIssueCommand, useShootoutInput } from '../../../shared/recording';

/** Records a match from its score alone, or corrects the score of a finished one. */
export function ResultForm({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('liveConsole');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const issue = useIssueCommand(match);
  const [isCorrection] = useState(match.status === 'finished');
  const [score, setScore] = useState(match.score);
  const shootout = useShootoutInput(match, score);
  const [isSaving, setIsSaving] = useState(false);
  const allowLeaving = useDiscardGuard(SIDES.some(side => score[side] !== match.score[side]) || shootout.isChanged);

  async function saveResult(): Promise<void> {
    if (!shootout.validate()) {
      return;
    }
    setIsSaving(true);
    if (!(await issue({ kind: 'enterResult', score, shootout: shootout.value }))) {
      setIsSaving(false);
      return;
    }
    allowLeaving();
    if (isCorrection) {
      goBack();
    } else {
      navigation.popTo('FullTime', { matchId: match.id });
    }
  }

  return (
    <Screen
      scroll
      header={<StackHeader title={t(isCorrection ? 'result.correctionTitle' : 'result.title')} />}
      footer={
        <>
          {shootout.error ? <InlineError message={shootout.error} /> : null}
          <Button label={t('result.save')} loading={isSaving} onPress={() => void saveResult()} />
        </>
      }
    >
      <Card paddingX="xs" paddingY="lg">
        <MatchBackdrop match={match} />
        <Row align="stretch">
          {SIDES.map(side => (
            <Column key={side} flex align="center" gap="sm">
              <TeamBadge team={match[side]} size={68} />
              <Text variant="label" align="center" style={{ flexGrow: 1, paddingHorizontal: 8 }}>
                {match[side].name}
              </Text>
              <Stepper
                hideLabel
                label={t('result.goals', { team: match[side].name })}
                {...GOAL_COUNT_RANGE}
                value={score[side]}
                onChange={count => setScore({ ...score, [side]: count })}
              />
            </Column>
          ))}
        </Row>
      </Card>
      {shootout.isApplicable && <ShootoutFields match={match} value={shootout.value} onChange={shootout.setValue} />}
      {!isCorrection && <RatedNotice match={{ ...match, status: 'scheduled' }} />}
      <Text variant="bodySmall" color="textSecondary">
        {t(isCorrection ? 'result.correctionHint' : 'result.hint')}
      </Text>
    </Screen>
  );
}

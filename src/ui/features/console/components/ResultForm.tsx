import { SIDES } from '@rondo/football-rules/lineup';
import { getLeadingSide, GOAL_COUNT_RANGE } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import {
  Button,
  Card,
  Column,
  Row,
  Screen,
  StackHeader,
  Stepper,
  TeamBadge,
  Text,
  useToast,
} from '../../../shared/components';
import { MatchBackdrop, RatedNotice } from '../../../shared/match';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { getInitialShootout, ShootoutFields, useIssueCommand } from '../../../shared/recording';

/** Records a match from its score alone, or corrects the score of a finished one. */
export function ResultForm({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('liveConsole');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const showToast = useToast();
  const issue = useIssueCommand(match);
  const [isCorrection] = useState(match.status === 'finished');
  const [score, setScore] = useState(match.score);
  const [shootout, setShootout] = useState(getInitialShootout(match));
  const [isSaving, setIsSaving] = useState(false);
  const isLevel = getLeadingSide(score) === null;

  async function saveResult(): Promise<void> {
    setIsSaving(true);
    if (!(await issue({ kind: 'enterResult', score, shootout: isLevel ? shootout : null }))) {
      setIsSaving(false);
    } else if (isCorrection) {
      showToast(t('result.corrected'));
      goBack();
    } else {
      navigation.popTo('FullTime', { matchId: match.id });
    }
  }

  return (
    <Screen
      scroll
      header={<StackHeader title={t(isCorrection ? 'result.correctionTitle' : 'result.title')} />}
      footer={<Button label={t('result.save')} loading={isSaving} onPress={() => void saveResult()} />}
    >
      <Card paddingX="xs" paddingY="lg">
        <MatchBackdrop match={match} />
        <Row align="stretch">
          {SIDES.map(side => (
            <Column key={side} flex align="center" gap="sm">
              <TeamBadge team={match[side]} size={68} />
              <Text variant="label" align="center" numberOfLines={2} style={{ flexGrow: 1, paddingHorizontal: 8 }}>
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
      {isLevel && <ShootoutFields match={match} value={shootout} onChange={setShootout} />}
      {!isCorrection && <RatedNotice match={{ ...match, status: 'scheduled' }} />}
      <Text variant="bodySmall" color="textSecondary">
        {t(isCorrection ? 'result.correctionHint' : 'result.hint')}
      </Text>
    </Screen>
  );
}

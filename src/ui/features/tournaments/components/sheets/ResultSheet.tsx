import { SIDES } from '@rondo/football-rules/lineup';
import type { Score } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterFixtureResultMutation, type Fixture } from '../../../../../data/api/endpoints.generated';
import { Card, Sheet, useSheetDiscardGuard, useToast } from '../../../../shared/components';
import { ScoreSteppers, ShootoutFields } from '../../../../shared/recording';
import { getFixtureSide, SubmitButton } from '../../../../shared/tournament';
import type { TournamentSheetProps } from '../../model/overlays';

const NO_GOALS: Score = { home: 0, away: 0 };

function isScoreChanged(score: Score, savedScore: Score | null): boolean {
  return SIDES.some(side => score[side] !== (savedScore ?? NO_GOALS)[side]);
}

function FixtureResultForm({
  tournament,
  fixture,
  onClose,
}: TournamentSheetProps & { fixture: Fixture }): ReactElement {
  const { t } = useTranslation('tournaments');
  const showToast = useToast();
  const [score, setScore] = useState(fixture.score ?? NO_GOALS);
  const [shootout, setShootout] = useState(fixture.shootout ?? NO_GOALS);
  const [enterResult] = useEnterFixtureResultMutation();
  const needsShootout = fixture.stage === 'knockout' && score.home === score.away;
  const isShootoutLevel = needsShootout && shootout.home === shootout.away;
  useSheetDiscardGuard(
    isScoreChanged(score, fixture.score) || (needsShootout && isScoreChanged(shootout, fixture.shootout)),
  );
  const sides = {
    home: getFixtureSide(tournament, fixture, 'home'),
    away: getFixtureSide(tournament, fixture, 'away'),
  };

  const sendResult = (): ReturnType<typeof enterResult> => {
    const { id, homeEntrantId, awayEntrantId } = fixture;
    const body = { score, shootout: needsShootout ? shootout : null, sides: { homeEntrantId, awayEntrantId } };
    return enterResult({ id, body });
  };

  const finishEntry = (): void => {
    onClose();
    showToast(t('result.saved'), 'success');
  };

  return (
    <>
      <Card gap="md" padding="md">
        <ScoreSteppers sides={sides} value={score} onChange={setScore} getLabel={name => t('result.goals', { name })} />
      </Card>
      {needsShootout && (
        <ShootoutFields
          match={{ ...sides, requiresWinner: true }}
          value={shootout}
          onChange={totals => setShootout(totals ?? NO_GOALS)}
        />
      )}
      <SubmitButton
        label={t('result.save')}
        disabled={isShootoutLevel}
        sendRequest={sendResult}
        onSuccess={finishEntry}
      />
    </>
  );
}

export function ResultSheet(props: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const fixture = props.overlay?.kind === 'result' ? props.overlay.fixture : undefined;
  const title = t(fixture?.outcome === 'played' ? 'fixtures.correctResult' : 'fixtures.enterResult');
  return (
    <Sheet visible={fixture !== undefined} title={title} onClose={props.onClose}>
      {fixture && <FixtureResultForm {...props} fixture={fixture} />}
    </Sheet>
  );
}

import { SIDES } from '@rondo/football-rules/lineup';
import { GOAL_COUNT_RANGE, type Score } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnterFixtureResultMutation, type Fixture } from '../../../../../data/api/endpoints.generated';
import { Column, Divider, Row, Sheet, Stepper, TeamBadge, Text, useToast } from '../../../../shared/components';
import { getFixtureSide, SubmitButton } from '../../../../shared/tournament';
import type { TournamentSheetProps } from '../../overlays';

const NO_GOALS: Score = { home: 0, away: 0 };

function ResultForm({ tournament, fixture, onClose }: TournamentSheetProps & { fixture: Fixture }): ReactElement {
  const { t } = useTranslation('tournaments');
  const showToast = useToast();
  const [score, setScore] = useState(fixture.score ?? NO_GOALS);
  const [shootout, setShootout] = useState(fixture.shootout ?? NO_GOALS);
  const [enterResult] = useEnterFixtureResultMutation();
  const needsShootout = fixture.stage === 'knockout' && score.home === score.away;
  const isShootoutLevel = needsShootout && shootout.home === shootout.away;

  const renderSteppers = (
    kind: 'goals' | 'penalties',
    value: Score,
    onChange: (value: Score) => void,
  ): ReactElement[] =>
    SIDES.map(side => {
      const team = getFixtureSide(tournament, fixture, side);
      return (
        <Row key={side} gap="md">
          <TeamBadge team={team} size={kind === 'goals' ? 40 : 28} />
          <Text variant="bodyStrong" numberOfLines={2} style={{ flex: 1 }}>
            {team.name}
          </Text>
          <Stepper
            hideLabel
            label={t(`result.${kind}`, { name: team.name })}
            {...GOAL_COUNT_RANGE}
            value={value[side]}
            onChange={count => onChange({ ...value, [side]: count })}
          />
        </Row>
      );
    });

  const finishEntry = (): void => {
    onClose();
    showToast(t('result.saved'), 'success');
  };

  return (
    <>
      {renderSteppers('goals', score, setScore)}
      {needsShootout && (
        <>
          <Divider />
          <Column gap="xxs">
            <Text role="heading" variant="section">
              {t('result.shootout')}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('result.shootoutHint')}
            </Text>
          </Column>
          {renderSteppers('penalties', shootout, setShootout)}
        </>
      )}
      <SubmitButton
        label={t('result.save')}
        disabled={isShootoutLevel}
        sendRequest={() => enterResult({ id: fixture.id, body: { score, shootout: needsShootout ? shootout : null } })}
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
      {fixture && <ResultForm {...props} fixture={fixture} />}
    </Sheet>
  );
}

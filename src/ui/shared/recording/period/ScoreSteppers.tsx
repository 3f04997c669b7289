import { SIDES } from '@rondo/football-rules/lineup';
import { GOAL_COUNT_RANGE, type Score } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { Row, Stepper, TeamBadge, Text } from '../../components';
import type { MatchSides } from '../../match';

interface ScoreSteppersProps {
  sides: MatchSides;
  value: Score;
  onChange: (score: Score) => void;
  /** Names a side's stepper for screen readers. */
  getLabel: (teamName: string) => string;
}

/** One row for each side, with its badge, its name and a stepper. */
export function ScoreSteppers({ sides, value, onChange, getLabel }: ScoreSteppersProps): ReactElement[] {
  return SIDES.map(side => (
    <Row key={side} gap="sm">
      <TeamBadge team={sides[side]} />
      <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
        {sides[side].name}
      </Text>
      <Stepper
        hideLabel
        label={getLabel(sides[side].name)}
        {...GOAL_COUNT_RANGE}
        value={value[side]}
        onChange={count => onChange({ ...value, [side]: count })}
      />
    </Row>
  ));
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetBracketQuery, type Fixture } from '../../../../../data/api/endpoints.generated';
import { Card, ChipGroup, Column, Row, Skeleton } from '../../../../shared/components';
import { RADIUS } from '../../../../shared/theme';
import { formatKnockoutRound } from '../../../../shared/tournament';
import type { TournamentViewProps } from '../../model/overlays';
import { QueryScrollView } from '../tabs/QueryScrollView';
import { BracketColumns } from './BracketColumns';

function BracketSkeleton(): ReactElement {
  const card = (
    <Card gap="md" padding="md" style={{ borderRadius: RADIUS.control }}>
      <Skeleton width="80%" height={16} />
      <Skeleton width="65%" height={16} />
      <Skeleton width="40%" height={12} />
    </Card>
  );
  return (
    <Row gap="xl">
      <Column flex gap="md">
        {card}
        {card}
      </Column>
      <Column flex>{card}</Column>
    </Row>
  );
}

/** Shows two rounds at a time, so that a bracket of any size keeps readable cards. It opens on the current round. */
function Bracket(props: TournamentViewProps & { fixtures: Fixture[] }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { knockoutRoundCount } = props.tournament;
  const pageCount = Math.max(knockoutRoundCount - 1, 1);
  const currentRound = props.fixtures.find(fixture => fixture.outcome === null)?.round ?? knockoutRoundCount;
  const [firstRound, setFirstRound] = useState(Math.min(currentRound, pageCount));
  const options = Array.from({ length: pageCount }, (_, index) => ({
    value: index + 1,
    label: index + 1 === pageCount ? t('round.lastTwo') : formatKnockoutRound(index + 1, knockoutRoundCount),
  }));
  return (
    <>
      {pageCount > 1 && (
        <ChipGroup scroll label={t('round.label')} options={options} value={firstRound} onChange={setFirstRound} />
      )}
      <BracketColumns {...props} firstRound={firstRound} />
    </>
  );
}

export function BracketTab(props: TournamentViewProps): ReactElement {
  const query = useGetBracketQuery({ id: props.tournament.id });
  return (
    <QueryScrollView query={query} skeleton={<BracketSkeleton />}>
      {({ fixtures }) => <Bracket {...props} fixtures={fixtures} />}
    </QueryScrollView>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fixture, Tournament } from '../../../../../data/api/endpoints.generated';
import { fixtureList } from '../../../../../data/tournaments/lists';
import {
  ChipGroup,
  Column,
  EmptyState,
  GroupedRow,
  PagedList,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../../../shared/components';
import { formatDate, i18n, joinDetails } from '../../../../shared/i18n';
import { MatchListSkeleton } from '../../../../shared/match';
import { SPACING } from '../../../../shared/theme';
import { formatRound } from '../../../../shared/tournament';
import { useFixturePressHandler } from '../../hooks/useFixturePressHandler';
import type { TournamentViewProps } from '../../model/overlays';
import { FixtureRow } from '../FixtureRow';

const FILTERS = ['remaining', 'decided'] as const;

/** A schedule interleaves rounds to rest the teams, so its round-robin fixtures are listed under one title a day. */
function formatSectionTitle({ schedule, format, knockoutRoundCount }: Tournament, fixture: Fixture): string {
  if (schedule && fixture.stage === 'round_robin') {
    return i18n.t(format === 'mixed' ? 'tournaments:round.groupStage' : 'tournaments:format.league');
  }
  return formatRound(fixture, knockoutRoundCount);
}

function formatSectionDate({ schedule }: Tournament, { scheduledAt }: Fixture): string | null {
  return schedule && scheduledAt && formatDate(scheduledAt);
}

function getSectionKey(tournament: Tournament, fixture: Fixture | undefined): string | undefined {
  return fixture && joinDetails(formatSectionTitle(tournament, fixture), formatSectionDate(tournament, fixture));
}

interface FixtureItemProps extends TournamentViewProps {
  fixture: Fixture;
  previousFixture: Fixture | undefined;
  nextFixture: Fixture | undefined;
}

function FixtureItem({ fixture, previousFixture, nextFixture, ...viewProps }: FixtureItemProps): ReactElement {
  const { tournament } = viewProps;
  const onPress = useFixturePressHandler(viewProps, fixture);
  const sectionKey = getSectionKey(tournament, fixture);
  const isFirst = sectionKey !== getSectionKey(tournament, previousFixture);
  return (
    <>
      {isFirst && (
        <Column style={{ marginTop: previousFixture ? SPACING.sm : -SPACING.md }}>
          <SectionHeader
            title={formatSectionTitle(tournament, fixture)}
            trailing={
              <Text variant="bodySmall" color="textSecondary">
                {formatSectionDate(tournament, fixture)}
              </Text>
            }
          />
        </Column>
      )}
      <GroupedRow isFirst={isFirst} isLast={sectionKey !== getSectionKey(tournament, nextFixture)}>
        <FixtureRow tournament={tournament} fixture={fixture} onPress={onPress} />
      </GroupedRow>
    </>
  );
}

export function FixturesTab(props: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { id, status, entrants } = props.tournament;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(status === 'finished' ? 'decided' : 'remaining');
  const [entrantId, setEntrantId] = useState<string>();
  const query = fixtureList.useList({ id, filter, entrantId });
  const { items } = query;
  const entrantOptions = entrants
    .map(entrant => ({ value: entrant.id, label: entrant.name }))
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <PagedList
      query={query}
      items={items}
      getKey={fixture => fixture.id}
      renderItem={(fixture, index) => (
        <FixtureItem {...props} fixture={fixture} previousFixture={items[index - 1]} nextFixture={items[index + 1]} />
      )}
      header={
        <Column gap="sm" paddingY="xs">
          <SegmentedControl
            label={t('fixtures.filterLabel')}
            options={FILTERS.map(value => ({ value, label: t(`fixtures.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          <ChipGroup<string | undefined>
            scroll
            label={t('fixtures.teamLabel')}
            options={[{ value: undefined, label: t('fixtures.allTeams') }, ...entrantOptions]}
            value={entrantId}
            onChange={setEntrantId}
          />
        </Column>
      }
      skeleton={<MatchListSkeleton rowCount={6} />}
      empty={
        <EmptyState
          illustration="whistle-outline"
          title={t(`fixtures.empty.${filter}`)}
          message={t(`fixtures.emptyMessage.${filter}`)}
        />
      }
    />
  );
}

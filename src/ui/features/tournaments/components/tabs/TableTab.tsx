import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetStandingsQuery, type StandingsTable } from '../../../../../data/api/endpoints.generated';
import { Banner, ListSkeleton, SegmentedControl } from '../../../../shared/components';
import { StandingsCard, StandingsLegend, TABLE_MODES, type TableMode } from '../../../../shared/tournament';
import { getEntrantPressHandler, type TournamentViewProps } from '../../model/overlays';
import { QueryScrollView } from './QueryScrollView';

function TieBanners({
  tournament,
  openOverlay,
  table,
}: TournamentViewProps & { table: StandingsTable }): ReactElement[] {
  const { t } = useTranslation('tournaments');
  const { isOrganiser, status } = tournament;
  return table.ties
    .filter(tie => tie.isDecisive || (isOrganiser && status === 'running'))
    .map(({ entrantIds, isDecisive }) => {
      const pickAction = { label: t('tie.title'), onPress: () => openOverlay({ kind: 'tie', entrantIds }) };
      return (
        <Banner
          key={entrantIds.join()}
          tone={isDecisive ? 'warning' : 'info'}
          icon="scale-balance"
          message={t(isOrganiser ? 'tie.organiser' : 'tie.viewer', { teamCount: entrantIds.length })}
          actions={isOrganiser ? [pickAction] : []}
        />
      );
    });
}

export function TableTab(props: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { tournament } = props;
  const query = useGetStandingsQuery({ id: tournament.id });
  const [mode, setMode] = useState<TableMode>('short');
  return (
    <QueryScrollView query={query} skeleton={<ListSkeleton />}>
      {({ tables }) => (
        <>
          <SegmentedControl
            label={t('table.modeLabel')}
            options={TABLE_MODES.map(value => ({ value, label: t(`table.mode.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          {tables.map(table => (
            <Fragment key={table.group}>
              <TieBanners {...props} table={table} />
              <StandingsCard
                tournament={tournament}
                table={table}
                mode={mode}
                getPressHandler={entrant => getEntrantPressHandler(props, entrant)}
              />
            </Fragment>
          ))}
          <StandingsLegend tables={tables} />
        </>
      )}
    </QueryScrollView>
  );
}

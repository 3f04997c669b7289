import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabBar } from '../../../../shared/components';
import type { TournamentViewProps } from '../../model/overlays';
import { BracketTab } from '../bracket/BracketTab';
import { ChampionBanner } from '../ChampionBanner';
import { TournamentHeader } from '../TournamentHeader';
import { FixturesTab } from './FixturesTab';
import { ScorersTab } from './ScorersTab';
import { TableTab } from './TableTab';

const TAB_COMPONENTS = { table: TableTab, bracket: BracketTab, fixtures: FixturesTab, scorers: ScorersTab };

const TABS_BY_FORMAT = {
  league: ['table', 'fixtures', 'scorers'],
  knockout: ['bracket', 'fixtures', 'scorers'],
  mixed: ['table', 'bracket', 'fixtures', 'scorers'],
} as const;

/** A tournament with fixtures. */
export function CompetitionView(props: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { tournament } = props;
  const tabs = TABS_BY_FORMAT[tournament.format];
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>(tabs[0]);
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <Screen header={<TournamentHeader {...props} />}>
      {tournament.status === 'finished' && <ChampionBanner tournament={tournament} />}
      <TabBar
        label={t('tabs.label')}
        options={tabs.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TabContent {...props} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useHasLiveMatchPreview } from '../../../../data/previews/useMatchPreview';
import type { Option } from '../../../shared/components';
import { Timeline } from '../../../shared/match';
import { FixtureTable } from '../../../shared/tournament';
import { AvailabilityTab } from '../../../shared/weeklyGame';
import { DetailsTab } from '../components/DetailsTab';
import { LineupsTab } from '../components/LineupsTab';
import { PreviewTab } from '../components/preview/PreviewTab';

interface MatchTab extends Option<string> {
  content: ReactElement;
}

/** The tabs that the match has in its current state. The first is the default. */
export function useMatchTabs(match: Match): MatchTab[] {
  const { t } = useTranslation(['matchDetail', 'preview', 'tournaments', 'weeklyGame']);
  const isScheduled = match.status === 'scheduled';
  const hasLivePreview = useHasLiveMatchPreview(match);
  const previewTab = { value: 'preview', label: t('preview:tab'), content: <PreviewTab match={match} /> };
  const availabilityTab = {
    value: 'availability',
    label: t('weeklyGame:tab'),
    content: <AvailabilityTab match={match} />,
  };
  const tabs: (MatchTab | false)[] = [
    isScheduled && match.hasAvailability === true && availabilityTab,
    isScheduled && previewTab,
    match.permissions.canEdit && !match.hasAvailability && availabilityTab,
    !isScheduled && { value: 'timeline', label: t('tabs.timeline'), content: <Timeline match={match} /> },
    { value: 'lineups', label: t('tabs.lineups'), content: <LineupsTab match={match} /> },
    hasLivePreview && previewTab,
    match.fixture?.stage === 'round_robin' && {
      value: 'table',
      label: t('tournaments:tabs.table'),
      content: <FixtureTable fixture={match.fixture} />,
    },
    { value: 'details', label: t('tabs.info'), content: <DetailsTab match={match} /> },
  ];
  return tabs.filter(tab => tab !== false);
}

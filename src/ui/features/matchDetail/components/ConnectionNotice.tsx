import { isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import type { MatchResult } from '../../../../data/matches';
import { Banner, FreshnessBanner, useDebouncedValue } from '../../../shared/components';
import { SyncBanner } from '../../../shared/recording';

// A socket that reconnects within this time, as it does at launch and on resume, needs no notice.
const RECONNECTING_DELAY_MS = 1500;

export function ConnectionNotice({ match, query }: { match: Match; query: MatchResult }): ReactElement {
  const { t } = useTranslation('matchDetail');
  const isReconnecting = useDebouncedValue(query.isReconnecting, RECONNECTING_DELAY_MS) && query.isReconnecting;
  if (query.hasUnsentChanges || (match.permissions.isRecordingDevice && isInProgress(match.status))) {
    return <SyncBanner match={match} />;
  }
  if (isReconnecting && isInProgress(match.status)) {
    return <Banner tone="warning" icon="sync" title={t('reconnecting')} message={t('reconnectingMessage')} />;
  }
  return <FreshnessBanner query={query} />;
}

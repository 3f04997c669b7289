import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useMatchQueue } from '../../../../data/outbox/hooks';
import { useIsOnline } from '../../../../data/store/hooks';
import { Banner } from '../../components';
import { countEvents } from './describeEntry';
import { RejectionBanner } from './RejectionBanner';

/** A change that is sent sooner shows no banner, which would otherwise flash after every tap. */
const WAITING_DELAY_MS = 3000;

function useIsTrueFor(value: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(value), value ? durationMs : 0);
    return () => clearTimeout(timeoutId);
  }, [value, durationMs]);
  return value && hasElapsed;
}

/** Says what this phone has not sent yet, and shows a change that the server refused. */
export function SyncBanner({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('recording');
  const isOnline = useIsOnline();
  const { entries = [], rejection } = useMatchQueue(match.id) ?? {};
  const isWaiting = useIsTrueFor(entries.length > 0, WAITING_DELAY_MS);
  const count = countEvents(entries);

  if (rejection) {
    return <RejectionBanner match={match} entries={entries} rejection={rejection} />;
  }
  if (!isOnline) {
    const withoutEvents = t(entries.length > 0 ? 'sync.offlineChanges' : 'sync.offline');
    const message = count > 0 ? t('sync.offlineEvents', { count }) : withoutEvents;
    return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
  }
  const message = count > 0 ? t('sync.waitingEvents', { count }) : t('sync.waitingChanges');
  return isWaiting ? <Banner tone="warning" icon="cloud-sync-outline" message={message} /> : null;
}

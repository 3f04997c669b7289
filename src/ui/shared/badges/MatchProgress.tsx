import type { BadgeKind } from '@rondo/football-rules/badge';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMatchProgressQuery, useMarkBadgeSeenMutation } from '../../../data/api/endpoints.generated';
import { Card, Section } from '../components';
import { RankTiles } from '../rating';
import { BadgeCelebration } from './BadgeCelebration';

function EarnedBadge({ kind }: { kind: BadgeKind }): ReactElement {
  const [markBadgeSeen] = useMarkBadgeSeenMutation();
  useEffect(() => void markBadgeSeen({ kind }), [markBadgeSeen, kind]);
  return <BadgeCelebration kind={kind} />;
}

interface MatchProgressProps {
  matchId: string;
  /** The server's version of the match. */
  matchVersion: number;
}

/** The user's new badges and rank movement from one finished match. It renders nothing when there are none. */
export function MatchProgress({ matchId, matchVersion }: MatchProgressProps): ReactElement {
  const { t } = useTranslation('fullTime');
  // The version is not sent. As part of the cache key, it causes a refetch after a sync or a correction.
  const queryArgs = { id: matchId, matchVersion };
  const { data } = useGetMatchProgressQuery(queryArgs);
  return (
    <>
      {data?.earnedBadgeKinds.map(kind => (
        <EarnedBadge key={kind} kind={kind} />
      ))}
      {data?.ranks && (
        <Section title={t('yourRanking')}>
          <Card paddingX="xs" paddingY="md">
            <RankTiles ranks={data.ranks.after} previousRanks={data.ranks.before} />
          </Card>
        </Section>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TournamentSummary } from '../../../../data/api/endpoints.generated';
import { Card, Column, Icon, Pressable, ProgressBar, Row, Skeleton, Tag, Text } from '../../../shared/components';
import { formatDate, joinDetails } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { RADIUS, SPACING } from '../../../shared/theme';
import { formatOverview } from '../model/tournamentText';
import { FormatEmblem } from './FormatEmblem';

const STATUS_TONES = { draft: 'warning', running: 'success', finished: 'neutral' } as const;

function ProgressLine({ tournament }: { tournament: TournamentSummary }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { status, championName, startsAt, fixtureCount, decidedFixtureCount } = tournament;
  const progressText =
    status === 'draft' ? t('list.draftHint') : t('list.progress', { decidedCount: decidedFixtureCount, fixtureCount });
  return (
    <>
      {status === 'running' && <ProgressBar progress={decidedFixtureCount / fixtureCount} label={progressText} />}
      <Row gap="sm">
        {championName !== null && <Icon name="trophy" size={18} color="golazo" />}
        <Text
          variant={championName === null ? 'caption' : 'label'}
          color={championName === null ? 'textSecondary' : 'text'}
          numberOfLines={2}
          style={{ flex: 1 }}
        >
          {championName ?? joinDetails(startsAt && formatDate(startsAt), progressText)}
        </Text>
        <Tag label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
    </>
  );
}

export function TournamentCard({ tournament }: { tournament: TournamentSummary }): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const overview = formatOverview(tournament);
  return (
    <Pressable
      role="button"
      label={`${tournament.name}, ${overview}, ${t(`status.${tournament.status}`)}`}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
      style={{ marginBottom: SPACING.md }}
    >
      <Card gap="md">
        <Row gap="md">
          <FormatEmblem format={tournament.format} />
          <Column flex gap="xxs">
            <Text variant="section" numberOfLines={2}>
              {tournament.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {overview}
            </Text>
          </Column>
        </Row>
        <ProgressLine tournament={tournament} />
      </Card>
    </Pressable>
  );
}

export function TournamentCardSkeleton(): ReactElement {
  return (
    <Card gap="md">
      <Row gap="md">
        <Skeleton width={44} height={44} radius={RADIUS.control} />
        <Column flex gap="sm">
          <Skeleton width="50%" height={16} />
          <Skeleton width="75%" height={10} />
        </Column>
      </Row>
      <Skeleton height={6} />
      <Skeleton width="45%" height={12} />
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListSplitsQuery,
  useSaveSplitMutation,
  type Match,
  type Split,
} from '../../../../data/api/endpoints.generated';
import { selectDeviceId } from '../../../../data/auth/sessionSlice';
import { useAppSelector } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button, EmptyState, QueryView, Row, Screen, StackHeader, useResultToast } from '../../../shared/components';
import { getErrorCode, getErrorMessage } from '../../../shared/i18n';
import { MatchLoader } from '../../../shared/match';
import { useGoBack, useRouteParams } from '../../../shared/navigation';
import { SplitSkeleton } from '../components/SplitSkeleton';
import { SplitView } from '../components/SplitView';

function SplitChooser({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const goBack = useGoBack();
  const showResult = useResultToast();
  const { haptics } = useDeviceServices();
  const deviceId = useAppSelector(selectDeviceId);
  const query = useListSplitsQuery({ id: match.id });
  const [saveSplit, { isLoading: isSaving }] = useSaveSplitMutation();
  const [skipCount, setSkipCount] = useState(0);
  const splits = query.currentData?.splits ?? [];
  const index = skipCount % splits.length;
  const split = splits[index];

  async function saveLineups({ home, away }: Split): Promise<void> {
    const body = { home: home.players.map(({ id }) => id), away: away.players.map(({ id }) => id) };
    const { error } = await saveSplit({ id: match.id, deviceId, body });
    haptics.trigger(error ? 'error' : 'success');
    showResult(error, t('balance.saved'));
    if (!error) {
      goBack();
    }
  }

  function showNextSplit(): void {
    haptics.trigger('selection');
    setSkipCount(skipCount + 1);
  }

  if (getErrorCode(query.error) === 'PLAYER_COUNT_INVALID') {
    return (
      <Screen scroll header={<StackHeader title={t('balance.title')} />}>
        <EmptyState
          illustration="scale-balance"
          title={t('balance.unavailableTitle')}
          message={getErrorMessage(query.error)}
          action={{ label: t('balance.back'), onPress: goBack }}
        />
      </Screen>
    );
  }

  const subtitle = split && t('balance.subtitle', { index: index + 1, count: splits.length });
  const footer = split && (
    <Row gap="sm" align="stretch">
      <Button
        flex
        variant="secondary"
        label={t('balance.another')}
        disabled={splits.length < 2}
        onPress={showNextSplit}
      />
      <Button flex label={t('balance.save')} loading={isSaving} onPress={() => void saveLineups(split)} />
    </Row>
  );
  const previousSplit = skipCount > 0 ? splits[(skipCount - 1) % splits.length] : undefined;
  return (
    <Screen scroll header={<StackHeader title={t('balance.title')} subtitle={subtitle} />} footer={footer}>
      <QueryView query={query} skeleton={<SplitSkeleton />}>
        {() => split && <SplitView match={match} split={split} previousSplit={previousSplit} />}
      </QueryView>
    </Screen>
  );
}

export function BalanceSidesScreen(): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const { matchId } = useRouteParams<'BalanceSides'>();
  return (
    <MatchLoader matchId={matchId} title={t('balance.title')} skeleton={<SplitSkeleton />}>
      {match => <SplitChooser match={match} />}
    </MatchLoader>
  );
}

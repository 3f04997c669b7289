import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Button, Card, Row, Screen, StackHeader } from '../../../shared/components';
import { formatCompetition, MatchBackdrop, RatedNotice, Scoreboard, Scorers } from '../../../shared/match';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { SyncBanner } from '../../../shared/recording';
import { ShareResultButton } from '../../../shared/sharing';
import { PlayAgainButton } from '../../../shared/weeklyGame';
import { CorrectionButtons } from './CorrectionButtons';
import { PendingResult } from './PendingResult';
import { ResultSummary } from './ResultSummary';

export function FullTimeView({ match, hasUnsentChanges }: { match: Match; hasUnsentChanges: boolean }): ReactElement {
  const { t } = useTranslation(['fullTime', 'common']);
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  return (
    <Screen
      scroll
      header={<StackHeader title={t('title')} subtitle={formatCompetition(match)} />}
      footer={
        <Row gap="sm" align="stretch">
          {match.rated && (
            <Button
              flex
              variant="secondary"
              label={t('rankings')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Rankings' })}
            />
          )}
          <Button flex label={t('common:done')} onPress={goBack} />
        </Row>
      }
    >
      {hasUnsentChanges && <SyncBanner match={match} />}
      <Card gap="md" paddingX="md">
        <MatchBackdrop match={match} />
        <Scoreboard match={match} />
        <Scorers match={match} />
        <ShareResultButton match={match} />
      </Card>
      <RatedNotice match={match} />
      {hasUnsentChanges ? match.rated && <PendingResult /> : <ResultSummary match={match} />}
      {!hasUnsentChanges && <PlayAgainButton variant="secondary" match={match} />}
      <CorrectionButtons match={match} />
    </Screen>
  );
}

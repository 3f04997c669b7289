import { listUserIds } from '@rondo/football-rules/lineup';
import { hasEnded } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { Button, Row } from '../../../shared/components';
import { formatSignedNumber } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { PlayAgainButton } from '../../../shared/weeklyGame';

/** The viewer's next step: set the line-ups, record, read the summary or play again. */
export function MatchActionButtons({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('matchDetail');
  const navigation = useAppNavigation();
  const currentUser = useCurrentUser();
  const { status, lineups, ratingChange, permissions } = match;
  const params = { matchId: match.id };

  if (hasEnded(status)) {
    const isInvolved = permissions.isRecorder || listUserIds(lineups).includes(currentUser.id);
    const label =
      ratingChange === null
        ? t('actions.summary')
        : t('actions.summaryWithRating', { change: formatSignedNumber(ratingChange) });
    return status === 'finished' && (isInvolved || match.rated) ? (
      <Row gap="sm" align="stretch">
        <Button
          flex
          compact
          variant="secondary"
          icon="chart-line"
          label={label}
          onPress={() => navigation.navigate('FullTime', params)}
        />
        <PlayAgainButton flex compact match={match} />
      </Row>
    ) : null;
  }

  const sideWithoutLineup =
    status === 'scheduled' ? permissions.editableLineupSides.find(side => lineups[side] === null) : undefined;
  if (!permissions.isRecorder && !sideWithoutLineup) {
    return null;
  }
  return (
    <Row gap="sm" align="stretch">
      {sideWithoutLineup && (
        <Button
          flex
          compact
          variant={match.hasAvailability ? 'secondary' : 'primary'}
          icon="tshirt-crew"
          label={t('actions.setLineups')}
          onPress={() => navigation.navigate('Lineup', { ...params, side: sideWithoutLineup })}
        />
      )}
      {permissions.isRecorder && (
        <Button
          flex
          compact
          variant={sideWithoutLineup ? 'secondary' : 'primary'}
          icon="whistle"
          label={t(status === 'scheduled' ? 'actions.record' : 'actions.resumeRecording')}
          onPress={() => navigation.navigate('LiveConsole', params)}
        />
      )}
    </Row>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Match } from '../../../../data/api/endpoints.generated';
import { ActionSheet, IconButton, StackHeader } from '../../../shared/components';
import { joinDetails } from '../../../shared/i18n';
import { formatCompetition, formatMatchFormat, formatMatchTitle, MatchBackdrop } from '../../../shared/match';
import { PinScoreToggle } from '../../../shared/notifications/PinScore';
import { useDisputeAction } from '../../../shared/safety/useDisputeAction';
import { useReportAction } from '../../../shared/safety/useReportAction';
import { ShareButton } from '../../../shared/sharing';
import { useMatchMenu } from '../hooks/useMatchMenu';
import { HeaderScore } from './HeaderScore';

interface MatchDetailHeaderProps {
  match: Match;
  /** Shows the score in place of the title. */
  showsScore: boolean;
}

export function MatchDetailHeader({ match, showsScore }: MatchDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMatchMenu(match);
  const disputeAction = useDisputeAction(match);
  const { reportAction, reportSheet } = useReportAction('match', match.id);
  const actions = [...menuActions, disputeAction, !match.permissions.isRecorder && reportAction];
  const subtitle = joinDetails(formatMatchFormat(match.format), match.venue);
  return (
    <View>
      <MatchBackdrop match={match} />
      <StackHeader
        title={showsScore ? undefined : formatCompetition(match)}
        subtitle={showsScore ? undefined : subtitle}
        actions={
          <>
            <PinScoreToggle match={match} />
            <ShareButton kind="matches" id={match.id} name={formatMatchTitle(match)} />
            {actions.some(Boolean) && (
              <IconButton icon="dots-horizontal" label={t('more')} onPress={() => setIsMenuOpen(true)} />
            )}
          </>
        }
      >
        {showsScore && <HeaderScore match={match} />}
      </StackHeader>
      <ActionSheet
        visible={isMenuOpen}
        title={formatMatchTitle(match)}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      {reportSheet}
    </View>
  );
}

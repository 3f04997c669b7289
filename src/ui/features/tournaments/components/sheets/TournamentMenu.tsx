import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Text } from '../../../../shared/components';
import { useReportAction } from '../../../../shared/safety/useReportAction';
import { useOrganiserActions } from '../../hooks/useOrganiserActions';
import type { TournamentSheetProps } from '../../model/overlays';
import { formatOverview } from '../../model/tournamentText';

export function TournamentMenu(props: TournamentSheetProps): ReactElement {
  const { tournament, overlay, openOverlay, onClose } = props;
  const { id, name, status, isOrganiser, organiserName } = tournament;
  const { t } = useTranslation('tournaments');
  const organiserActions = useOrganiserActions(props);
  const { reportAction, reportSheet } = useReportAction('tournament', id);
  return (
    <>
      <ActionSheet
        visible={overlay?.kind === 'menu'}
        title={name}
        onClose={onClose}
        actions={[
          status !== 'draft' && {
            label: t('entrants.title'),
            icon: 'account-group-outline',
            onPress: () => openOverlay({ kind: 'teams' }),
          },
          ...(isOrganiser ? organiserActions : [reportAction]),
        ]}
      >
        <Text variant="bodySmall" color="textSecondary">
          {formatOverview(tournament)}
          {organiserName !== null && `\n${t('organisedBy', { name: organiserName })}`}
        </Text>
      </ActionSheet>
      {reportSheet}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Card } from '../../../../shared/components';
import { joinDetails } from '../../../../shared/i18n';
import { formatRound } from '../../../../shared/tournament';
import { useFixtureActions } from '../../hooks/useFixtureActions';
import type { TournamentSheetProps } from '../../model/overlays';
import { FixtureRow } from '../FixtureRow';

export function FixtureSheet(props: TournamentSheetProps): ReactElement {
  const { tournament, overlay, onClose } = props;
  const { t } = useTranslation('tournaments');
  const listActions = useFixtureActions(props);
  const fixture = overlay?.kind === 'fixture' ? overlay.fixture : undefined;
  const title = joinDetails(
    fixture?.group && t('group', { group: fixture.group }),
    fixture && formatRound(fixture, tournament.knockoutRoundCount),
  );
  return (
    <ActionSheet
      visible={fixture !== undefined}
      title={title}
      onClose={onClose}
      actions={fixture ? listActions(fixture) : []}
    >
      {fixture && (
        <Card padding="none">
          <FixtureRow tournament={tournament} fixture={fixture} onPress={undefined} />
        </Card>
      )}
    </ActionSheet>
  );
}

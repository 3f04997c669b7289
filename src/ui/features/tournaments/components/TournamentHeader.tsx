import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, StackHeader } from '../../../shared/components';
import { ShareButton } from '../../../shared/sharing';
import type { TournamentViewProps } from '../model/overlays';
import { formatOverview } from '../model/tournamentText';

export function TournamentHeader({ tournament, openOverlay }: TournamentViewProps): ReactElement {
  const { t } = useTranslation(['tournaments', 'common']);
  return (
    <StackHeader
      title={tournament.name}
      subtitle={formatOverview(tournament)}
      actions={
        <>
          {tournament.status !== 'draft' && (
            <IconButton
              icon="account-group-outline"
              label={t('entrants.title')}
              onPress={() => openOverlay({ kind: 'teams' })}
            />
          )}
          <ShareButton kind="tournaments" id={tournament.id} name={tournament.name} />
          {tournament.isOrganiser && (
            <IconButton icon="dots-horizontal" label={t('common:more')} onPress={() => openOverlay({ kind: 'menu' })} />
          )}
        </>
      }
    />
  );
}

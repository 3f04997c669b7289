import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, StackHeader, Text, useIsNarrow } from '../../../shared/components';
import { ShareButton } from '../../../shared/sharing';
import type { TournamentViewProps } from '../model/overlays';
import { formatOverview, formatStructure } from '../model/tournamentText';

export function TournamentHeader({ tournament, openOverlay }: TournamentViewProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <StackHeader
      actions={
        <>
          <ShareButton kind="tournaments" id={tournament.id} name={tournament.name} />
          <IconButton icon="dots-horizontal" label={t('more')} onPress={() => openOverlay({ kind: 'menu' })} />
        </>
      }
    >
      <Column paddingY="xs">
        <Text role="heading" variant="section" numberOfLines={2}>
          {tournament.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {isNarrow ? formatStructure(tournament) : formatOverview(tournament)}
        </Text>
      </Column>
    </StackHeader>
  );
}

import { getSeedGroup } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveEntrantMutation } from '../../../../../data/api/endpoints.generated';
import { Button, CardList, EmptyState, IconButton } from '../../../../shared/components';
import { useRunAction } from '../../hooks/useRunAction';
import { getEntrantPressHandler, type TournamentViewProps } from '../../model/overlays';
import { EntrantRow } from '../EntrantRow';

export function DraftEntrants(props: TournamentViewProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const runAction = useRunAction();
  const [removeEntrant] = useRemoveEntrantMutation();
  const { id, isOrganiser, entrants, format, groupsCount } = props.tournament;

  if (entrants.length === 0) {
    const message = t(isOrganiser ? 'entrants.emptyMessage' : 'entrants.noneYet');
    return <EmptyState illustration="tshirt-crew-outline" title={t('entrants.emptyTitle')} message={message} />;
  }
  return (
    <>
      <CardList>
        {entrants.map((entrant, index) => (
          <EntrantRow
            key={entrant.id}
            entrant={entrant}
            ordinal={index + 1}
            subtitle={format === 'mixed' ? t('group', { group: getSeedGroup(index, groupsCount) }) : undefined}
            onPress={getEntrantPressHandler(props, entrant)}
            actions={
              isOrganiser && (
                <IconButton
                  icon="close"
                  color="textSecondary"
                  label={t('entrants.remove', { name: entrant.name })}
                  onPress={() => void runAction(removeEntrant({ id, entrantId: entrant.id }))}
                />
              )
            }
          />
        ))}
      </CardList>
      {isOrganiser && entrants.length > 1 && (
        <Button
          variant="text"
          icon="swap-vertical"
          label={t('entrants.seeding')}
          onPress={() => props.openOverlay({ kind: 'seeding' })}
        />
      )}
    </>
  );
}

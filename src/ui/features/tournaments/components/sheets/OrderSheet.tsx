import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderTieMutation, useSeedEntrantsMutation } from '../../../../../data/api/endpoints.generated';
import { Button, IconButton, Sheet, Text, useSheetDiscardGuard } from '../../../../shared/components';
import { findEntrant, SubmitButton } from '../../../../shared/tournament';
import type { TournamentSheetProps } from '../../model/overlays';
import { EntrantRow } from '../EntrantRow';
import { EntrantList, getEntrantSheetLayout } from './EntrantList';

function moveItem(items: string[], fromIndex: number, toIndex: number): string[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

function shuffleItems(items: string[]): string[] {
  return items
    .map(item => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

function listOrderedIds({ tournament, overlay }: TournamentSheetProps): string[] {
  return overlay?.kind === 'tie' ? overlay.entrantIds : tournament.entrants.map(({ id }) => id);
}

function OrderForm(props: TournamentSheetProps): ReactElement {
  const { tournament, overlay, onClose } = props;
  const { t } = useTranslation('tournaments');
  const isTie = overlay?.kind === 'tie';
  const [initialIds] = useState(listOrderedIds(props));
  const [entrantIds, setEntrantIds] = useState(initialIds);
  useSheetDiscardGuard(entrantIds.some((id, index) => id !== initialIds[index]));
  const [orderTie] = useOrderTieMutation();
  const [seedEntrants] = useSeedEntrantsMutation();
  const entrants = entrantIds.flatMap(id => findEntrant(tournament, id) ?? []);
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t(isTie ? 'tie.message' : 'entrants.seedingMessage')}
      </Text>
      <EntrantList
        entrants={entrants}
        renderEntrant={(entrant, index) => (
          <EntrantRow
            entrant={entrant}
            ordinal={index + 1}
            actions={
              <>
                <IconButton
                  icon="arrow-up"
                  label={t('order.moveUp', { name: entrant.name })}
                  disabled={index === 0}
                  onPress={() => setEntrantIds(moveItem(entrantIds, index, index - 1))}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('order.moveDown', { name: entrant.name })}
                  disabled={index === entrants.length - 1}
                  onPress={() => setEntrantIds(moveItem(entrantIds, index, index + 1))}
                />
              </>
            }
          />
        )}
      />
      <Button
        compact
        variant="secondary"
        icon="shuffle-variant"
        label={t('order.shuffle')}
        onPress={() => setEntrantIds(shuffleItems(entrantIds))}
      />
      <SubmitButton
        label={t('order.save')}
        sendRequest={() => (isTie ? orderTie : seedEntrants)({ id: tournament.id, body: { entrantIds } })}
        onSuccess={onClose}
      />
    </>
  );
}

/** Orders the seeding of a draft, or the teams of a tie. */
export function OrderSheet(props: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const kind = props.overlay?.kind;
  return (
    <Sheet
      {...getEntrantSheetLayout(listOrderedIds(props).length)}
      visible={kind === 'tie' || kind === 'seeding'}
      title={t(kind === 'tie' ? 'tie.title' : 'entrants.seeding')}
      onClose={props.onClose}
    >
      <OrderForm {...props} />
    </Sheet>
  );
}

import { Fragment, type ReactElement } from 'react';
import type { Entrant } from '../../../../../data/api/endpoints.generated';
import { CardList, SheetList, type SheetProps } from '../../../../shared/components';

const MAX_FITTED_ENTRANT_COUNT = 6;

/** A sheet fits itself to a few entrants, and fills the screen with a virtualised list of more. */
export function getEntrantSheetLayout(entrantCount: number): Pick<SheetProps, 'fullHeight' | 'scroll'> {
  const fullHeight = entrantCount > MAX_FITTED_ENTRANT_COUNT;
  return { fullHeight, scroll: !fullHeight };
}

interface EntrantListProps {
  entrants: readonly Entrant[];
  renderEntrant: (entrant: Entrant, index: number) => ReactElement;
}

/** For a `Sheet` that has the props of `getEntrantSheetLayout`. */
export function EntrantList({ entrants, renderEntrant }: EntrantListProps): ReactElement {
  if (getEntrantSheetLayout(entrants.length).fullHeight) {
    return <SheetList items={entrants} getKey={entrant => entrant.id} renderItem={renderEntrant} />;
  }
  return (
    <CardList>
      {entrants.map((entrant, index) => (
        <Fragment key={entrant.id}>{renderEntrant(entrant, index)}</Fragment>
      ))}
    </CardList>
  );
}

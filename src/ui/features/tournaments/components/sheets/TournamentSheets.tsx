import type { ReactElement } from 'react';
import type { TournamentSheetProps } from '../../model/overlays';
import { DelaySheet } from './DelaySheet';
import { EntrantSheet, TeamsSheet, WithdrawalSheet } from './EntrantSheets';
import { FixtureSheet } from './FixtureSheet';
import { OrderSheet } from './OrderSheet';
import { RecorderSheet } from './RecorderSheet';
import { RenameSheet } from './RenameSheet';
import { ResultSheet } from './ResultSheet';
import { TournamentMenu } from './TournamentMenu';

/** Each sheet shows itself for its own kind of `overlay`. */
export function TournamentSheets(props: TournamentSheetProps): ReactElement {
  return (
    <>
      <TournamentMenu {...props} />
      <RenameSheet {...props} />
      <DelaySheet {...props} />
      <OrderSheet {...props} />
      <TeamsSheet {...props} />
      <EntrantSheet {...props} />
      <WithdrawalSheet {...props} />
      <FixtureSheet {...props} />
      <ResultSheet {...props} />
      <RecorderSheet {...props} />
    </>
  );
}

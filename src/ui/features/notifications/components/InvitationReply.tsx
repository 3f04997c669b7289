import type { ReactElement } from 'react';
import { gameList } from '../../../../data/weeklyGame/gameList';
import { Column } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';
import { ReplyButtons } from '../../../shared/weeklyGame';

/** In and Out under an invitation, while its match is among the user's open invitations. */
export function InvitationReply({ matchId }: { matchId: string }): ReactElement | null {
  const game = gameList.useList({ scope: 'invited' }).items.find(({ match }) => match.id === matchId);
  return game ? (
    <Column paddingX="md" style={{ paddingBottom: SPACING.md }}>
      <ReplyButtons matchId={matchId} status={game.ownStatus} isFull={game.inCount >= game.playerLimit} />
    </Column>
  ) : null;
}

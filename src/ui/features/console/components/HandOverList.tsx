import { listParticipants } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useRecorderChange } from '../../../../data/matches';
import { Avatar, CardList, EmptyState, ListRow, useConfirm, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';

interface HandOverListProps {
  match: Match;
  onChosen: () => void;
  onOpenLineups: () => void;
}

export function HandOverList({ match, onChosen, onOpenLineups }: HandOverListProps): ReactElement {
  const { t } = useTranslation('liveConsole');
  const confirm = useConfirm();
  const showToast = useToast();
  const { handOver } = useRecorderChange(match.id);

  const candidates = listParticipants(match.lineups).flatMap(({ userId, side }) => {
    const player = match.players.find(listed => listed.userId === userId && userId !== match.recorder.userId);
    return player?.displayName ? [{ ...player, name: player.displayName, side }] : [];
  });

  async function handOverTo(userId: string, name: string): Promise<void> {
    onChosen();
    const warning = { title: t('handOver.confirmTitle', { name }), message: t('handOver.confirmMessage') };
    if (await confirm({ ...warning, confirmLabel: t('handOver.confirm') })) {
      const result = await handOver(userId);
      showToast(
        result.ok ? t('handOver.done', { name }) : getErrorMessage(result.error),
        result.ok ? 'success' : 'error',
      );
    }
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        illustration="account-switch-outline"
        title={t('handOver.emptyTitle')}
        message={t('handOver.emptyMessage')}
        action={{ label: t('handOver.emptyAction'), onPress: onOpenLineups }}
      />
    );
  }
  return (
    <CardList>
      {candidates.map(({ userId, name, photoUrl, side }) => (
        <ListRow
          key={userId}
          title={name}
          subtitle={match[side].name}
          leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
          onPress={() => void handOverTo(userId, name)}
        />
      ))}
    </CardList>
  );
}

import type { WithdrawalPolicy } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDetachEntrantMutation,
  useSetEntrantWithdrawalMutation,
  type Entrant,
} from '../../../../../data/api/endpoints.generated';
import { ActionSheet, Sheet, Tag, TeamBadge, useConfirm, type SheetAction } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation';
import { useRunAction } from '../../hooks/useRunAction';
import { getEntrantPressHandler, type TournamentSheetProps } from '../../model/overlays';
import { EntrantRow } from '../EntrantRow';
import { EntrantList, getEntrantSheetLayout } from './EntrantList';

export function TeamsSheet(props: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const { entrants } = props.tournament;
  return (
    <Sheet
      {...getEntrantSheetLayout(entrants.length)}
      visible={props.overlay?.kind === 'teams'}
      title={t('entrants.title')}
      onClose={props.onClose}
    >
      <EntrantList
        entrants={entrants}
        renderEntrant={(entrant, index) => (
          <EntrantRow
            entrant={entrant}
            ordinal={index + 1}
            subtitle={entrant.group === null ? undefined : t('group', { group: entrant.group })}
            trailing={entrant.withdrawalPolicy && <Tag tone="error" label={t('entrants.withdrawn')} />}
            onPress={getEntrantPressHandler(props, entrant)}
          />
        )}
      />
    </Sheet>
  );
}

export function EntrantSheet({ tournament, overlay, openOverlay, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setWithdrawal] = useSetEntrantWithdrawalMutation();
  const [detachEntrant] = useDetachEntrantMutation();
  const { id, isOrganiser, status } = tournament;

  const detachTeam = async ({ id: entrantId, name }: Entrant): Promise<void> => {
    const texts = { title: t('entrants.detachTitle', { name }), message: t('entrants.detachMessage') };
    if (await confirm({ ...texts, confirmLabel: t('entrants.detach'), destructive: true })) {
      await runAction(detachEntrant({ id, entrantId }));
    }
  };

  const listActions = (entrant: Entrant): (SheetAction | false)[] => {
    const { teamId, withdrawalPolicy } = entrant;
    return [
      teamId !== null && {
        label: t('entrants.viewTeam'),
        icon: 'shield-outline',
        onPress: () => navigation.push('TeamDetail', { teamId }),
      },
      isOrganiser &&
        withdrawalPolicy !== null && {
          label: t('entrants.reinstate'),
          icon: 'undo',
          onPress: () => void runAction(setWithdrawal({ id, entrantId: entrant.id, body: { policy: null } })),
        },
      isOrganiser &&
        status === 'running' &&
        withdrawalPolicy === null && {
          label: t('entrants.withdraw'),
          icon: 'exit-run',
          destructive: true,
          onPress: () => openOverlay({ kind: 'withdrawal', entrant }),
        },
      entrant.canDetach && {
        label: t('entrants.detach'),
        icon: 'link-variant-off',
        destructive: true,
        onPress: () => void detachTeam(entrant),
      },
    ];
  };

  const entrant = overlay?.kind === 'entrant' ? overlay.entrant : undefined;
  return (
    <ActionSheet
      visible={entrant !== undefined}
      title={entrant?.name ?? ''}
      titleLeading={entrant && <TeamBadge team={entrant} size={32} />}
      onClose={onClose}
      actions={entrant ? listActions(entrant) : []}
    />
  );
}

export function WithdrawalSheet({ tournament, overlay, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const runAction = useRunAction();
  const [setWithdrawal] = useSetEntrantWithdrawalMutation();
  const entrant = overlay?.kind === 'withdrawal' ? overlay.entrant : undefined;

  const createAction = ({ id: entrantId, name }: Entrant, policy: WithdrawalPolicy): SheetAction => ({
    label: t(`withdrawal.${policy}`),
    description: t(`withdrawal.${policy}Description`),
    icon: policy === 'remove_results' ? 'playlist-remove' : 'gift-outline',
    onPress: () =>
      void runAction(setWithdrawal({ id: tournament.id, entrantId, body: { policy } }), t('withdrawal.done', { name })),
  });

  return (
    <ActionSheet
      visible={entrant !== undefined}
      title={t('withdrawal.title', { name: entrant?.name ?? '' })}
      onClose={onClose}
      actions={[
        entrant && createAction(entrant, 'award_remaining'),
        entrant && tournament.format !== 'knockout' && createAction(entrant, 'remove_results'),
      ]}
    />
  );
}

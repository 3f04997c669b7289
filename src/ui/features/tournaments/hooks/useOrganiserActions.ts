import { useTranslation } from 'react-i18next';
import { useDeleteFixturesMutation, useDeleteTournamentMutation } from '../../../../data/api/endpoints.generated';
import { useConfirm, type SheetAction } from '../../../shared/components';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { useRunAction } from './useRunAction';
import type { TournamentViewProps } from '../model/overlays';

export function useOrganiserActions({ tournament, openOverlay }: TournamentViewProps): (SheetAction | false | null)[] {
  const { t } = useTranslation(['tournaments', 'common']);
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [deleteFixtures] = useDeleteFixturesMutation();
  const [deleteTournament] = useDeleteTournamentMutation();
  const { id, name, status, schedule, hasStarted } = tournament;
  const isDraft = status === 'draft';

  const returnToDraft = async (): Promise<void> => {
    const texts = {
      title: t('menu.redrawTitle'),
      message: t('menu.redrawMessage'),
      confirmLabel: t('menu.redrawConfirm'),
    };
    if (await confirm({ ...texts, destructive: true })) {
      await runAction(deleteFixtures({ id }));
    }
  };

  const removeTournament = async (): Promise<void> => {
    const texts = {
      title: t('menu.deleteTitle', { name }),
      message: t('menu.deleteMessage'),
      confirmLabel: t('common:delete'),
    };
    if ((await confirm({ ...texts, destructive: true })) && (await runAction(deleteTournament({ id })))) {
      goBack();
    }
  };

  return [
    status === 'running' &&
      schedule && {
        label: t('menu.delay'),
        icon: 'clock-plus-outline',
        onPress: () => openOverlay({ kind: 'delay' }),
      },
    isDraft && {
      label: t('form.editTitle'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TournamentForm', { tournamentId: id }),
    },
    !isDraft && { label: t('menu.rename'), icon: 'pencil-outline', onPress: () => openOverlay({ kind: 'rename' }) },
    !isDraft &&
      !hasStarted && {
        label: t('menu.redraw'),
        description: t('menu.redrawDescription'),
        icon: 'restart',
        onPress: () => void returnToDraft(),
      },
    !hasStarted && {
      label: t('menu.delete'),
      icon: 'delete-outline',
      destructive: true,
      onPress: () => void removeTournament(),
    },
  ];
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useCreateTeamMutation, useUpdateTeamMutation, type Team } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { imageQueued } from '../../../../data/media/imageQueueSlice';
import { useImageUrl } from '../../../../data/media/useImageUrl';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import type { PickedImage } from '../../../../device/imagePicker';
import { useDiscardGuard } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { createTeamFormSchema, getDefaultValues, type TeamFormValues } from '../model/teamForm';

interface TeamFormModel {
  form: UseFormReturn<TeamFormValues>;
  badgeUrl: string | null;
  changeBadge: (image: PickedImage | null) => void;
  submit: () => void;
}

/** Edits `team`, or creates a team when it is undefined. */
export function useTeamForm(team: Team | undefined): TeamFormModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const storeTeam = useStoreTeam();
  const [createTeam] = useCreateTeamMutation();
  const [updateTeam] = useUpdateTeamMutation();
  const form = useForm({
    resolver: zodResolver(createTeamFormSchema()),
    defaultValues: getDefaultValues(team, useCurrentUser()),
  });

  // Undefined while the badge is unchanged, and null once it has been removed.
  const [newBadge, setNewBadge] = useState<PickedImage | null>();
  const currentBadgeUrl = useImageUrl(team ? { kind: 'teamBadge', teamId: team.id } : null, team?.badgeUrl ?? null);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || newBadge !== undefined);

  async function saveTeam({ firstColour, secondColour, ...values }: TeamFormValues): Promise<void> {
    const body = { ...values, colours: [firstColour, secondColour] };
    const { data: savedTeam, error } = await (team ? updateTeam({ id: team.id, body }) : createTeam({ body }));
    if (!savedTeam) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    storeTeam(savedTeam);
    if (newBadge !== undefined) {
      dispatch(imageQueued({ target: { kind: 'teamBadge', teamId: savedTeam.id }, image: newBadge }));
    }
    allowLeaving();
    if (team) {
      goBack();
    } else {
      navigation.replace('TeamDetail', { teamId: savedTeam.id });
    }
  }

  return {
    form,
    badgeUrl: newBadge === undefined ? currentBadgeUrl : (newBadge?.uri ?? null),
    changeBadge: setNewBadge,
    submit: () => void form.handleSubmit(saveTeam)(),
  };
}

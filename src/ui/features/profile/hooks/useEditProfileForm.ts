import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useUpdateAccountMutation } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { useServerClock } from '../../../../data/store/hooks';
import { useDiscardGuard, useToast } from '../../../shared/components';
import { useGoBack } from '../../../shared/navigation';
import { createProfileSchema, type ProfileBody, type ProfileFormValues } from '../../../shared/profile';

type Availability = { lookingForGame: boolean };

interface EditProfileForm {
  form: UseFormReturn<ProfileFormValues & Availability, unknown, ProfileBody & Availability>;
  error: unknown;
  submit: () => void;
}

export function useEditProfileForm(): EditProfileForm {
  const { t } = useTranslation('profile');
  const { displayName, country, city, cityId, position, birthYear, lookingForGame } = useCurrentUser();
  const clock = useServerClock();
  const goBack = useGoBack();
  const showToast = useToast();
  const [updateAccount, { error }] = useUpdateAccountMutation();

  const schema = useMemo(
    () => createProfileSchema(new Date(clock.now()).getFullYear()).extend({ lookingForGame: z.boolean() }),
    [clock],
  );
  const form: EditProfileForm['form'] = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      displayName,
      location: { country, city, cityId },
      position,
      birthYear: String(birthYear),
      lookingForGame,
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveProfile = form.handleSubmit(async body => {
    const { data: account } = await updateAccount({ body });
    if (account) {
      allowLeaving();
      goBack();
      showToast(t('edit.saved'), 'success');
    }
  });
  return { form, error, submit: () => void saveProfile() };
}

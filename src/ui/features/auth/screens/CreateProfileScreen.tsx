import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateAccountMutation, useGetAccountQuery } from '../../../../data/api/endpoints.generated';
import { useServerClock } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button, InlineError, Screen, StackHeader, Text } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { createProfileSchema, ProfileFields } from '../../../shared/profile';
import { TermsField } from '../components/TermsField';
import { useLeaveSignUp } from '../hooks/useLeaveSignUp';

// The footer lists the invalid fields, because their own errors can be scrolled out of view.
const FIELD_NAMES = ['displayName', 'location', 'position', 'birthYear', 'acceptsTerms'] as const;

export function CreateProfileScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { locale } = useDeviceServices();
  const clock = useServerClock();
  const leaveSignUp = useLeaveSignUp();
  const [createAccount, { error }] = useCreateAccountMutation();
  // The profile can exist already, when the response to an earlier attempt was lost. Each failed attempt refetches this.
  useGetAccountQuery();

  const schema = useMemo(
    () =>
      createProfileSchema(new Date(clock.now()).getFullYear()).extend({
        acceptsTerms: z.boolean().pipe(z.literal(true, t('setup.termsRequired'))),
      }),
    [clock, t],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      displayName: '',
      location: { country: locale.getCountryCode(), city: '', cityId: null },
      position: null,
      birthYear: '',
      acceptsTerms: false,
    },
  });
  const submit = form.handleSubmit(body => createAccount({ body }));
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const invalidFieldLabels = FIELD_NAMES.filter(name => errors[name]).map(name => t(`setup.field.${name}`));

  return (
    <Screen
      scroll
      header={<StackHeader title={t('setup.title')} onBack={leaveSignUp} />}
      footer={
        <>
          {error && <InlineError message={getErrorMessage(error)} />}
          {isSubmitted && invalidFieldLabels.length > 0 && (
            <InlineError message={t('setup.invalidFields', { fields: invalidFieldLabels.join(', ') })} />
          )}
          <Button label={t('setup.submit')} loading={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <Text color="textSecondary">{t('setup.message')}</Text>
      <FormProvider {...form}>
        <ProfileFields />
        <TermsField />
      </FormProvider>
    </Screen>
  );
}

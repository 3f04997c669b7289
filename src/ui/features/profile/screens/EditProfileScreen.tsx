import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, InlineError, Screen, StackHeader, Text, Toggle } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { ProfileFields } from '../../../shared/profile';
import { ProfilePhotoField } from '../components/ProfilePhotoField';
import { useEditProfileForm } from '../hooks/useEditProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { form, error, submit } = useEditProfileForm();
  return (
    <Screen
      scroll
      header={<StackHeader title={t('editProfile')} />}
      footer={
        <>
          {error !== undefined && <InlineError message={getErrorMessage(error)} />}
          <Button label={t('common:save')} loading={form.formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <ProfilePhotoField />
      <Card padding="md">
        <Controller
          control={form.control}
          name="lookingForGame"
          render={({ field }) => (
            <Toggle
              label={t('lookingForGame')}
              description={t('edit.lookingForGameDetail')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <Text variant="caption" color="textSecondary">
        {t('edit.moveNote')}
      </Text>
    </Screen>
  );
}

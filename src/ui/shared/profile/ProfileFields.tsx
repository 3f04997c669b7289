import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../components';
import { CityPicker } from './CityPicker';
import { CountryPicker } from './CountryPicker';
import { PositionPicker } from './PositionPicker';
import type { ProfileFormValues } from './profileForm';

/** The fields of `createProfileSchema`. It must be inside react-hook-form's `FormProvider`. */
export function ProfileFields(): ReactElement {
  const { t } = useTranslation('auth');
  const { control } = useFormContext<ProfileFormValues>();
  const location = useController({ control, name: 'location' });
  const position = useController({ control, name: 'position' });
  const selectCountry = (country: string): void => {
    if (country !== location.field.value.country) {
      location.field.onChange({ country, city: '', cityId: null });
    }
  };
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        placeholder={t('fields.displayNamePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <CountryPicker value={location.field.value.country} onChange={selectCountry} />
      <CityPicker
        value={location.field.value}
        onChange={location.field.onChange}
        error={location.fieldState.error?.message}
      />
      <PositionPicker
        label={t('fields.position')}
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label={t('fields.birthYear')}
        placeholder={t('fields.birthYearPlaceholder')}
        hint={t('fields.birthYearHint')}
        inputMode="numeric"
        maxLength={4}
      />
    </>
  );
}

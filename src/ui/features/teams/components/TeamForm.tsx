import { normalizeSingleLineText } from '@rondo/football-rules/input';
import { normalizeShortName, suggestShortName, TEAM_SHORT_NAME_LENGTH } from '@rondo/football-rules/team';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import { Banner, Button, Column, FormTextField, Row, Screen, StackHeader, TeamBadge } from '../../../shared/components';
import { ImageField } from '../../../shared/media';
import { CityPicker, CountryPicker } from '../../../shared/profile';
import { useTeamForm } from '../hooks/useTeamForm';
import { ColorPicker } from './ColorPicker';

export function TeamForm({ team }: { team?: Team }): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const { form, badgeUrl, changeBadge, submit } = useTeamForm(team);
  const { control, formState } = form;
  const { name, shortName, firstColour, secondColour } = form.watch();
  const location = useController({ control, name: 'location' });

  // The short name follows the name until the user types one of their own.
  const syncShortName = (newName: string): void => {
    if (shortName === '' || shortName === suggestShortName(name)) {
      form.setValue('shortName', suggestShortName(newName), { shouldValidate: formState.isSubmitted });
    }
  };
  const selectCountry = (country: string): void => {
    if (country !== location.field.value.country) {
      location.field.onChange({ country, city: '', cityId: null });
    }
  };
  const badge = {
    name: normalizeSingleLineText(name),
    shortName: normalizeShortName(shortName) || t('form.defaultBadgeText'),
    colours: [firstColour, secondColour],
    badgeUrl,
  };
  // The city field is last and takes no focus, so its error can be out of view.
  const footerError = formState.errors.root?.message ?? location.fieldState.error?.message;

  return (
    <Screen
      scroll
      header={<StackHeader title={t(team ? 'editTeam' : 'form.createTitle')} />}
      footer={
        <>
          {footerError ? <Banner tone="error" message={footerError} /> : null}
          <Button label={t(team ? 'common:save' : 'createTeam')} loading={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <ImageField label={t('form.badge')} hasImage={badgeUrl !== null} onChange={changeBadge}>
        <TeamBadge team={badge} size={96} />
      </ImageField>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormTextField
            control={control}
            name="name"
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={syncShortName}
          />
        </Column>
        <Column style={{ width: 104 }}>
          <FormTextField
            control={control}
            name="shortName"
            label={t('form.shortName')}
            placeholder={t('form.shortNamePlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={TEAM_SHORT_NAME_LENGTH.max}
          />
        </Column>
      </Row>
      <ColorPicker
        label={t('form.firstColour')}
        value={firstColour}
        onChange={colour => form.setValue('firstColour', colour, { shouldDirty: true })}
      />
      <ColorPicker
        label={t('form.secondColour')}
        value={secondColour}
        onChange={colour => form.setValue('secondColour', colour, { shouldDirty: true })}
      />
      <CountryPicker value={location.field.value.country} onChange={selectCountry} />
      <CityPicker
        label={t('form.city')}
        value={location.field.value}
        onChange={location.field.onChange}
        error={location.fieldState.error?.message}
      />
    </Screen>
  );
}

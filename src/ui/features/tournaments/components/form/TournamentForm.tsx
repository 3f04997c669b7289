import { TOURNAMENT_NAME_LENGTH } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateTournamentMutation,
  useUpdateTournamentMutation,
  type Tournament,
} from '../../../../../data/api/endpoints.generated';
import {
  Button,
  FormTextField,
  InlineError,
  Screen,
  StackHeader,
  Text,
  useDiscardGuard,
} from '../../../../shared/components';
import { getErrorMessage } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import {
  clampFormValues,
  DEFAULT_FORM_VALUES,
  getFormValues,
  validateTournamentName,
  type TournamentFormValues,
} from '../../model/tournamentForm';
import { formatPlan } from '../../model/tournamentText';
import { MatchDayFields } from './MatchDayFields';
import { StructureFields } from './StructureFields';

/** Edits `tournament`, which must be a draft, or creates one. */
export function TournamentForm({ tournament }: { tournament?: Tournament }): ReactElement {
  const { t } = useTranslation(['tournaments', 'common']);
  const navigation = useAppNavigation();
  const defaultValues = tournament ? getFormValues(tournament) : DEFAULT_FORM_VALUES;
  const { control, formState, handleSubmit, setValues, setError } = useForm({ defaultValues });
  const values = useWatch({ control }) as TournamentFormValues;
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [createTournament] = useCreateTournamentMutation();
  const [updateTournament] = useUpdateTournamentMutation();

  const changeValues = (changes: Partial<TournamentFormValues>): void =>
    setValues(current => clampFormValues({ ...current, ...changes }), { shouldDirty: true });

  const saveTournament = handleSubmit(async body => {
    const result = await (tournament ? updateTournament({ id: tournament.id, body }) : createTournament({ body }));
    if (!result.data) {
      setError('root', { message: getErrorMessage(result.error) });
      return;
    }
    allowLeaving();
    navigation.popTo('TournamentDetail', { tournamentId: result.data.id });
  });

  const saveError = formState.errors.root?.message;
  return (
    <Screen
      scroll
      header={<StackHeader title={tournament ? t('form.editTitle') : t('form.createTitle')} />}
      footer={
        <>
          {saveError ? <InlineError message={saveError} /> : null}
          <Text variant="captionStrong" color="textSecondary" align="center">
            {formatPlan(values, values.teamCount)}
          </Text>
          <Button
            label={tournament ? t('common:save') : t('create')}
            loading={formState.isSubmitting}
            onPress={() => void saveTournament()}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        validate={validateTournamentName}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        maxLength={TOURNAMENT_NAME_LENGTH.max}
      />
      <StructureFields entrantCount={tournament?.entrants.length ?? 0} values={values} onChange={changeValues} />
      <MatchDayFields values={values} onChange={changeValues} />
    </Screen>
  );
}

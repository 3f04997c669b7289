import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMatchActions } from '../../../../data/matches';
import { useDiscardGuard, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation, useGoBack } from '../../../shared/navigation';
import { toMatchDetails, type MatchFormValues } from '../model/matchFormValues';

interface MatchFormModel {
  form: UseFormReturn<MatchFormValues>;
  submit: () => void;
}

/** Edits the match `matchId`, or creates a match and opens it. */
export function useMatchForm(initialValues: MatchFormValues, matchId: string | undefined): MatchFormModel {
  const { t } = useTranslation('matchForm');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { createMatch, updateMatch } = useMatchActions();
  const form = useForm({ defaultValues: initialValues });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const saveMatch = async (values: MatchFormValues): Promise<void> => {
    const details = toMatchDetails(values);
    const result = await (matchId === undefined ? createMatch(details) : updateMatch(matchId, details));
    if (!result.ok) {
      form.setError('root', { message: getErrorMessage(result.error) });
      return;
    }
    allowLeaving();
    if ('matchId' in result && typeof result.matchId === 'string') {
      navigation.replace('MatchDetail', { matchId: result.matchId });
    } else {
      showToast(t('saved'));
      goBack();
    }
  };

  return { form, submit: () => void form.handleSubmit(saveMatch)() };
}

import { MATCH_FORMATS, type MatchFormat } from '@rondo/football-rules/lineup';
import { HALF_MINUTES_RANGE } from '@rondo/football-rules/match';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import {
  Banner,
  Button,
  DateTimeField,
  Field,
  FormTextField,
  Screen,
  SegmentedControl,
  StackHeader,
  Stepper,
} from '../../../shared/components';
import { formatMatchFormat } from '../../../shared/match';
import { OpenFixtures } from '../../../shared/tournament';
import { useMatchForm } from '../hooks/useMatchForm';
import { DEFAULT_HALF_MINUTES, validateVenue, type MatchFormValues } from '../model/matchFormValues';
import { MatchPreviewCard } from './MatchPreviewCard';
import { SideField } from './SideField';

const MATCH_KINDS = ['friendly', 'fixture'] as const;

interface MatchFormProps {
  initialValues: MatchFormValues;
  /** The match to edit. Without it, the form creates one. */
  match?: Match;
}

export function MatchForm({ initialValues, match }: MatchFormProps): ReactElement {
  const { t } = useTranslation(['matchForm', 'tournaments']);
  const { form, submit } = useMatchForm(initialValues, match?.id);
  const { control, formState } = form;
  const [kind, setKind] = useState<(typeof MATCH_KINDS)[number]>('friendly');
  const hasLineup = Boolean(match?.lineups.home ?? match?.lineups.away);
  const saveError = formState.errors.root?.message;

  const changeFormat = (format: MatchFormat): void => {
    if (form.getValues('halfMinutes') === DEFAULT_HALF_MINUTES[form.getValues('format')]) {
      form.setValue('halfMinutes', DEFAULT_HALF_MINUTES[format]);
    }
    form.setValue('format', format, { shouldDirty: true });
  };

  const header = <StackHeader title={t(match ? 'editTitle' : 'createTitle')} />;
  const kindControl = !match && (
    <SegmentedControl
      label={t('tournaments:matchKind.label')}
      options={MATCH_KINDS.map(value => ({ value, label: t(`tournaments:matchKind.${value}`) }))}
      value={kind}
      onChange={setKind}
    />
  );
  if (kind === 'fixture') {
    return (
      <Screen scroll header={header}>
        {kindControl}
        <OpenFixtures />
      </Screen>
    );
  }

  return (
    <Screen
      scroll
      header={header}
      footer={
        <>
          {saveError ? <Banner tone="error" message={saveError} /> : null}
          <Button label={t(match ? 'saveChanges' : 'createTitle')} loading={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      {kindControl}
      <MatchPreviewCard control={control} />
      <Controller
        control={control}
        name="format"
        render={({ field }) => (
          <Field label={t('format')} hint={hasLineup ? t('formatChangeHint') : undefined}>
            <SegmentedControl
              label={t('format')}
              options={MATCH_FORMATS.map(format => ({ value: format, label: formatMatchFormat(format) }))}
              value={field.value}
              onChange={changeFormat}
            />
          </Field>
        )}
      />
      <SideField control={control} side="home" />
      <SideField control={control} side="away" />
      <Controller
        control={control}
        name="scheduledAt"
        render={({ field }) => <DateTimeField label={t('kickOff')} value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="halfMinutes"
        render={({ field }) => (
          <Stepper
            label={t('halfLength')}
            description={t('halfLengthDescription')}
            {...HALF_MINUTES_RANGE}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="venue"
        validate={validateVenue}
        label={t('venue')}
        placeholder={t('venuePlaceholder')}
        hint={t('venueHint')}
        enterKeyHint="done"
      />
    </Screen>
  );
}

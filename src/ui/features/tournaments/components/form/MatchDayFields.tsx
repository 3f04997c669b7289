import { MATCH_FORMATS } from '@rondo/football-rules/lineup';
import { HALF_MINUTES_RANGE } from '@rondo/football-rules/match';
import { PITCH_COUNT_RANGE, SLOT_MINUTES_RANGE } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerClock } from '../../../../../data/store/hooks';
import { Card, DateTimeField, Field, SegmentedControl, Stepper, Toggle } from '../../../../shared/components';
import { formatMatchFormat } from '../../../../shared/match';
import { createDefaultSchedule } from '../../model/tournamentForm';
import type { FieldGroupProps } from './fieldGroup';

export function MatchDayFields({ values, onChange }: FieldGroupProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const clock = useServerClock();
  const { schedule, halfMinutes } = values;
  return (
    <>
      <Field label={t('form.matchFormat')}>
        <SegmentedControl
          label={t('form.matchFormat')}
          options={MATCH_FORMATS.map(value => ({ value, label: formatMatchFormat(value) }))}
          value={values.matchFormat}
          onChange={matchFormat => onChange({ matchFormat })}
        />
      </Field>
      <Card>
        <Stepper
          label={t('form.halfMinutes')}
          {...HALF_MINUTES_RANGE}
          value={halfMinutes}
          onChange={minutes => onChange({ halfMinutes: minutes })}
        />
      </Card>
      <Card gap="md">
        <Toggle
          label={t('form.schedule')}
          description={t('form.scheduleDescription')}
          value={schedule !== null}
          onChange={isOn => onChange({ schedule: isOn ? createDefaultSchedule(halfMinutes, clock.now()) : null })}
        />
        {schedule && (
          <>
            <DateTimeField
              label={t('form.startsAt')}
              value={new Date(schedule.startsAt)}
              onChange={startsAt => onChange({ schedule: { ...schedule, startsAt: startsAt.toISOString() } })}
            />
            <Stepper
              label={t('form.pitchCount')}
              {...PITCH_COUNT_RANGE}
              value={schedule.pitchCount}
              onChange={pitchCount => onChange({ schedule: { ...schedule, pitchCount } })}
            />
            <Stepper
              label={t('form.slotMinutes')}
              description={t('form.slotMinutesDescription')}
              min={Math.max(SLOT_MINUTES_RANGE.min, halfMinutes)}
              max={SLOT_MINUTES_RANGE.max}
              step={5}
              value={schedule.slotMinutes}
              onChange={slotMinutes => onChange({ schedule: { ...schedule, slotMinutes } })}
            />
          </>
        )}
      </Card>
    </>
  );
}

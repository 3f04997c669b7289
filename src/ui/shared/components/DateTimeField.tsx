import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime, padTwoDigits } from '../i18n';
import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { Field, SelectField, type FieldProps } from './Field';
import { LazyCalendar } from './LazyCalendar';
import type { Option } from './selection';
import { Sheet } from './Sheet';

interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange: (value: Date) => void;
}

function createNumberOptions(count: number, step: number): Option<number>[] {
  return Array.from({ length: count }, (_, index) => ({ value: index * step, label: padTwoDigits(index * step) }));
}

const HOUR_OPTIONS = createNumberOptions(24, 1);
const MINUTE_OPTIONS = createNumberOptions(12, 5);

function combineDateAndTime(day: Date, hour: number, minute: number): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute);
}

export function DateTimeField({ value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-clock"
        value={formatDateTime(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={formatDateTime(value)}
        onClose={closeSheet}
        footer={<Button label={t('done')} onPress={closeSheet} />}
      >
        <LazyCalendar
          value={value}
          onChange={day => onChange(combineDateAndTime(day, value.getHours(), value.getMinutes()))}
        />
        <Field label={t('date.hour')}>
          <ChipGroup
            scroll
            label={t('date.hour')}
            options={HOUR_OPTIONS}
            value={value.getHours()}
            onChange={hour => onChange(combineDateAndTime(value, hour, value.getMinutes()))}
          />
        </Field>
        <Field label={t('date.minute')}>
          <ChipGroup
            scroll
            label={t('date.minute')}
            options={MINUTE_OPTIONS}
            value={value.getMinutes()}
            onChange={minute => onChange(combineDateAndTime(value, value.getHours(), minute))}
          />
        </Field>
      </Sheet>
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { parseMinute, type EventDraft } from './eventDraft';

interface MinuteFieldProps {
  /** "45+2'", or empty for an unknown minute. */
  initialMinute: string;
  halfMinutes: number;
  onChange: (occurredAt: EventDraft['occurredAt']) => void;
}

export function MinuteField({ initialMinute, halfMinutes, onChange }: MinuteFieldProps): ReactElement {
  const { t } = useTranslation('recording');
  const [text, setText] = useState(initialMinute.replace("'", ''));
  const parseText = (value: string): EventDraft['occurredAt'] =>
    value.trim() === '' ? undefined : (parseMinute(value) ?? 'invalid');
  return (
    <TextField
      label={t('sheet.minute')}
      placeholder={t('sheet.minutePlaceholder')}
      error={parseText(text) === 'invalid' ? t('sheet.minuteInvalid', { halfMinutes }) : undefined}
      // The telephone keypad is the numeric one that has a plus sign.
      inputMode="tel"
      maxLength={8}
      value={text}
      onChangeText={value => {
        setText(value);
        onChange(parseText(value));
      }}
    />
  );
}

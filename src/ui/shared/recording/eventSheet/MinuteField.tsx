import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import { parseMinuteField } from './eventDraft';

interface MinuteFieldProps {
  /** "45+2'", or empty for an unknown minute. */
  initialMinute: string;
  halfMinutes: number;
  onChange: (text: string) => void;
}

export function MinuteField({ initialMinute, halfMinutes, onChange }: MinuteFieldProps): ReactElement {
  const { t } = useTranslation('recording');
  const [text, setText] = useState(initialMinute.replace("'", ''));
  return (
    <TextField
      label={t('sheet.minute')}
      placeholder={t('sheet.minutePlaceholder')}
      error={parseMinuteField(text) === 'invalid' ? t('sheet.minuteInvalid', { halfMinutes }) : undefined}
      // The telephone keypad is the numeric one that has a plus sign.
      inputMode="tel"
      maxLength={8}
      value={text}
      onChangeText={value => {
        setText(value);
        onChange(value);
      }}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox $isFocused={isFocused} style={{ paddingRight: 2 }}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </FieldBox>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, FieldBox, type FieldProps } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps & TextInputProps & { leading?: ReactNode; trailing?: ReactNode };

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, leading, trailing, onFocus, onBlur, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox $hasError={Boolean(error)} $isFocused={isFocused} style={trailing ? { paddingRight: 2 } : null}>
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Returns the error text, for a form without a resolver. */
  validate?: (text: string) => string | undefined;
}

/** A `TextField` bound to a string field of react-hook-form. The field's error message must be translated. */
export function FormTextField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, validate, onChangeText, ...textFieldProps } = props;
  const { field, fieldState } = useController({ control, name, rules: validate && { validate } });
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="alert" accessible gap="xs" align="flex-start">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="bodySmall" color="danger">
        {message}
      </Text>
    </Row>
  );
}

export const FieldBox = styled.View<{ $hasError?: boolean; $isFocused?: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  min-height: 50px;
  padding: 0 ${({ theme }) => theme.spacing.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme: { colors }, $hasError, $isFocused }) => {
    const validColor = $isFocused ? colors.primary : colors.borderStrong;
    return $hasError ? colors.danger : validColor;
  }};
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { value, placeholder = '', icon, leading, disabled, onPress, ...fieldProps } = props;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        label={`${props.label}: ${value ?? placeholder}`}
        accessibilityHint={props.error ?? props.hint}
        disabled={disabled}
        onPress={() => onPress()}
      >
        <FieldBox $hasError={Boolean(props.error)}>
          {icon && <Icon name={icon} size={20} color="textSecondary" />}
          {leading}
          <Text color={value ? 'text' : 'textSecondary'} numberOfLines={1} style={{ flex: 1 }}>
            {value ?? placeholder}
          </Text>
          <Icon name="chevron-down" color="textSecondary" />
        </FieldBox>
      </Pressable>
    </Field>
  );
}

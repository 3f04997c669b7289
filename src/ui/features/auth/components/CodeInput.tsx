import { SIGN_IN_CODE_LENGTH } from '@rondo/football-rules/input';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldBox, Row, Text } from '../../../shared/components';
import { parseCodeInput } from '../model/parseCodeInput';

interface CodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

const styles = StyleSheet.create({
  digitBox: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});

/** One invisible input over six boxes, so that paste and the keyboard's code suggestion work. */
export function CodeInput({ label, value, hasError, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <FieldBox key={index} $hasError={hasError} $isFocused={index === value.length} style={styles.digitBox}>
            <Text variant="numberMedium">{value[index]}</Text>
          </FieldBox>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(parseCodeInput(text, value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

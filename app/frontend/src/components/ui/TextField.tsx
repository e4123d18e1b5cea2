import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, InputFrame, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'style'> {
  unit?: string;
}

export function TextField({
  label,
  hint,
  error,
  unit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame hasError={Boolean(error)} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit ? (
          <Text color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

/** A `TextField` with a decimal keypad. `returnKeyType` adds a Done button to the iOS keypad. */
export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField variant="numeric" inputMode="decimal" returnKeyType="done" {...props} />;
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  unit: { flexShrink: 0 },
});

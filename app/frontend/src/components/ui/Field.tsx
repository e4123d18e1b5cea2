import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/layout';

import { ErrorText } from './ErrorText';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { useTheme } from './theme';

export interface FieldProps {
  label: string;
  /** Shown under the control unless there is an `error`. */
  hint?: string;
  error?: string;
}

/** A form control with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="captionStrong" size={14}>
        {label}
      </Text>
      {children}
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface InputFrameProps {
  hasError: boolean;
  isFocused: boolean;
  children: ReactNode;
}

/** The bordered box of a text or picker field. */
export function InputFrame({ hasError, isFocused, children }: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFocused && { borderColor: colors.accentText },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});

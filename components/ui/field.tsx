import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useColors } from '../../hooks/use-colors';
import { SPACE } from '../../lib/theme';
import { useCellStyle } from './panel';
import { Text } from './text';

interface FieldProps {
  label: string;
  error?: string;
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" color="cochineal">
      {message}
    </Text>
  );
}

/** A control under its label and over its error. The control speaks the label itself. */
export function Field({ label, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="overline" color="muted" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

export function useInputStyle(invalid: boolean) {
  const colors = useColors();
  return [useCellStyle(), styles.input, invalid && { borderColor: colors.cochineal }];
}

export function Input({
  invalid = false,
  style,
  ...props
}: TextInputProps & { invalid?: boolean }) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      style={[useInputStyle(invalid), styles.text, { color: colors.ink }, style]}
      {...props}
    />
  );
}

export function TextField({ label, error, ...props }: FieldProps & TextInputProps) {
  return (
    <Field label={label} error={error}>
      <Input aria-label={label} invalid={error !== undefined} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  input: { minHeight: 48, padding: SPACE.md },
  text: { fontSize: 17 },
});

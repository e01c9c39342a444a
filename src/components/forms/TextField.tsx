import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { type KeyboardTypeOptions, StyleSheet, View } from 'react-native';
import { HelperText, Icon, TextInput } from 'react-native-paper';

import { LiveRegion } from '@/components/layouts/LiveRegion';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { TextFormInput } from '@/hooks/useTextForm';

export interface TextFieldProps<Value> {
  control: Control<TextFormInput, unknown, { text: Value }>;
  label: string;
  /** Shown below the input while there is no error. */
  hint: string;
  keyboardType: KeyboardTypeOptions;
  autoFocus?: boolean;
  onSubmit(): void;
}

/** The input of a `useTextForm` form, with its hint or error. */
export function TextField<Value>({
  control,
  label,
  hint,
  keyboardType,
  autoFocus,
  onSubmit,
}: TextFieldProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name: 'text' });
  const { value, onChange, onBlur } = field;

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
        error={fieldState.invalid}
        keyboardType={keyboardType}
        returnKeyType="done"
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
      />
      <LiveRegion style={styles.helper}>
        {fieldState.invalid && <Icon source="alert-circle" size={16} color={colors.error} />}
        <HelperText
          type={fieldState.invalid ? 'error' : 'info'}
          padding="none"
          style={styles.helperText}
        >
          {fieldState.error?.message ?? hint}
        </HelperText>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS },
  helper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    marginTop: 2,
  },
  helperText: { flex: 1, fontSize: 13 },
});

import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { colors, radius, sizes, space, typography } from '@/constants/theme';
import { useCommonText } from '@/locales/common';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search or message bar. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: string;
  unit?: string;
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  unit,
  right,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const t = useCommonText();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.refused]}>
        {icon && (
          <View style={styles.icon}>
            <Icon path={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && (hideLabel ? styles.growing : styles.tall), style]}
          {...input}
        />
        {unit ? (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? mdiEyeOffOutline : mdiEyeOutline}
            label={t(revealed ? 'hidePassword' : 'showPassword')}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {right}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="small" color="red">
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.field,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  focused: { borderColor: colors.primary },
  refused: { borderColor: colors.red },
  icon: { paddingLeft: space.between },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: space.between,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 104, maxHeight: 240, textAlignVertical: 'top' },
  growing: { maxHeight: 120, ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }) },
  unit: { paddingRight: space.between },
});

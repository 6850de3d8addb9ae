import { useState, type ComponentType } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { color, font, outlined, radius, space, tones, TOUCH_SIZE } from '@/constants/tokens';
import { Label } from './Label';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  /** A sheet needs its own kind of text input to follow the keyboard. */
  as?: ComponentType<TextInputProps>;
}

export function Input({ invalid, as: Base = TextInput, style, ...input }: InputProps) {
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? tones.falling.ink : focused ? color.action : color.outline;
  return (
    <Base
      placeholderTextColor={color.muted}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={2}
      aria-invalid={invalid}
      {...input}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.input, { borderColor }, style]}
    />
  );
}

interface FieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  frameStyle?: StyleProp<ViewStyle>;
}

export function Field({ label, error, hint, frameStyle, ...input }: FieldProps) {
  return (
    <View style={[styles.field, frameStyle]}>
      <Label variant="small" tone="muted">
        {label}
      </Label>
      <Input aria-label={label} invalid={Boolean(error)} {...input} />
      {(error ?? hint) && (
        <Label variant="small" tone={error ? 'falling' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...outlined,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    color: color.text,
    fontFamily: font.regular,
    // Safari zooms the page in on a field with smaller text.
    fontSize: 16,
  },
});

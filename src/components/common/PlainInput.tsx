import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SIZES, TEXT_STYLES, type TextVariant } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { COMPACT_FONT_SCALE } from './Text';

type PlainInputProps = TextInputProps & { variant: TextVariant; ref?: Ref<TextInput> };

/** A text input without decoration. The component around it draws the border and the focus. */
export function PlainInput({ variant, style, ...props }: PlainInputProps): ReactElement {
  const colors = useColors();
  // lineHeight is omitted because it misaligns single-line input text on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_STYLES, type ColorName, type TextVariant } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const MAX_FONT_SCALE = 2;
/** For text in a control or bar of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the font scale to COMPACT_FONT_SCALE. */
  isCompact?: boolean;
};

export const Text = memo(
  ({ variant = 'body', color, isCompact, style, ...props }: TextProps): ReactElement => {
    const colors = useColors();
    const defaultColor = variant === 'caption' ? 'textMuted' : 'text';
    return (
      <NativeText
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles[variant], { color: colors[color ?? defaultColor] }, style]}
        {...props}
      />
    );
  }
);

const styles = StyleSheet.create(TEXT_STYLES);

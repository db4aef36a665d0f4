import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useIsLargeText } from '@/hooks/useScreenMetrics';
import { RADII, SIZES, TEXT_STYLES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE } from './Text';

const VARIANTS = {
  primary: { mode: 'contained', background: 'primary', foreground: 'onPrimary' },
  secondary: { mode: 'outlined', background: 'surface', foreground: 'text' },
  danger: { mode: 'contained', background: 'dangerFill', foreground: 'onFill' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The button's share of the free width in a row. */
  flexGrow?: number;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isLoading,
  flexGrow,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { mode, background, foreground } = VARIANTS[variant];

  function renderIcon(): ReactElement | undefined {
    return icon && <Icon name={icon} size={20} color={isDisabled ? 'textMuted' : foreground} />;
  }

  return (
    <PaperButton
      compact
      mode={mode}
      icon={icon && !isLargeText ? renderIcon : undefined}
      buttonColor={colors[background]}
      textColor={colors[foreground]}
      disabled={isDisabled}
      loading={isLoading}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        { flexGrow, borderColor: isDisabled ? colors.border : colors.buttonOutline },
      ]}
      contentStyle={styles[size]}
      labelStyle={size === 'small' ? TEXT_STYLES.label : TEXT_STYLES.title}>
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.control, justifyContent: 'center', maxWidth: '100%' },
  regular: { minHeight: SIZES.button, paddingHorizontal: 8 },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: 6 },
});

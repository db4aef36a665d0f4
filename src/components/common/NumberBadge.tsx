import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const VARIANTS = {
  filled: { className: 'bg-primary', color: 'onPrimary' },
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  empty: { className: 'border border-dashed border-outline', color: 'textMuted' },
} as const;

type NumberBadgeProps = { value: number; variant?: keyof typeof VARIANTS };

export function NumberBadge({ value, variant = 'filled' }: NumberBadgeProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <View className={`size-9 items-center justify-center rounded-[10px] ${className}`}>
      <Text isCompact variant="label" color={color}>
        {value}
      </Text>
    </View>
  );
}

import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the text or the control around it carries the meaning. */
export const Icon = memo(({ name, size = 22, color = 'text' }: IconProps): ReactElement => {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

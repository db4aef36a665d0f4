import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

type ProgressBarProps = { label: string; fraction: number; color?: ColorName };

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-border">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type PillProps = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text isCompact variant="pill" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

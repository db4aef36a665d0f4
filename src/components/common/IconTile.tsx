import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { Icon, type IconName } from './Icon';

const SIZES = {
  regular: { className: 'size-11 rounded-control', iconSize: 22 },
  large: { className: 'size-20 rounded-full', iconSize: 36 },
};

type IconTileProps = { icon: IconName; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = 'accent', size = 'regular' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className={`items-center justify-center ${SIZES[size].className}`}
      style={{ backgroundColor: colors[background] }}>
      <Icon name={icon} size={SIZES[size].iconSize} color={foreground} />
    </View>
  );
}

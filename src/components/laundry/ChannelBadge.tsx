import type { ReactElement } from 'react';
import { getChannelColor } from '@/theme/tokens';
import { Text } from '../common/Text';

const SIZES = {
  regular: { diameter: 32, variant: 'label' },
  small: { diameter: 20, variant: 'pill' },
} as const;

type ChannelBadgeProps = { channel: number; size?: keyof typeof SIZES };

export function ChannelBadge({ channel, size = 'regular' }: ChannelBadgeProps): ReactElement {
  const { diameter, variant } = SIZES[size];
  return (
    <Text
      allowFontScaling={false}
      variant={variant}
      color="onFill"
      className="overflow-hidden rounded-full text-center"
      style={{ width: diameter, lineHeight: diameter, backgroundColor: getChannelColor(channel) }}>
      {channel}
    </Text>
  );
}

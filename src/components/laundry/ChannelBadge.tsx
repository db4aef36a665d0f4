import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getChannelColor } from '@/theme/tokens';
import { Text } from '../common/Text';

const SIZES = {
  regular: { className: 'size-8', variant: 'label' },
  small: { className: 'size-5', variant: 'pill' },
} as const;

export function ChannelBadge({
  channel,
  size = 'regular',
}: {
  channel: number;
  size?: keyof typeof SIZES;
}): ReactElement {
  const { className, variant } = SIZES[size];
  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ backgroundColor: getChannelColor(channel) }}>
      <Text allowFontScaling={false} variant={variant} color="onFill">
        {channel}
      </Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TONES } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle-outline',
  success: 'shield-checkmark-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

export type NoticeProps = {
  tone: keyof typeof ICONS;
  /** A first sentence, in bold. */
  title?: string;
  message: string;
  /** Limits the font scale, for a notice that cannot scroll. */
  isCompact?: boolean;
  onPress?: () => void;
};

export function Notice({ tone, title, message, isCompact, onPress }: NoticeProps): ReactElement {
  const colors = useColors();
  const content = (
    <View
      className="min-h-touch flex-row gap-2.5 rounded-control p-3.5"
      style={{ backgroundColor: colors[TONES[tone].background] }}>
      <Icon name={ICONS[tone]} size={20} color={tone} />
      <Text isCompact={isCompact} variant="notice" color={tone} className="flex-1">
        {title ? (
          <Text isCompact={isCompact} variant="label" color={tone}>
            {`${title} `}
          </Text>
        ) : null}
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" size={20} color={tone} />}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      {content}
    </Pressable>
  ) : (
    content
  );
}

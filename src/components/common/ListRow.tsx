import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useIsLargeText } from '@/hooks/useScreenMetrics';
import type { ColorName } from '@/theme/tokens';
import { Text } from './Text';

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  /** A short value at the end of the title's line. */
  titleDetail?: string;
  subtitle?: string | null;
  maxSubtitleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. */
  accessory?: ReactNode;
  onPress?: () => void;
  pressableProps?: PressableProps;
};

export function ListRow({
  title,
  titleColor,
  titleDetail,
  subtitle,
  maxSubtitleLineCount,
  leading,
  trailing,
  children,
  accessory,
  onPress,
  pressableProps,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const className = [
    'min-h-[60px] flex-row items-center gap-x-3 py-2.5 pl-4',
    accessory ? 'flex-1' : 'pr-4',
    isLargeText ? 'flex-wrap content-center justify-end gap-y-1' : '',
  ].join(' ');
  const titleText = (
    <Text variant="title" color={titleColor} className="shrink">
      {title}
    </Text>
  );
  const content = (
    <>
      {leading && children ? (
        <View className="min-h-10 justify-center self-start">{leading}</View>
      ) : (
        leading
      )}
      <View className={isLargeText ? 'grow basis-3/5' : 'flex-1'}>
        {titleDetail ? (
          <View className="flex-row items-center justify-between gap-2">
            {titleText}
            <Text isCompact variant="captionStrong">
              {titleDetail}
            </Text>
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="caption" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  const row = onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${className}`}
      {...pressableProps}>
      {content}
    </Pressable>
  ) : (
    <View className={className}>{content}</View>
  );
  return accessory ? (
    <View className="flex-row items-center">
      {row}
      {accessory}
    </View>
  ) : (
    row
  );
}

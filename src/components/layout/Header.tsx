import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '@/hooks/useScreenMetrics';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

type HeaderProps = {
  title: string;
  subtitle?: string;
  /** The default is a Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the title row. */
  children?: ReactNode;
};

export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  children,
}: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  return (
    <View className="bg-header" style={{ paddingTop: top }}>
      <View className="w-full max-w-content gap-3.5 self-center px-4 pb-4 pt-2.5">
        <View className="min-h-touch flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text
              isCompact
              role="heading"
              variant={isShortScreen ? 'figure' : 'header'}
              color="onHeader"
              numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text isCompact variant="caption" color="onHeaderMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </View>
  );
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton variant="header" icon="chevron-back" label="Back" onPress={navigation.goBack} />
  );
}

export function CloseButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton variant="header" icon="close" label="Close" onPress={onPress} />;
}

export function HeaderStats({
  stats,
}: {
  stats: { label: string; value: string }[];
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="shrink grow rounded-control bg-headerControl py-2 pl-2.5 pr-1">
          <Text isCompact variant="figure" color="onHeader">
            {value}
          </Text>
          <Text isCompact variant="tab" color="onHeaderMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIllustrationSize, useIsShortScreen } from '@/hooks/useScreenMetrics';
import { TONES, type Tone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

type StatusLayoutProps = { title: string; message?: string; children?: ReactNode };

/** A centred illustration, title and message, with the actions as children. */
export function StatusLayout({
  illustration,
  title,
  message,
  children,
}: StatusLayoutProps & { illustration: ReactNode }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      {illustration}
      <Text role="heading" variant="question" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
      {children && <View className="mt-4 w-full max-w-sm gap-3">{children}</View>}
    </View>
  );
}

export type StatusViewProps = StatusLayoutProps & { icon: IconName; tone?: Tone };

/** An empty or error state that fills a page or a sheet. */
export function StatusView({ icon, tone = 'accent', ...props }: StatusViewProps): ReactElement {
  const colors = useColors();
  const size = useIllustrationSize();
  const { foreground } = TONES[tone];
  const ringStyle = { backgroundColor: colors[foreground] };
  const illustration = (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0 rounded-full opacity-5" style={ringStyle} />
      <View className="absolute inset-[14%] rounded-full opacity-10" style={ringStyle} />
      <View className="size-[48%] items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={size / 4.5} color={foreground} />
      </View>
    </View>
  );
  return <StatusLayout illustration={illustration} {...props} />;
}

/** The result of an operation, above its details. */
export function ResultCard({ icon, tone, ...props }: StatusViewProps): ReactElement {
  const size = useIsShortScreen() ? 'regular' : 'large';
  return (
    <Card className="py-1">
      <StatusLayout illustration={<IconTile size={size} icon={icon} tone={tone} />} {...props} />
    </Card>
  );
}

/** A wait that is long enough to need an explanation. */
export function BusyView(props: StatusLayoutProps): ReactElement {
  return (
    <StatusLayout
      illustration={<ActivityIndicator size={48} aria-label={props.title} />}
      {...props}
    />
  );
}

export function LoadingView(): ReactElement {
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size={32} aria-label="Loading" />
    </View>
  );
}

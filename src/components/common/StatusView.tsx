import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Tone } from '@/theme/tones';
import type { IconName } from './Icon';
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

/** An empty, error or result state. */
export function StatusView({ icon, tone, ...props }: StatusViewProps): ReactElement {
  return (
    <StatusLayout illustration={<IconTile size="large" icon={icon} tone={tone} />} {...props} />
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

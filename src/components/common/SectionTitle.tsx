import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type SectionTitleProps = { title: string; detail?: string; children?: ReactNode };

export function SectionTitle({ title, detail, children }: SectionTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-1">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" className="shrink">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Text } from '@/components/common/Text';

export function Question({ children }: { children: string }): ReactElement {
  return (
    <Text isCompact role="heading" variant="question" className="my-1">
      {children}
    </Text>
  );
}

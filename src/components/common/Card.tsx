import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/theme/tokens';

type CardProps = { children: ReactNode; className?: string };

export function Card({ children, className = 'gap-3 p-4' }: CardProps): ReactElement {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={{ boxShadow: SHADOWS.card }}>
      {children}
    </View>
  );
}

/** A card of rows with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row of a virtualized list whose rows together look like a RowCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <View
      className={`bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

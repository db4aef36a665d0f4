import type { ReactElement } from 'react';
import { Sheet, SheetContent, type SheetProps } from './Sheet';

/** A sheet of ActionRows. */
export function ActionSheet({ children, ...props }: SheetProps): ReactElement {
  return (
    <Sheet {...props}>
      <SheetContent className="py-2">{children}</SheetContent>
    </Sheet>
  );
}

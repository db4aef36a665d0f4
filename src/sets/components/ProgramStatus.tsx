import type { ReactElement } from 'react';
import { Icon } from '@/components/common/Icon';
import { Pill } from '@/components/common/Pill';
import { FillStrip } from '@/components/laundry/FillStrip';
import { isViewOnly, type ProgramContent } from '@/domain/program';

/** The end of a program's row: its fill strip, or a flag if it is invalid or view-only. */
export function ProgramStatus({
  program,
  isValid,
}: {
  program: ProgramContent;
  isValid: boolean;
}): ReactElement {
  if (!isValid) {
    return <Pill tone="warning" icon="warning" label={isViewOnly(program) ? 'Skipped' : 'Fix'} />;
  }
  return isViewOnly(program) ? (
    <Icon name="lock-closed-outline" size={18} color="textMuted" />
  ) : (
    <FillStrip baths={program.baths} className="w-1/4 max-w-20" />
  );
}

import type { ReactElement } from 'react';
import { formatCount, formatRange } from '@/domain/format/quantities';
import { getRpmRange, type MachineModel } from '@/domain/machineModels';
import type { SpeedChange } from '@/domain/modelChange';
import { COMMON_UNITS } from '@/domain/units';
import { Notice } from '../common/Notice';
import { SpeedChangeList } from './SpeedChangeList';

type ClampWarningProps = { changes: SpeedChange[]; model: MachineModel | null };

export function ClampWarning({ changes, model }: ClampWarningProps): ReactElement | null {
  if (changes.length === 0) {
    return null;
  }
  const rpmRange = formatRange(getRpmRange(model), COMMON_UNITS.rpm);
  return (
    <>
      <Notice
        tone="warning"
        title={`${formatCount(changes.length, 'speed')} will be limited.`}
        message={model ? `The ${model.code} runs at ${rpmRange}.` : `Washers run at ${rpmRange}.`}
      />
      <SpeedChangeList changes={changes} />
    </>
  );
}

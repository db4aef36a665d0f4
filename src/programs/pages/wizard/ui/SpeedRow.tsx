import type { ReactElement } from 'react';
import { NumberRow } from '@/components/common/NumberRow';
import { getRpmRange, type MachineModel } from '@/domain/machineModels';
import { encodeRpm } from '@/domain/scaling';
import { COMMON_UNITS } from '@/domain/units';

type SpeedRowProps = {
  label: string;
  rpm: number;
  step: number;
  model: MachineModel | null;
  onChange: (rpm: number) => void;
};

export function SpeedRow({ rpm, model, ...props }: SpeedRowProps): ReactElement {
  return (
    <NumberRow
      {...props}
      isClampedOnBlur
      value={rpm}
      range={getRpmRange(model)}
      unit={COMMON_UNITS.rpm}
      detail={model && `Controller value ${encodeRpm(rpm, model)}`}
    />
  );
}

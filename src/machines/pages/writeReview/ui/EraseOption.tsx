import type { ReactElement } from 'react';
import { RowCard } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/Switch';
import { filterSlots, type WritePlan } from '@/controller/procedures/writePlan';

type EraseOptionProps = {
  plan: WritePlan;
  shouldErase: boolean;
  onChange: (shouldErase: boolean) => void;
};

/** Shown if the machine holds programs in slots that the set leaves empty. */
export function EraseOption({
  plan,
  shouldErase,
  onChange,
}: EraseOptionProps): ReactElement | null {
  const slots = filterSlots(plan, 'retained', 'erased').map(slotPlan => slotPlan.slot);
  if (slots.length === 0) {
    return null;
  }
  const slotList = `${slots.length === 1 ? 'slot' : 'slots'} ${slots.join(', ')}`;
  return (
    <RowCard>
      <SwitchRow
        title="Erase programs not in this set"
        subtitle={
          shouldErase ? `On: the machine loses ${slotList}` : `Off: the machine keeps ${slotList}`
        }
        isOn={shouldErase}
        onChange={onChange}
      />
    </RowCard>
  );
}

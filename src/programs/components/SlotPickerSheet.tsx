import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import { Sheet, SheetContent } from '@/components/common/Sheet';
import { SLOTS } from '@/domain/limits';
import type { Program } from '@/domain/program';
import { findProgram, type ProgramSet } from '@/domain/programSet';

type SlotPickerSheetProps = {
  set: ProgramSet;
  program: Program;
  onSelect: (slot: number) => void;
  onClose: () => void;
};

export function SlotPickerSheet({
  set,
  program,
  onSelect,
  onClose,
}: SlotPickerSheetProps): ReactElement {
  return (
    <Sheet
      isFullHeight
      title={`Move “${program.name}”`}
      subtitle="If the slot is in use, the two programs swap."
      onClose={onClose}>
      <SheetContent className="py-2">
        {SLOTS.map(slot => {
          const slotProgram = findProgram(set, slot);
          return (
            <ChoiceRow
              key={slot}
              leading={<NumberBadge value={slot} variant={slotProgram ? 'filled' : 'empty'} />}
              title={slotProgram?.name ?? `Empty slot ${slot}`}
              isChecked={slot === program.slot}
              onPress={() => onSelect(slot)}
            />
          );
        })}
      </SheetContent>
    </Sheet>
  );
}

import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { ReorderableList, type ReorderableRow } from '@/components/layout/ReorderableList';
import { moveSlot } from '@/domain/editing/editPrograms';
import { SLOTS } from '@/domain/limits';
import type { Program } from '@/domain/program';
import { findProgram, type ProgramSet } from '@/domain/programSet';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { ProgramActions } from '@/programs/components/ProgramActions';
import { SetOverview } from './SetOverview';
import { SlotRow } from './SlotRow';

export function SlotList({ set }: { set: ProgramSet }): ReactElement {
  const { id: setId, modelCode, channelAssignments } = set;
  const updateSet = useUpdateSet(setId);
  const [menuProgram, setMenuProgram] = useState<Program | null>(null);
  const slotPrograms = useMemo(() => SLOTS.map(slot => findProgram(set, slot)), [set]);

  function handleMove(fromIndex: number, toIndex: number): Promise<boolean> {
    return updateSet(storedSet => moveSlot(storedSet, SLOTS[fromIndex], SLOTS[toIndex]));
  }

  // A stable callback lets the list re-render only the rows whose program changed.
  const renderRow = useCallback(
    (row: ReorderableRow<Program | null>) => (
      <SlotRow
        row={row}
        setId={setId}
        context={{ modelCode, channelAssignments }}
        onOpenMenu={setMenuProgram}
      />
    ),
    [setId, modelCode, channelAssignments]
  );

  return (
    <>
      <ReorderableList
        items={slotPrograms}
        initialRowCount={4}
        renderRow={renderRow}
        onMove={handleMove}
        header={<SetOverview set={set} />}
      />
      {menuProgram && (
        <ProgramActions set={set} program={menuProgram} onClose={() => setMenuProgram(null)} />
      )}
    </>
  );
}

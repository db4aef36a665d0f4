import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { RenameSheet } from '@/components/common/RenameSheet';
import {
  addPrograms,
  deleteProgram,
  swapSlots,
  updateProgram,
} from '@/domain/editing/editPrograms';
import { isEditable, type Program } from '@/domain/program';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { useShowToast } from '@/hooks/overlay.store';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { CopyProgramSheet } from './CopyProgramSheet';
import { SlotPickerSheet } from './SlotPickerSheet';

type ProgramActionsProps = {
  set: ProgramSet;
  program: Program;
  onDeleted?: () => void;
  onClose: () => void;
};

/** A program's action sheet, and the sheet or dialog that each action leads to. */
export function ProgramActions({
  set,
  program,
  onClose,
  onDeleted = onClose,
}: ProgramActionsProps): ReactElement {
  const [view, setView] = useState<'menu' | 'rename' | 'move' | 'copy' | 'delete'>('menu');
  const updateSet = useUpdateSet(set.id);
  const showToast = useShowToast();

  function handleDuplicate(): void {
    updateSet(
      storedSet => addPrograms(storedSet, [program]),
      () => {
        onClose();
        showToast(`Duplicated to slot ${listFreeSlots(set)[0]}`);
      }
    );
  }

  switch (view) {
    case 'rename':
      return (
        <RenameSheet
          title="Rename program"
          label="Program name"
          initialName={program.name}
          onSubmit={name =>
            updateSet(storedSet => updateProgram(storedSet, program.id, () => ({ name })), onClose)
          }
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <SlotPickerSheet
          set={set}
          program={program}
          onSelect={slot =>
            updateSet(storedSet => swapSlots(storedSet, program.slot, slot), onClose)
          }
          onClose={onClose}
        />
      );
    case 'copy':
      return <CopyProgramSheet sourceSet={set} program={program} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmDialog
          icon="trash-outline"
          title={`Delete “${program.name}”?`}
          message={`The program is deleted for good, and slot ${program.slot} becomes empty.`}
          confirmLabel="Delete"
          onConfirm={() => updateSet(storedSet => deleteProgram(storedSet, program.id), onDeleted)}
          onCancel={onClose}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          title={program.name}
          subtitle={`Slot ${program.slot} · ${set.name}`}
          onClose={onClose}>
          {isEditable(program) && (
            <ActionRow icon="create-outline" title="Rename" onPress={() => setView('rename')} />
          )}
          <ActionRow icon="copy-outline" title="Duplicate" onPress={handleDuplicate} />
          <ActionRow
            icon="swap-vertical-outline"
            title="Move to another slot"
            subtitle="Or hold its row in the set and drag it"
            onPress={() => setView('move')}
          />
          <ActionRow
            icon="albums-outline"
            title="Copy to another set"
            onPress={() => setView('copy')}
          />
          <ActionRow
            tone="danger"
            icon="trash-outline"
            title="Delete"
            onPress={() => setView('delete')}
          />
        </ActionSheet>
      );
  }
}

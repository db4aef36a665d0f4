import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { RenameSheet } from '@/components/common/RenameSheet';
import type { Bath } from '@/domain/bath';
import { deleteBath, duplicateBath, moveBath, updateBath } from '@/domain/editing/editBaths';
import { PROGRAM_FULL_MESSAGE } from '@/domain/format/labels';
import { MAX_BATH_COUNT } from '@/domain/limits';
import type { EditableProgram } from '@/domain/program';
import { DeleteBathDialog } from '../../../components/DeleteBathDialog';
import { useUpdateBaths } from '../../../hooks/useUpdateBaths';

type BathActionsProps = { program: EditableProgram; bath: Bath; onClose: () => void };

export function BathActions({ program, bath, onClose }: BathActionsProps): ReactElement {
  const [view, setView] = useState<'menu' | 'rename' | 'delete'>('menu');
  const updateBaths = useUpdateBaths(program);
  const { index } = bath;
  const bathCount = program.baths.length;

  function saveEdit(getNewBaths: (baths: Bath[]) => Bath[]): void {
    updateBaths(getNewBaths, onClose);
  }

  switch (view) {
    case 'rename':
      return (
        <RenameSheet
          title="Rename bath"
          label="Bath name"
          initialName={bath.name}
          onSubmit={name => saveEdit(baths => updateBath(baths, index, { name }))}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeleteBathDialog
          bath={bath}
          onConfirm={() => saveEdit(baths => deleteBath(baths, index))}
          onCancel={onClose}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          title={bath.name}
          subtitle={`Bath ${index + 1} of ${bathCount} · ${program.name}`}
          onClose={onClose}>
          <ActionRow icon="create-outline" title="Rename" onPress={() => setView('rename')} />
          <ActionRow
            icon="copy-outline"
            title="Duplicate"
            disabledReason={bathCount === MAX_BATH_COUNT ? PROGRAM_FULL_MESSAGE : null}
            onPress={() => saveEdit(baths => duplicateBath(baths, index))}
          />
          {index > 0 && (
            <ActionRow
              icon="arrow-up-outline"
              title="Move up"
              onPress={() => saveEdit(baths => moveBath(baths, index, index - 1))}
            />
          )}
          {index < bathCount - 1 && (
            <ActionRow
              icon="arrow-down-outline"
              title="Move down"
              onPress={() => saveEdit(baths => moveBath(baths, index, index + 1))}
            />
          )}
          <ActionRow
            tone="danger"
            icon="trash-outline"
            title="Delete"
            disabledReason={bathCount === 1 ? 'A program needs at least one bath' : null}
            onPress={() => setView('delete')}
          />
        </ActionSheet>
      );
  }
}

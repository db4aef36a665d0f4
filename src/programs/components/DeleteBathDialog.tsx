import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { Bath } from '@/domain/bath';

type DeleteBathDialogProps = { bath: Bath; onConfirm: () => void; onCancel: () => void };

export function DeleteBathDialog({ bath, ...props }: DeleteBathDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      icon="trash-outline"
      title={`Delete “${bath.name}”?`}
      message={`Bath ${bath.index + 1} is removed from this program.`}
      confirmLabel="Delete"
    />
  );
}

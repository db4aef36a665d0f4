import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';

type DeleteSetDialogProps = {
  set: { id: string; name: string };
  onDeleted: () => void;
  onCancel: () => void;
};

export function DeleteSetDialog({ set, onDeleted, onCancel }: DeleteSetDialogProps): ReactElement {
  const { sets, drafts } = useRepositories();
  const deleteSet = useAction(() => sets.deleteSet(set.id), 'Couldn’t delete the set. Try again.');
  const deleteDrafts = useAction(
    () => drafts.deleteSetDrafts(set.id),
    'The set was deleted, but its unfinished programs weren’t.'
  );

  function handleDeleted(): void {
    deleteDrafts();
    onDeleted();
  }

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={`Delete “${set.name}”?`}
      message="The set and its programs are deleted from this phone for good. Machines keep their programs."
      confirmLabel="Delete"
      onConfirm={() => deleteSet(undefined, handleDeleted)}
      onCancel={onCancel}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { StatusView } from './StatusView';

type StorageErrorViewProps = {
  title: string;
  onRetry: () => void;
  /** Deletes the unreadable data, after a confirmation. */
  onClear?: () => void;
};

export function StorageErrorView({ title, onRetry, onClear }: StorageErrorViewProps): ReactElement {
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  return (
    <StatusView
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message="The phone’s storage returned an error. Nothing was deleted.">
      <Button icon="refresh" label="Retry" onPress={onRetry} />
      {onClear && (
        <Button
          variant="secondary"
          label="Start a new list"
          onPress={() => setIsConfirmOpen(true)}
        />
      )}
      {onClear && isConfirmOpen && (
        <ConfirmDialog
          icon="trash-outline"
          title="Start a new list?"
          message="The unreadable list is deleted for good. Your program sets are not affected."
          confirmLabel="Delete list"
          onConfirm={onClear}
          onCancel={() => setIsConfirmOpen(false)}
        />
      )}
    </StatusView>
  );
}

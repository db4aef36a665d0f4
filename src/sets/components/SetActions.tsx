import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { ReportProgressSheet } from '@/components/laundry/ReportProgressSheet';
import { formatCount } from '@/domain/format/quantities';
import { createProgramSet, getSetContent, type ProgramSet } from '@/domain/programSet';
import { useShowToast } from '@/hooks/overlay.store';
import { useAddSet, useUpdateSet } from '@/hooks/useProgramSets';
import type { ReportOptions } from '@/reports/reportOptions';
import { useShareSet } from '../hooks/useShareSet';
import { DeleteSetDialog } from './DeleteSetDialog';
import { SetDetailsSheet } from './SetDetailsSheet';

type SetActionsProps = {
  set: ProgramSet;
  /** Lists only the two ways to share. */
  isShareOnly?: boolean;
  onDeleted?: () => void;
  onClose: () => void;
};

/** A set's action sheet, and the sheet or dialog that each action leads to. */
export function SetActions({
  set,
  isShareOnly,
  onClose,
  onDeleted = onClose,
}: SetActionsProps): ReactElement {
  const [view, setView] = useState<'menu' | 'rename' | 'print' | 'delete'>('menu');
  const updateSet = useUpdateSet(set.id);
  const addSet = useAddSet();
  const shareSet = useShareSet();
  const showToast = useShowToast();

  function handleShare(): void {
    shareSet(set);
    onClose();
  }

  function handleDuplicate(): void {
    addSet(createProgramSet(getSetContent(set), 'local'), copy => {
      onClose();
      showToast(`Saved a copy as “${copy.name}”`);
    });
  }

  async function createPdf(options: ReportOptions): Promise<Uint8Array> {
    // Imported on demand, so that the PDF libraries are not evaluated at launch.
    const { createProgramSheets } = await import('@/reports/programSheets');
    return createProgramSheets(set, options);
  }

  switch (view) {
    case 'rename':
      return (
        <SetDetailsSheet
          title="Rename set"
          initialDetails={set}
          onSubmit={details => updateSet(storedSet => ({ ...storedSet, ...details }), onClose)}
          onClose={onClose}
        />
      );
    case 'print':
      return (
        <ReportProgressSheet
          title={`${set.name} program sheets`}
          createPdf={createPdf}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteSetDialog set={set} onDeleted={onDeleted} onCancel={onClose} />;
    case 'menu':
      return (
        <ActionSheet
          title={set.name}
          subtitle={`${set.modelCode ?? 'No model'} · ${formatCount(
            set.programs.length,
            'program'
          )}`}
          onClose={onClose}>
          <ActionRow
            icon="share-social-outline"
            title="Share set file"
            subtitle="A colleague opens it in Washwright"
            onPress={handleShare}
          />
          <ActionRow
            icon="document-text-outline"
            title="Program sheets (PDF)"
            subtitle="To print, or to send to the customer"
            disabledReason={set.programs.length === 0 ? 'Add a program first' : null}
            onPress={() => setView('print')}
          />
          {!isShareOnly && (
            <>
              <ActionRow
                icon="create-outline"
                title="Rename"
                subtitle="Name and site note"
                onPress={() => setView('rename')}
              />
              <ActionRow icon="copy-outline" title="Duplicate" onPress={handleDuplicate} />
              <ActionRow
                tone="danger"
                icon="trash-outline"
                title="Delete"
                onPress={() => setView('delete')}
              />
            </>
          )}
        </ActionSheet>
      );
  }
}

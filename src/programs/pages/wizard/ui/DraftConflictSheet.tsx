import type { ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { findOriginalProgram, type WizardDraft } from '@/domain/wizardDraft';
import type { WizardExit } from '../../../hooks/useWizardExit';

type DraftConflictSheetProps = { set: ProgramSet; draft: WizardDraft; exit: WizardExit };

/** Asks where to save a resumed draft whose slot changed while the draft was pending. */
export function DraftConflictSheet({ set, draft, exit }: DraftConflictSheetProps): ReactElement {
  const original = findOriginalProgram(set, draft);
  const freeSlot = listFreeSlots(set).at(0);
  return (
    <ActionSheet
      title={original ? `“${original.name}” has changed` : `Slot ${draft.slot} is now in use`}
      subtitle="That happened after you left this unfinished."
      onClose={exit.closePrompt}>
      <ActionRow
        icon="copy-outline"
        title="Keep both"
        subtitle={`Save this one in slot ${freeSlot}`}
        disabledReason={freeSlot ? null : SET_FULL_MESSAGE}
        onPress={() => exit.saveProgram(draft)}
      />
      <ActionRow
        icon="time-outline"
        title="Finish later"
        subtitle="Look at the set first"
        onPress={exit.leavePage}
      />
      {original && (
        <ActionRow
          tone="danger"
          icon="swap-horizontal-outline"
          title="Replace it"
          subtitle="Its later changes are lost"
          onPress={() =>
            exit.saveProgram({
              ...draft,
              original: { programId: original.id, updatedAt: original.updatedAt },
            })
          }
        />
      )}
    </ActionSheet>
  );
}

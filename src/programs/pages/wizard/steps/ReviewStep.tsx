import { useDeferredValue, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { RenameSheet } from '@/components/common/RenameSheet';
import { SectionTitle } from '@/components/common/SectionTitle';
import { PageContent } from '@/components/layout/Page';
import { BathRow } from '../../../components/BathRow';
import { DeleteBathDialog } from '../../../components/DeleteBathDialog';
import { PresetNotices } from '../../../components/PresetNotices';
import { PhaseSummaryCard } from '../ui/PhaseSummaryCard';
import type { StepProps } from './stepProps';

export function ReviewStep({
  wizard,
  bath,
  set: { channelAssignments },
  issueNotices,
}: StepProps): ReactElement {
  const { draft, appliedPreset } = wizard;
  const [openModal, setOpenModal] = useState<'programName' | 'bathName' | 'delete' | null>(null);
  const closeModal = (): void => setOpenModal(null);
  // They start below the visible area, so they can wait for the second frame.
  const otherBaths = useDeferredValue(draft.baths, []).filter(other => other.index !== bath.index);
  const editIcon = <Icon name="create-outline" />;

  function renameProgram(name: string): void {
    wizard.renameProgram(name);
    closeModal();
  }

  function renameBath(name: string): void {
    wizard.updateCurrentBath({ name });
    closeModal();
  }

  function removeBath(): void {
    wizard.removeCurrentBath();
    closeModal();
  }

  return (
    <PageContent>
      {issueNotices}
      <RowCard>
        <ListRow
          title={draft.name}
          subtitle="Program name"
          trailing={editIcon}
          onPress={() => setOpenModal('programName')}
        />
        <ListRow
          title={bath.name}
          subtitle={`Bath ${bath.index + 1} of ${draft.baths.length}`}
          trailing={editIcon}
          onPress={() => setOpenModal('bathName')}
        />
      </RowCard>
      {appliedPreset && (
        <PresetNotices
          chemicals={appliedPreset.chemicals}
          channelAssignments={channelAssignments}
        />
      )}
      <PhaseSummaryCard
        bath={bath}
        channelAssignments={channelAssignments}
        onOpenPhase={wizard.goToStep}
      />
      {otherBaths.length > 0 && (
        <>
          <Button
            variant="secondary"
            size="small"
            icon="trash-outline"
            label="Delete this bath"
            onPress={() => setOpenModal('delete')}
          />
          <SectionTitle title="Other baths" />
          <RowCard>
            {otherBaths.map(other => (
              <BathRow
                key={other.index}
                bath={other}
                onPress={() => wizard.goToStep('review', other.index)}
              />
            ))}
          </RowCard>
        </>
      )}
      {openModal === 'programName' && (
        <RenameSheet
          title="Rename program"
          label="Program name"
          initialName={draft.name}
          onSubmit={renameProgram}
          onClose={closeModal}
        />
      )}
      {openModal === 'bathName' && (
        <RenameSheet
          title="Rename bath"
          label="Bath name"
          initialName={bath.name}
          onSubmit={renameBath}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteBathDialog bath={bath} onConfirm={removeBath} onCancel={closeModal} />
      )}
    </PageContent>
  );
}

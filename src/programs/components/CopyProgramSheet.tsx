import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Sheet, SheetContent } from '@/components/common/Sheet';
import { ClampWarning } from '@/components/laundry/ClampWarning';
import { SetPickerSheet } from '@/components/laundry/SetPickerSheet';
import { adaptProgram, matchChannels, type ChannelMatch } from '@/domain/editing/copyProgram';
import { addPrograms } from '@/domain/editing/editPrograms';
import { describeInvalidReason } from '@/domain/format/describeIssue';
import { SET_FULL_MESSAGE } from '@/domain/format/labels';
import { findModelByCode } from '@/domain/machineModels';
import type { Program } from '@/domain/program';
import { listFreeSlots, type ProgramSet } from '@/domain/programSet';
import { useShowToast } from '@/hooks/overlay.store';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { ChannelMatchList } from './ChannelMatchList';
import { TargetChannelSheet } from './TargetChannelSheet';

type CopyProgramSheetProps = { sourceSet: ProgramSet; program: Program; onClose: () => void };

/** Picks the target set, then shows how the program is adapted to it. */
export function CopyProgramSheet(props: CopyProgramSheetProps): ReactElement {
  const [targetSet, setTargetSet] = useState<ProgramSet | null>(null);
  const showToast = useShowToast();
  if (targetSet) {
    return <CopyPreviewSheet {...props} targetSet={targetSet} />;
  }
  return (
    <SetPickerSheet
      title={`Copy “${props.program.name}”`}
      subtitle="Choose the set to copy it to."
      excludedSetId={props.sourceSet.id}
      onSelect={set =>
        listFreeSlots(set).length > 0 ? setTargetSet(set) : showToast(SET_FULL_MESSAGE)
      }
      onClose={props.onClose}
    />
  );
}

function CopyPreviewSheet({
  sourceSet,
  targetSet,
  program,
  onClose,
}: CopyProgramSheetProps & { targetSet: ProgramSet }): ReactElement {
  const updateSet = useUpdateSet(targetSet.id);
  const showToast = useShowToast();
  const assignments = {
    sourceAssignments: sourceSet.channelAssignments,
    targetAssignments: targetSet.channelAssignments,
  };
  const [matches, setMatches] = useState(() => matchChannels(program, assignments));
  const [editedMatch, setEditedMatch] = useState<ChannelMatch | null>(null);
  const { content, clampedSpeeds } = adaptProgram(program, targetSet, matches);
  const invalidReason = describeInvalidReason(content, targetSet);
  const hasUndecidedChannel = matches.some(match => match.target === 'undecided');
  const destination = `slot ${listFreeSlots(targetSet)[0]} of ${targetSet.name}`;

  function selectTarget(target: ChannelMatch['target']): void {
    setMatches(matches.map(match => (match === editedMatch ? { ...match, target } : match)));
    setEditedMatch(null);
  }

  function handleCopy(): void {
    updateSet(
      storedSet => addPrograms(storedSet, [content]),
      () => {
        onClose();
        showToast(`Copied to ${destination}`);
      }
    );
  }

  if (editedMatch) {
    return (
      <TargetChannelSheet
        {...assignments}
        matches={matches}
        editedMatch={editedMatch}
        onSelect={selectTarget}
        onClose={() => setEditedMatch(null)}
      />
    );
  }
  return (
    <Sheet
      title={`Copy “${program.name}”`}
      subtitle={`To ${destination}`}
      onClose={onClose}
      footer={
        <Button
          label={hasUndecidedChannel ? 'Choose each channel' : 'Copy program'}
          isDisabled={hasUndecidedChannel}
          onPress={handleCopy}
          flexGrow={1}
        />
      }>
      <SheetContent>
        {matches.length > 0 && (
          <ChannelMatchList {...assignments} matches={matches} onEdit={setEditedMatch} />
        )}
        {invalidReason && (
          <Notice tone="danger" title="The copy will be invalid." message={`${invalidReason}.`} />
        )}
        <ClampWarning changes={clampedSpeeds} model={findModelByCode(targetSet.modelCode)} />
        <Notice tone="info" message="Levels, temperatures and dosing times stay the same." />
      </SheetContent>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormSheet } from '@/components/common/FormSheet';
import { Notice } from '@/components/common/Notice';
import { NumberRow } from '@/components/common/NumberRow';
import { addPrograms } from '@/domain/editing/editPrograms';
import { formatDoseVolume } from '@/domain/format/describeBath';
import { describeInvalidReason } from '@/domain/format/describeIssue';
import { formatCount, joinDetails } from '@/domain/format/quantities';
import { RANGES } from '@/domain/limits';
import type { ProgramSet } from '@/domain/programSet';
import {
  createTemplatePrograms,
  findChemicalAssignment,
  getPresetContext,
  listPresetChemicals,
} from '@/domain/templates/applyPresets';
import { DEFAULT_DOSE_TIMES, type PresetChemical } from '@/domain/templates/bathPresets';
import type { ProgramTemplate } from '@/domain/templates/programTemplates';
import { COMMON_UNITS } from '@/domain/units';
import { isProgramValid } from '@/domain/validation/validateProgram';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { useSettings } from '@/hooks/useSettings';
import { PresetNotices } from '../../../components/PresetNotices';
import { PresetSetupSheet } from '../../../components/PresetSetupSheet';

type AddTemplatesSheetProps = {
  set: ProgramSet;
  templates: ProgramTemplate[];
  onClose: () => void;
};

/** Asks for the model and channels if the set lacks them, then for the dosing times, and adds. */
export function AddTemplatesSheet({
  set,
  templates,
  onClose,
}: AddTemplatesSheetProps): ReactElement {
  const navigation = useNavigation();
  const { unitSystem } = useSettings();
  const updateSet = useUpdateSet(set.id);
  const [doseTimes, setDoseTimes] = useState(DEFAULT_DOSE_TIMES);
  const { channelAssignments } = set;
  const presets = templates.flatMap(template => template.baths);
  const context = getPresetContext(set, presets);

  if (!context) {
    return <PresetSetupSheet set={set} onClose={onClose} />;
  }
  const chemicals = listPresetChemicals(presets);
  const programs = createTemplatePrograms(templates, { ...context, doseTimes });
  const invalidProgram = programs.find(program => !isProgramValid(program, set));

  function renderDoseTime(chemical: PresetChemical): ReactElement | null {
    const assignment = findChemicalAssignment(channelAssignments, chemical);
    if (!assignment) {
      return null;
    }
    const dose = { channel: assignment.channel, durationSec: doseTimes[chemical] };
    return (
      <NumberRow
        key={chemical}
        label={assignment.name}
        detail={joinDetails([
          `Channel ${dose.channel}`,
          formatDoseVolume(dose, { unitSystem, channelAssignments }),
        ])}
        value={dose.durationSec}
        range={RANGES.durationSec}
        unit={COMMON_UNITS.seconds}
        step={1}
        onChange={durationSec => setDoseTimes({ ...doseTimes, [chemical]: durationSec })}
      />
    );
  }

  return (
    <FormSheet
      title="Dosing times"
      subtitle="They apply to every program that you add now."
      submitLabel={`Add ${formatCount(programs.length, 'program')}`}
      isSubmitDisabled={invalidProgram !== undefined}
      hasUnsavedChanges={doseTimes !== DEFAULT_DOSE_TIMES}
      onSubmit={() => updateSet(storedSet => addPrograms(storedSet, programs), navigation.goBack)}
      onClose={onClose}>
      {invalidProgram && (
        <Notice
          tone="danger"
          title={`${invalidProgram.name} would be invalid.`}
          message={`${describeInvalidReason(invalidProgram, set)}.`}
        />
      )}
      {chemicals.length === 0 && (
        <Notice
          tone="info"
          message="This program doses no chemicals, so there are no times to set."
        />
      )}
      <PresetNotices chemicals={chemicals} channelAssignments={channelAssignments} />
      <View className="-mx-4 -my-2">{chemicals.map(renderDoseTime)}</View>
    </FormSheet>
  );
}

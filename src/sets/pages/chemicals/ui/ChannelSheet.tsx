import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { FormSheet } from '@/components/common/FormSheet';
import { NumberRow } from '@/components/common/NumberRow';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import {
  CHEMICAL_TYPES,
  findAssignment,
  replaceAssignment,
  type ChannelAssignment,
  type ChemicalType,
} from '@/domain/channelAssignment';
import { CHEMICAL_TYPE_LABELS } from '@/domain/format/labels';
import { MAX_NAME_LENGTH, RANGES } from '@/domain/limits';
import type { ProgramSet } from '@/domain/programSet';
import { UNITS } from '@/domain/units';
import { useFieldValidity } from '@/hooks/useFormValidity';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { useSettings } from '@/hooks/useSettings';

type ChannelSheetProps = { set: ProgramSet; channel: number; onClose: () => void };

export function ChannelSheet({ set, channel, onClose }: ChannelSheetProps): ReactElement {
  const { unitSystem } = useSettings();
  const updateSet = useUpdateSet(set.id);
  const savedAssignment = findAssignment(set.channelAssignments, channel);
  const [edits, setEdits] = useState<Partial<ChannelAssignment>>({});
  const {
    name = '',
    chemicalType = null,
    flowRateMlPerMin = null,
  } = { ...savedAssignment, ...edits };

  function saveAssignment(assignment: ChannelAssignment | null): void {
    updateSet(
      storedSet => ({
        ...storedSet,
        channelAssignments: replaceAssignment(storedSet.channelAssignments, channel, assignment),
      }),
      onClose
    );
  }

  /** The name follows the type until the user types a name of their own. */
  function selectType(newType: ChemicalType): void {
    const hasDefaultName =
      name === '' || (chemicalType !== null && name === CHEMICAL_TYPE_LABELS[chemicalType]);
    setEdits({
      ...edits,
      chemicalType: newType,
      name: hasDefaultName ? CHEMICAL_TYPE_LABELS[newType] : name,
    });
  }

  return (
    <FormSheet
      title={`Channel ${channel}`}
      subtitle="What does this pump carry?"
      hasUnsavedChanges={Object.keys(edits).length > 0}
      onSubmit={() =>
        chemicalType &&
        saveAssignment({ channel, name: name.trim(), chemicalType, flowRateMlPerMin })
      }
      onClose={onClose}
      secondaryAction={
        savedAssignment && (
          <Button
            variant="secondary"
            label="Clear"
            onPress={() => saveAssignment(null)}
            flexGrow={1}
          />
        )
      }>
      <ChemicalTypeField chemicalType={chemicalType} onChange={selectType} />
      <TextField
        label="Product name"
        value={name}
        onChange={newName => setEdits({ ...edits, name: newName })}
        maxLength={MAX_NAME_LENGTH}
      />
      <View className="-mx-4 -my-2">
        <NumberRow
          isOptional
          label="Pump flow"
          detail="Optional"
          value={flowRateMlPerMin ?? 0}
          range={{ ...RANGES.flowRateMlPerMin, min: 0 }}
          unit={UNITS[unitSystem].flowRate}
          step={10}
          onChange={value => setEdits({ ...edits, flowRateMlPerMin: value || null })}
        />
      </View>
    </FormSheet>
  );
}

type ChemicalTypeFieldProps = {
  chemicalType: ChemicalType | null;
  onChange: (chemicalType: ChemicalType) => void;
};

function ChemicalTypeField({ chemicalType, onChange }: ChemicalTypeFieldProps): ReactElement {
  useFieldValidity(chemicalType !== null);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between">
        <Text variant="label">Type</Text>
        {chemicalType === null && <Text variant="caption">Required</Text>}
      </View>
      <ChoiceChips
        label="Type"
        values={CHEMICAL_TYPES}
        valueLabels={CHEMICAL_TYPE_LABELS}
        selectedValue={chemicalType}
        onChange={onChange}
      />
    </View>
  );
}

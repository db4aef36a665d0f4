import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet, SheetContent } from '@/components/common/Sheet';
import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { getDoseIntervals } from '@/domain/dosing';
import { summarizeBaths } from '@/domain/format/describeBath';
import { findModelByCode } from '@/domain/machineModels';
import type { ProgramSet } from '@/domain/programSet';
import { createTemplatePrograms, listPresetChemicals } from '@/domain/templates/applyPresets';
import { DEFAULT_DOSE_TIMES } from '@/domain/templates/bathPresets';
import type { ProgramTemplate } from '@/domain/templates/programTemplates';
import { BathRow } from '../../../components/BathRow';
import { DoseList } from '../../../components/DoseList';
import { PresetNotices } from '../../../components/PresetNotices';
import { TimelineChart } from '../../../components/timeline/TimelineChart';

type TemplatePreviewSheetProps = {
  set: ProgramSet;
  template: ProgramTemplate;
  isSelected: boolean;
  onToggle: () => void;
  onClose: () => void;
};

export function TemplatePreviewSheet({
  set,
  template,
  isSelected,
  onToggle,
  onClose,
}: TemplatePreviewSheetProps): ReactElement {
  // A set without assignments is previewed on the common ones, which it is offered when adding.
  const channelAssignments =
    set.channelAssignments.length > 0 ? set.channelAssignments : COMMON_CHANNEL_ASSIGNMENTS;
  const [{ baths }] = createTemplatePrograms([template], {
    model: findModelByCode(set.modelCode),
    channelAssignments,
    doseTimes: DEFAULT_DOSE_TIMES,
  });

  return (
    <Sheet
      title={template.name}
      subtitle={summarizeBaths(baths)}
      onClose={onClose}
      footer={
        <Button
          variant={isSelected ? 'secondary' : 'primary'}
          label={isSelected ? 'Deselect' : 'Select'}
          onPress={onToggle}
          flexGrow={1}
        />
      }>
      <SheetContent className="py-4">
        <View className="px-4 pb-2">
          <TimelineChart baths={baths} />
        </View>
        {baths.map(bath => (
          <BathRow key={bath.index} bath={bath}>
            <DoseList
              doses={getDoseIntervals(bath.dosing)}
              channelAssignments={channelAssignments}
            />
          </BathRow>
        ))}
        <View className="gap-3 px-4 pt-2">
          <PresetNotices
            chemicals={listPresetChemicals(template.baths)}
            channelAssignments={channelAssignments}
          />
        </View>
      </SheetContent>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '@/components/common/ActionRow';
import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SetPickerSheet } from '@/components/laundry/SetPickerSheet';
import { describeTransferRequirement } from '@/domain/format/describeSet';
import type { ProgramSet } from '@/domain/programSet';
import { useShowToast } from '@/hooks/overlay.store';
import { useDeviceRecord } from '../../../hooks/useDeviceRecord';
import { useMachine } from '../../../hooks/useMachine';
import { ControllerModelSheet } from './ControllerModelSheet';
import { ReadMemorySheet } from './ReadMemorySheet';

export function MachineActions(): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { model, adapter } = useMachine();
  const { device } = useDeviceRecord(adapter.deviceId);
  const [openSheet, setOpenSheet] = useState<'write' | 'read' | 'model' | null>(
    model ? null : 'model'
  );
  const closeSheet = (): void => setOpenSheet(null);
  const disabledReason = model ? null : 'Choose the model first';

  function reviewSet(set: ProgramSet): void {
    const requirement = describeTransferRequirement(set);
    if (requirement) {
      showToast(`${set.name}: ${requirement}`);
    } else {
      closeSheet();
      navigation.navigate('WriteReview', { setId: set.id });
    }
  }

  return (
    <>
      {!model && (
        <Notice
          tone="warning"
          title="This controller has no known model."
          message="Choose it to write or read programs."
          onPress={() => setOpenSheet('model')}
        />
      )}
      <RowCard>
        <LinkRow
          icon="arrow-up-circle-outline"
          title="Write set"
          subtitle="Send programs to this machine"
          disabledReason={disabledReason}
          onPress={() => setOpenSheet('write')}
        />
        <LinkRow
          icon="arrow-down-circle-outline"
          title="Read memory"
          subtitle="Back up or edit what it holds"
          disabledReason={disabledReason}
          onPress={() => setOpenSheet('read')}
        />
        <LinkRow
          icon="build-outline"
          title="Maintenance"
          subtitle="Counters and parameters"
          onPress={() => navigation.navigate('Maintenance')}
        />
      </RowCard>
      <RowCard>
        {device && (
          <LinkRow
            icon="document-text-outline"
            title="Machine record"
            subtitle="Name, service report and history"
            onPress={() => navigation.navigate('MachineRecord', { deviceId: device.id })}
          />
        )}
        {model && (
          <LinkRow
            icon="hardware-chip-outline"
            title="Change model"
            subtitle={`If the rating plate doesn’t say ${model.code}`}
            onPress={() => setOpenSheet('model')}
          />
        )}
      </RowCard>
      {openSheet === 'write' && (
        <SetPickerSheet
          title="Write set"
          subtitle="You review the changes before anything is sent."
          onSelect={reviewSet}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'read' && <ReadMemorySheet onClose={closeSheet} />}
      {openSheet === 'model' && <ControllerModelSheet onClose={closeSheet} />}
    </>
  );
}

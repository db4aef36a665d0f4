import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CommonChannelsSheet } from '@/components/laundry/CommonChannelsSheet';
import { SetModelSheet } from '@/components/laundry/SetModelSheet';
import type { ProgramSet } from '@/domain/programSet';

type PresetSetupSheetProps = {
  set: ProgramSet;
  onSaved?: (set: ProgramSet) => void;
  onClose: () => void;
};

/** Asks for what getPresetContext() lacks: first the set's model, then its channel assignments. */
export function PresetSetupSheet({ set, onSaved, onClose }: PresetSetupSheetProps): ReactElement {
  const navigation = useNavigation();

  function openChemicals(): void {
    onClose();
    navigation.navigate('Chemicals', { setId: set.id });
  }

  return set.modelCode === null ? (
    <SetModelSheet
      set={set}
      subtitle="Spin speeds depend on the model. It is on the machine’s rating plate."
      onSaved={onSaved}
      onClose={onClose}
    />
  ) : (
    <CommonChannelsSheet
      setId={set.id}
      onSaved={onSaved}
      onDecline={openChemicals}
      onClose={onClose}
    />
  );
}

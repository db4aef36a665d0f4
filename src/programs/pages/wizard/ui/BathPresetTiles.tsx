import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatTemperature } from '@/domain/format/quantities';
import type { ProgramSet } from '@/domain/programSet';
import { getPresetContext, type PresetContext } from '@/domain/templates/applyPresets';
import { BATH_PRESETS, type BathPreset } from '@/domain/templates/bathPresets';
import { useSettings } from '@/hooks/useSettings';
import { FILL_TYPE_COLORS } from '@/theme/tokens';
import { PresetSetupSheet } from '../../../components/PresetSetupSheet';

type BathPresetTilesProps = {
  set: ProgramSet;
  onApply: (preset: BathPreset, context: PresetContext) => void;
};

export function BathPresetTiles({ set, onApply }: BathPresetTilesProps): ReactElement {
  const { unitSystem } = useSettings();
  const [pendingPreset, setPendingPreset] = useState<BathPreset | null>(null);

  function selectPreset(preset: BathPreset, currentSet: ProgramSet): void {
    const context = getPresetContext(currentSet, [preset]);
    if (context) {
      onApply(preset, context);
    } else {
      setPendingPreset(preset);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {BATH_PRESETS.map(preset => (
        <Card key={preset.name} className="min-w-[30%] grow">
          <Pressable
            role="button"
            onPress={() => selectPreset(preset, set)}
            className="items-center px-2 py-2.5 active:opacity-60">
            <View className="flex-row items-center gap-1.5">
              <View
                className="size-2 rounded-full"
                style={{ backgroundColor: FILL_TYPE_COLORS[preset.fillType] }}
              />
              <Text variant="label">{preset.name}</Text>
            </View>
            <Text variant="caption">{`${formatTemperature(preset.tempC, unitSystem)} · ${
              preset.durationMin
            } min`}</Text>
          </Pressable>
        </Card>
      ))}
      {pendingPreset && (
        <PresetSetupSheet
          set={set}
          onSaved={savedSet => selectPreset(pendingPreset, savedSet)}
          onClose={() => setPendingPreset(null)}
        />
      )}
    </View>
  );
}

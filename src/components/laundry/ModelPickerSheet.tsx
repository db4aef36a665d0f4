import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatModelSpecs, formatQuantity } from '@/domain/format/quantities';
import {
  findModelByCode,
  MACHINE_MODELS,
  MODEL_SERIES,
  type MachineModel,
  type ModelSeries,
} from '@/domain/machineModels';
import { matchesQuery } from '@/domain/text';
import { UNITS } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';
import { Button } from '../common/Button';
import { ChoiceChips } from '../common/ChoiceChips';
import { ChoiceRow } from '../common/ChoiceRow';
import { IconTile } from '../common/IconTile';
import { SearchField } from '../common/SearchField';
import { SectionTitle } from '../common/SectionTitle';
import { Sheet, SheetContent } from '../common/Sheet';
import { StatusView } from '../common/StatusView';

type ModelPickerSheetProps = {
  title?: string;
  subtitle?: string;
  initialModelCode: string | null;
  isSaving?: boolean;
  onConfirm: (model: MachineModel) => void;
  onClose: () => void;
};

export function ModelPickerSheet({
  title = 'Machine model',
  subtitle = 'The model is on the machine’s rating plate.',
  initialModelCode,
  isSaving,
  onConfirm,
  onClose,
}: ModelPickerSheetProps): ReactElement {
  const { unitSystem } = useSettings();
  const [selectedModel, setSelectedModel] = useState(findModelByCode(initialModelCode));
  const [series, setSeries] = useState<ModelSeries>(selectedModel?.series ?? MODEL_SERIES[0]);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const models = MACHINE_MODELS.filter(model =>
    isSearching
      ? matchesQuery([model.code, formatQuantity(model.capacityKg, UNITS[unitSystem].mass)], query)
      : model.series === series
  );

  function selectSeries(newSeries: ModelSeries): void {
    setSeries(newSeries);
    setQuery('');
  }

  const confirmButton = (
    <Button
      label={selectedModel ? `Use ${selectedModel.code}` : 'Choose a model'}
      isDisabled={!selectedModel}
      isLoading={isSaving}
      onPress={() => selectedModel && onConfirm(selectedModel)}
      flexGrow={1}
    />
  );
  return (
    <Sheet isFullHeight title={title} subtitle={subtitle} onClose={onClose} footer={confirmButton}>
      <SheetContent className="pb-2">
        <View className="gap-3 px-4 pb-1 pt-4">
          <SearchField
            label="Search models"
            placeholder="Model or capacity"
            query={query}
            onChange={setQuery}
          />
          <ChoiceChips
            label="Series"
            values={MODEL_SERIES}
            selectedValue={isSearching ? null : series}
            onChange={selectSeries}
          />
          <SectionTitle title={isSearching ? 'All series' : `${series} series`} />
        </View>
        {models.map(model => (
          <ChoiceRow
            key={model.code}
            leading={<IconTile icon="hardware-chip-outline" />}
            title={model.code}
            subtitle={formatModelSpecs(model, unitSystem)}
            isChecked={model === selectedModel}
            onPress={() => setSelectedModel(model)}
          />
        ))}
        {models.length === 0 && (
          <StatusView
            icon="search-outline"
            tone="neutral"
            title="No matching model"
            message="Check the rating plate, or choose a series."
          />
        )}
      </SheetContent>
    </Sheet>
  );
}

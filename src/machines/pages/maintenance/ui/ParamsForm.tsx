import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chevron } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { RowCard } from '@/components/common/Card';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ListRow } from '@/components/common/ListRow';
import { NumberRow } from '@/components/common/NumberRow';
import { Pill } from '@/components/common/Pill';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { formatParam, PARAM_LABELS } from '@/domain/format/describeMaintenance';
import { LANGUAGE_LABELS, TEMP_REG_MODE_LABELS } from '@/domain/format/labels';
import { RANGES } from '@/domain/limits';
import {
  CONTROLLER_LANGUAGES,
  TEMP_REG_MODES,
  type ControllerLanguage,
  type ControllerParams,
  type ParamName,
} from '@/domain/maintenance';
import { COMMON_UNITS, UNITS } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';

type ParamsFormProps = {
  params: ControllerParams;
  savedParams: ControllerParams;
  onChange: (changes: Partial<ControllerParams>) => void;
};

export function ParamsForm({ params, savedParams, onChange }: ParamsFormProps): ReactElement {
  const { unitSystem } = useSettings();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);

  function renderEditedPill(name: ParamName): ReactElement | null {
    return params[name] === savedParams[name] ? null : (
      <View className="mt-1 items-start">
        <Pill tone="info" label={`Was ${formatParam(savedParams, name, unitSystem)}`} />
      </View>
    );
  }

  function selectLanguage(language: ControllerLanguage): void {
    onChange({ language });
    setIsLanguageOpen(false);
  }

  return (
    <>
      <RowCard>
        <View className="gap-2 px-4 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="title" className="shrink">
              {PARAM_LABELS.tempRegMode}
            </Text>
            {renderEditedPill('tempRegMode')}
          </View>
          <SegmentedControl
            label={PARAM_LABELS.tempRegMode}
            values={TEMP_REG_MODES}
            valueLabels={TEMP_REG_MODE_LABELS}
            selectedValue={params.tempRegMode}
            onChange={tempRegMode => onChange({ tempRegMode })}
          />
        </View>
        <NumberRow
          label={PARAM_LABELS.hysteresisC}
          badge={renderEditedPill('hysteresisC')}
          value={params.hysteresisC}
          range={RANGES.hysteresisC}
          unit={UNITS[unitSystem].temperatureDifference}
          step={1}
          onChange={hysteresisC => onChange({ hysteresisC })}
        />
        <NumberRow
          label={PARAM_LABELS.serviceInterval}
          detail="Programs; 0 is off"
          badge={renderEditedPill('serviceInterval')}
          value={params.serviceInterval}
          range={RANGES.serviceInterval}
          unit={COMMON_UNITS.count}
          step={50}
          onChange={serviceInterval => onChange({ serviceInterval })}
        />
        <ListRow
          title={PARAM_LABELS.language}
          subtitle="Shown on the machine"
          trailing={
            <>
              <Text isCompact variant="label">
                {LANGUAGE_LABELS[params.language]}
              </Text>
              <Chevron />
            </>
          }
          onPress={() => setIsLanguageOpen(true)}>
          {renderEditedPill('language')}
        </ListRow>
      </RowCard>
      {isLanguageOpen && (
        <ActionSheet
          title={PARAM_LABELS.language}
          subtitle="For the machine’s own display"
          onClose={() => setIsLanguageOpen(false)}>
          {CONTROLLER_LANGUAGES.map(language => (
            <ChoiceRow
              key={language}
              title={LANGUAGE_LABELS[language]}
              isChecked={language === params.language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ActionSheet>
      )}
    </>
  );
}

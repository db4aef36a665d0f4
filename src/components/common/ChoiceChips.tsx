import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

type ChoiceChipsProps<Value extends string> = {
  label: string;
  values: readonly Value[];
  /** The default label is the value itself. */
  valueLabels?: Record<Value, string>;
  selectedValue: Value | null;
  onChange: (value: Value) => void;
};

/** Radio buttons that wrap onto as many lines as they need. */
export function ChoiceChips<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            className="min-w-touch grow p-0.5 active:opacity-60">
            <View
              className={`min-h-touch items-center justify-center rounded-control px-3 ${
                isSelected ? 'bg-primary' : 'bg-surfaceMuted'
              }`}>
              <Text isCompact variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {valueLabels?.[value] ?? value}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

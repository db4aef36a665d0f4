import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from './Text';

type SegmentedControlProps<Value extends string> = {
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-border">
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            className="flex-1 p-1 active:opacity-60">
            <View
              className={`min-h-10 items-center justify-center rounded-[9px] ${
                isSelected ? 'bg-primary' : 'bg-border'
              }`}>
              <Text isCompact variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {valueLabels[value]}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useScreenMetrics';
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
  // Seven touch targets fit on one line of a regular screen, and wrap as four and three otherwise.
  const minWidthClass = useIsNarrowScreen() ? 'min-w-[25%]' : 'min-w-touch';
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
            className={`grow p-0.5 active:opacity-60 ${minWidthClass}`}>
            <View
              className={`min-h-touch items-center justify-center rounded-control px-2.5 ${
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

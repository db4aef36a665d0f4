import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '@/hooks/useScreenMetrics';
import { ChoiceMark } from './ChoiceRow';
import { Icon, type IconName } from './Icon';
import { SelectableTile } from './SelectableTile';
import { Text } from './Text';

export type TileOption<Value> = {
  value: Value;
  label: string;
  description: string;
  icon: IconName;
  color: string;
};

const SIZES = {
  regular: {
    tile: 'gap-0.5 py-3.5',
    outerCircle: 'size-[68px]',
    innerCircle: 'size-14',
    iconSize: 28,
  },
  small: { tile: 'py-2.5', outerCircle: 'size-touch', innerCircle: 'size-10', iconSize: 22 },
};

type OptionTilesProps<Value> = {
  label: string;
  options: TileOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
};

/** A two-column grid from which the user chooses one option. */
export function OptionTiles<Value extends string>({
  label,
  options,
  selectedValue,
  onChange,
}: OptionTilesProps<Value>): ReactElement {
  const { tile, outerCircle, innerCircle, iconSize } = useIsShortScreen()
    ? SIZES.small
    : SIZES.regular;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-3">
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <SelectableTile
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            onPress={() => !isSelected && onChange(option.value)}
            className={`grow basis-2/5 rounded-card px-2 ${tile}`}>
            <View className={`mb-1.5 items-center justify-center ${outerCircle}`}>
              <View
                className="absolute inset-0 rounded-full opacity-15"
                style={{ backgroundColor: option.color }}
              />
              <View
                className={`items-center justify-center rounded-full ${innerCircle}`}
                style={{ backgroundColor: option.color }}>
                <Icon name={option.icon} size={iconSize} color="onFill" />
              </View>
            </View>
            <Text isCompact variant="title">
              {option.label}
            </Text>
            <Text isCompact variant="caption" className="text-center">
              {option.description}
            </Text>
            {isSelected && (
              <View className="absolute right-2 top-2">
                <ChoiceMark role="radio" isChecked />
              </View>
            )}
          </SelectableTile>
        );
      })}
    </View>
  );
}

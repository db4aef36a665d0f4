import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { NumberBox, NumberMessage, StepButton } from '@/components/common/NumberBox';
import { SelectableTile } from '@/components/common/SelectableTile';
import { Text } from '@/components/common/Text';
import { formatQuantity, formatRange } from '@/domain/format/quantities';
import { useNumberInput, type NumberInputOptions } from '@/hooks/useNumberInput';

type NumberCardProps = NumberInputOptions & {
  step: number;
  illustration: ReactNode;
  /** A line below the value, after its limits. */
  detail: string | null;
  /** The default caption is the formatted value. */
  presets: { label: string; value: number; caption?: string }[];
};

/** The input of a page that asks for one number: typed, stepped or chosen from presets. */
export function NumberCard({
  step,
  illustration,
  detail,
  presets,
  ...options
}: NumberCardProps): ReactElement {
  const input = useNumberInput(options);
  return (
    <>
      <Card className="items-center gap-2 p-4">
        {illustration}
        <View className="flex-row items-center justify-between self-stretch">
          <StepButton input={input} step={-step} />
          <NumberBox input={input} size="large" />
          <StepButton input={input} step={step} />
        </View>
        {input.error ? (
          <NumberMessage input={input} />
        ) : (
          <View className="flex-row flex-wrap justify-center gap-x-4">
            <Text variant="caption">{formatRange(options.range, options.unit)}</Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </View>
        )}
      </Card>
      <View
        role="radiogroup"
        aria-label={`${options.label} presets`}
        className="flex-row flex-wrap gap-2">
        {presets.map(({ label, value, caption = formatQuantity(value, options.unit) }) => (
          <SelectableTile
            key={label}
            label={`${label}, ${caption}`}
            isSelected={value === options.value}
            onPress={() => input.setValue(value)}
            className="flex-1 rounded-control py-1.5">
            <Text isCompact variant="label" className="text-center">
              {label}
            </Text>
            <Text isCompact variant="caption">
              {caption}
            </Text>
          </SelectableTile>
        ))}
      </View>
    </>
  );
}

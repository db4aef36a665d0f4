import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatRange } from '@/domain/format/quantities';
import { useNumberInput, type NumberInputOptions } from '@/hooks/useNumberInput';
import { NumberBox, NumberMessage, StepButton } from './NumberBox';
import { Text } from './Text';

const MIN_LABEL_WIDTH = 88;
const CONTROLS_WIDTH = 192;
const WIDE_CONTROLS_WIDTH = 228;

type NumberRowProps = NumberInputOptions & {
  step: number;
  /** A line below the limits. */
  detail?: string | null;
  /** Shown below the row, so that the steppers stay in place when it appears. */
  badge?: ReactNode;
};

/** A labelled number with its limits and steppers. The steppers wrap below on a narrow screen. */
export function NumberRow({ step, detail, badge, ...options }: NumberRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const input = useNumberInput(options);
  const hasLongUnit = options.unit.symbol.length > 3;
  const controlsWidth = (hasLongUnit ? WIDE_CONTROLS_WIDTH : CONTROLS_WIDTH) * fontScale;
  return (
    <View className="gap-1.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow-[100]" style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}>
          <Text variant="title">{options.label}</Text>
          <Text variant="caption">{formatRange(options.range, options.unit)}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {/* Without a basis, Yoga measures a row with a growing child at the full width. */}
        <View className="max-w-full grow flex-row gap-1" style={{ flexBasis: controlsWidth }}>
          <StepButton input={input} step={-step} />
          <NumberBox input={input} className="flex-1" />
          <StepButton input={input} step={step} />
        </View>
      </View>
      <NumberMessage input={input} />
      {badge}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';
import { useColors } from '@/theme/useColors';

const SEGMENT_PITCH = 10;
// Each dash and its round caps form one segment.
const SEGMENT_STROKE = {
  strokeWidth: 6,
  strokeDasharray: [2, SEGMENT_PITCH - 2],
  strokeLinecap: 'round',
} satisfies PathProps;

/** programCount is null while the set is loading. */
export function SlotMeter({ programCount }: { programCount: number | null }): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Svg
          aria-hidden
          width="100%"
          height={6}
          viewBox={`0 0 ${MAX_PROGRAM_COUNT * SEGMENT_PITCH} 6`}
          preserveAspectRatio="none">
          <Path
            {...SEGMENT_STROKE}
            d={createSegmentsPath(MAX_PROGRAM_COUNT)}
            stroke={colors.surfaceMuted}
          />
          {programCount ? (
            <Path {...SEGMENT_STROKE} d={createSegmentsPath(programCount)} stroke={colors.accent} />
          ) : null}
        </Svg>
      </View>
      <Text variant="label">{`${programCount ?? '–'}/${MAX_PROGRAM_COUNT}`}</Text>
    </View>
  );
}

function createSegmentsPath(segmentCount: number): string {
  return `M3 3h${(segmentCount - 0.5) * SEGMENT_PITCH}`;
}

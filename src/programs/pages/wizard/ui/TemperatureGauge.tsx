import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import { RANGES } from '@/domain/limits';
import { useIllustrationSize } from '@/hooks/useScreenMetrics';
import { FILL_TYPE_COLORS, TEMPERATURE_COLOR } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

// Three quarters of a circle of radius 86, open at the bottom.
const ARC = {
  d: 'M39.2 166.8A86 86 0 1 1 160.8 166.8',
  fill: 'none',
  strokeWidth: 16,
  strokeLinecap: 'round',
} as const;
const ARC_LENGTH = 1.5 * Math.PI * 86;

export function TemperatureGauge({ tempC }: { tempC: number }): ReactElement {
  const colors = useColors();
  const size = useIllustrationSize();
  const isHeated = tempC > 0;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 6 200 200">
        <Defs>
          <LinearGradient id="gaugeFill">
            <Stop offset={0} stopColor={TEMPERATURE_COLOR} />
            <Stop offset={1} stopColor={FILL_TYPE_COLORS.hot} />
          </LinearGradient>
        </Defs>
        <Path {...ARC} stroke={colors.surfaceMuted} />
        {isHeated && (
          <Path
            {...ARC}
            stroke="url(#gaugeFill)"
            strokeDasharray={[(ARC_LENGTH * tempC) / RANGES.tempC.max, ARC_LENGTH]}
          />
        )}
      </Svg>
      <View
        className={`absolute size-1/2 items-center justify-center rounded-full ${
          isHeated ? 'bg-warningTint' : 'bg-infoTint'
        }`}>
        <Icon
          name={isHeated ? 'thermometer-outline' : 'snow-outline'}
          size={size / 4}
          color={isHeated ? 'warning' : 'info'}
        />
      </View>
    </View>
  );
}

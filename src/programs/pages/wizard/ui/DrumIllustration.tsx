import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { useIllustrationSize } from '@/hooks/useScreenMetrics';
import { FILL_TYPE_COLORS } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const DRUM = { cx: 100, cy: 100 };
const WATER_RADIUS = 82;

export function DrumIllustration({ levelPct }: { levelPct: number }): ReactElement {
  const colors = useColors();
  const size = useIllustrationSize();
  const surfaceY = DRUM.cy + WATER_RADIUS - (2 * WATER_RADIUS * levelPct) / 100;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
      <Defs>
        <ClipPath id="drumWater">
          <Circle {...DRUM} r={WATER_RADIUS} />
        </ClipPath>
      </Defs>
      <Circle
        {...DRUM}
        r={94}
        fill={colors.background}
        stroke={colors.buttonOutline}
        strokeWidth={10}
      />
      {/* The dashes are the drum's perforations. */}
      <Circle
        {...DRUM}
        r={66}
        fill="none"
        stroke={colors.outline}
        strokeOpacity={0.45}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray={[0.1, 34.46]}
      />
      {levelPct > 0 && (
        <G clipPath="url(#drumWater)" fill={FILL_TYPE_COLORS.cold}>
          <Path d={`M-25 ${surfaceY}q25 12 50 0t50 0 50 0 50 0 50 0V200H0z`} fillOpacity={0.25} />
          <Path d={`M0 ${surfaceY}q25 -12 50 0t50 0 50 0 50 0V200H0z`} fillOpacity={0.6} />
        </G>
      )}
    </Svg>
  );
}

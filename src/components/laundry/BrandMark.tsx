import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { BRAND_MARK } from '@/theme/brandMark';
import { useColors } from '@/theme/useColors';

export function BrandMark(): ReactElement {
  const { header, headerAccent } = useColors();
  const { size, cornerRadius, ring, wavePath } = BRAND_MARK;
  return (
    <Svg aria-hidden width={44} height={44} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={cornerRadius} fill={headerAccent} />
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={ring.radius}
        fill="none"
        stroke={header}
        strokeWidth={ring.strokeWidth}
      />
      <Path d={wavePath} fill={header} />
    </Svg>
  );
}

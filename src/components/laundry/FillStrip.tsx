import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bath } from '@/domain/bath';
import { FILL_TYPE_COLORS } from '@/theme/tokens';

type FillStripProps = { baths: Pick<Bath, 'fillType' | 'durationMin'>[]; className: string };

/** A program's thumbnail: one segment per bath, coloured by fill type and sized by time. */
export function FillStrip({ baths, className }: FillStripProps): ReactElement {
  return (
    <View aria-hidden className={`h-2 flex-row gap-0.5 ${className}`}>
      {baths.map((bath, index) => (
        <View
          key={index}
          className="min-w-0.5 rounded-sm"
          style={{ flexGrow: bath.durationMin, backgroundColor: FILL_TYPE_COLORS[bath.fillType] }}
        />
      ))}
    </View>
  );
}

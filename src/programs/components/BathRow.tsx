import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { NumberBadge } from '@/components/common/NumberBadge';
import type { Bath } from '@/domain/bath';
import { summarizeBath } from '@/domain/format/describeBath';
import { useSettings } from '@/hooks/useSettings';

type BathRowProps = Pick<ListRowProps, 'onPress' | 'pressableProps' | 'accessory' | 'children'> & {
  bath: Bath;
};

export function BathRow({ bath, ...props }: BathRowProps): ReactElement {
  const { unitSystem } = useSettings();
  return (
    <ListRow
      {...props}
      leading={<NumberBadge variant="muted" value={bath.index + 1} />}
      title={bath.name}
      titleDetail={`${bath.durationMin} min`}
      subtitle={summarizeBath(bath, unitSystem)}
    />
  );
}

import type { ReactElement } from 'react';
import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { CHEMICAL_TYPE_LABELS } from '@/domain/format/labels';
import type { ProgramSet } from '@/domain/programSet';
import { useUpdateSet } from '@/hooks/useProgramSets';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Sheet, SheetContent } from '../common/Sheet';
import { ChannelBadge } from './ChannelBadge';

type CommonChannelsSheetProps = {
  setId: string;
  onSaved?: (set: ProgramSet) => void;
  /** The site's pumps are connected in another way. */
  onDecline: () => void;
  onClose: () => void;
};

/** Offers the common channel assignments to a set that has none. */
export function CommonChannelsSheet({
  setId,
  onSaved,
  onDecline,
  onClose,
}: CommonChannelsSheetProps): ReactElement {
  const updateSet = useUpdateSet(setId);

  function handleConfirm(): void {
    updateSet(set => ({ ...set, channelAssignments: COMMON_CHANNEL_ASSIGNMENTS }), onSaved);
  }

  return (
    <Sheet
      title="Is this the pump setup?"
      subtitle="Check it against the dispenser."
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label="No, it differs" onPress={onDecline} flexGrow={1} />
          <Button label="Yes, use these" onPress={handleConfirm} flexGrow={2} />
        </>
      }>
      <SheetContent className="py-2">
        {COMMON_CHANNEL_ASSIGNMENTS.map(({ channel, chemicalType }) => (
          <ListRow
            key={channel}
            leading={<ChannelBadge channel={channel} />}
            title={CHEMICAL_TYPE_LABELS[chemicalType]}
            subtitle={`Channel ${channel}`}
          />
        ))}
      </SheetContent>
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Sheet, SheetContent } from '@/components/common/Sheet';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { getChannelName } from '@/domain/channelAssignment';
import type { AssignmentPair, ChannelMatch } from '@/domain/editing/copyProgram';
import { CHANNELS } from '@/domain/limits';

type TargetChannelSheetProps = AssignmentPair & {
  matches: ChannelMatch[];
  editedMatch: ChannelMatch;
  onSelect: (target: ChannelMatch['target']) => void;
  onClose: () => void;
};

export function TargetChannelSheet({
  matches,
  editedMatch,
  sourceAssignments,
  targetAssignments,
  onSelect,
  onClose,
}: TargetChannelSheetProps): ReactElement {
  const freeChannels = CHANNELS.filter(channel =>
    matches.every(match => match === editedMatch || match.target !== channel)
  );
  return (
    <Sheet
      title={getChannelName(sourceAssignments, editedMatch.sourceChannel)}
      subtitle="Which channel doses it at the other site?"
      onClose={onClose}>
      <SheetContent className="py-2">
        {freeChannels.map(channel => (
          <ChoiceRow
            key={channel}
            leading={<ChannelBadge channel={channel} />}
            title={getChannelName(targetAssignments, channel)}
            isChecked={editedMatch.target === channel}
            onPress={() => onSelect(channel)}
          />
        ))}
        <ChoiceRow
          title="Leave this dose out"
          isChecked={editedMatch.target === 'omitted'}
          onPress={() => onSelect('omitted')}
        />
      </SheetContent>
    </Sheet>
  );
}

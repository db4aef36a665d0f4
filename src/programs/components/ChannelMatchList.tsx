import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chevron } from '@/components/common/ActionRow';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Sheet, SheetContent } from '@/components/common/Sheet';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { getChannelName } from '@/domain/channelAssignment';
import type { AssignmentPair, ChannelMatch } from '@/domain/editing/copyProgram';
import { formatChannelLabel } from '@/domain/format/describeBath';
import { CHANNELS } from '@/domain/limits';

const TARGET_LABELS = { undecided: 'No match in that set', omitted: 'Not dosed in the copy' };

type ChannelMatchListProps = AssignmentPair & {
  matches: ChannelMatch[];
  onEdit: (match: ChannelMatch) => void;
};

export function ChannelMatchList({
  matches,
  sourceAssignments,
  targetAssignments,
  onEdit,
}: ChannelMatchListProps): ReactElement {
  return (
    <View className="rounded-card border border-border">
      {matches.map(match => (
        <ListRow
          key={match.sourceChannel}
          leading={<ChannelBadge channel={match.sourceChannel} />}
          title={getChannelName(sourceAssignments, match.sourceChannel)}
          subtitle={
            typeof match.target === 'number'
              ? `→ ${formatChannelLabel(match.target, targetAssignments)}`
              : TARGET_LABELS[match.target]
          }
          trailing={
            match.target === 'undecided' ? (
              <Pill tone="warning" icon="warning" label="Choose" />
            ) : (
              <Chevron />
            )
          }
          onPress={() => onEdit(match)}
        />
      ))}
    </View>
  );
}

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

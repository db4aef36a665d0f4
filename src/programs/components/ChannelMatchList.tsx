import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chevron } from '@/components/common/ActionRow';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { getChannelName } from '@/domain/channelAssignment';
import type { AssignmentPair, ChannelMatch } from '@/domain/editing/copyProgram';
import { formatChannelLabel } from '@/domain/format/describeBath';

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

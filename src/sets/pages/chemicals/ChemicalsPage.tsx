import { useState, type ReactElement } from 'react';
import { Chevron } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { ChannelBadge } from '@/components/laundry/ChannelBadge';
import { CommonChannelsSheet } from '@/components/laundry/CommonChannelsSheet';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { findAssignment, getChannelName, type ChannelAssignment } from '@/domain/channelAssignment';
import { CHEMICAL_TYPE_LABELS } from '@/domain/format/labels';
import { formatQuantity } from '@/domain/format/quantities';
import { CHANNEL_COUNT, CHANNELS } from '@/domain/limits';
import type { ProgramSet } from '@/domain/programSet';
import { UNITS, type UnitSystem } from '@/domain/units';
import { useSettings } from '@/hooks/useSettings';
import type { PageProps } from '@/navigation/routes';
import { ChannelSheet } from './ui/ChannelSheet';

export function ChemicalsPage({ route }: PageProps<'Chemicals'>): ReactElement {
  return <SetLoader setId={route.params.setId}>{set => <Chemicals set={set} />}</SetLoader>;
}

function Chemicals({ set }: { set: ProgramSet }): ReactElement {
  const { unitSystem } = useSettings();
  const [editedChannel, setEditedChannel] = useState<number | null>(null);
  const [isCommonSheetOpen, setIsCommonSheetOpen] = useState(false);
  const closeCommonSheet = (): void => setIsCommonSheetOpen(false);
  const assignments = set.channelAssignments;

  return (
    <Page>
      <Header title="Chemicals" subtitle={set.name} />
      <PageContent>
        <SectionTitle
          title="Pump channels"
          detail={`${assignments.length} of ${CHANNEL_COUNT} named`}
        />
        <RowCard>
          {CHANNELS.map(channel => (
            <ListRow
              key={channel}
              leading={<ChannelBadge channel={channel} />}
              title={getChannelName(assignments, channel)}
              subtitle={describeAssignment(findAssignment(assignments, channel), unitSystem)}
              trailing={<Chevron />}
              onPress={() => setEditedChannel(channel)}
            />
          ))}
        </RowCard>
        <Notice
          tone="info"
          message="The type lets the app catch unsafe mixes, such as chlorine bleach with sour. A measured pump flow shows each dose as a volume."
        />
      </PageContent>
      {assignments.length === 0 && (
        <BottomBar>
          <Button
            icon="flask-outline"
            label="Start from the common setup"
            onPress={() => setIsCommonSheetOpen(true)}
            flexGrow={1}
          />
        </BottomBar>
      )}
      {isCommonSheetOpen && (
        <CommonChannelsSheet
          setId={set.id}
          onSaved={closeCommonSheet}
          onDecline={closeCommonSheet}
          onClose={closeCommonSheet}
        />
      )}
      {editedChannel !== null && (
        <ChannelSheet set={set} channel={editedChannel} onClose={() => setEditedChannel(null)} />
      )}
    </Page>
  );
}

function describeAssignment(assignment: ChannelAssignment | null, unitSystem: UnitSystem): string {
  if (!assignment) {
    return 'Not named';
  }
  const { chemicalType, flowRateMlPerMin } = assignment;
  const flowRate =
    flowRateMlPerMin === null
      ? 'Flow not measured'
      : formatQuantity(flowRateMlPerMin, UNITS[unitSystem].flowRate);
  return `${CHEMICAL_TYPE_LABELS[chemicalType]} · ${flowRate}`;
}

import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { CommonChannelsSheet } from '@/components/laundry/CommonChannelsSheet';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { CHANNEL_COUNT, CHANNELS } from '@/domain/limits';
import type { ProgramSet } from '@/domain/programSet';
import type { PageProps } from '@/navigation/routes';
import { ChannelRow } from '../../components/ChannelRow';
import { ChannelSheet } from './ui/ChannelSheet';

export function ChemicalsPage({ route }: PageProps<'Chemicals'>): ReactElement {
  return <SetLoader setId={route.params.setId}>{set => <Chemicals set={set} />}</SetLoader>;
}

function Chemicals({ set }: { set: ProgramSet }): ReactElement {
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
            <ChannelRow
              key={channel}
              channel={channel}
              assignments={assignments}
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

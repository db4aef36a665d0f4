import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SetLoader } from '@/components/laundry/SetLoader';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page } from '@/components/layout/Page';
import { describeTransferRequirement } from '@/domain/format/describeSet';
import type { ProgramSet } from '@/domain/programSet';
import type { PageProps } from '@/navigation/routes';
import { SetActions } from '../../components/SetActions';
import { hasLongSiteNote } from './ui/SetOverview';
import { SlotList } from './ui/SlotList';

export function SetEditorPage({ route }: PageProps<'SetEditor'>): ReactElement {
  return <SetLoader setId={route.params.setId}>{set => <SetEditor set={set} />}</SetLoader>;
}

function SetEditor({ set }: { set: ProgramSet }): ReactElement {
  const navigation = useNavigation();
  const [openMenu, setOpenMenu] = useState<'all' | 'share' | null>(null);
  const transferHint = describeTransferRequirement(set);

  return (
    <Page>
      <Header
        title={set.name}
        subtitle={hasLongSiteNote(set) ? undefined : set.siteNote}
        trailing={
          <IconButton
            variant="header"
            icon="ellipsis-horizontal"
            label="Set actions"
            onPress={() => setOpenMenu('all')}
          />
        }
      />
      <SlotList set={set} />
      <BottomBar hint={transferHint}>
        <IconButton
          variant="outlined"
          icon="share-social-outline"
          label="Share"
          onPress={() => setOpenMenu('share')}
        />
        <Button
          icon="bluetooth"
          label="Transfer to machine"
          isDisabled={transferHint !== null}
          onPress={() => navigation.navigate('Connect', { setId: set.id })}
          flexGrow={1}
        />
      </BottomBar>
      {openMenu && (
        <SetActions
          set={set}
          isShareOnly={openMenu === 'share'}
          onDeleted={navigation.goBack}
          onClose={() => setOpenMenu(null)}
        />
      )}
    </Page>
  );
}

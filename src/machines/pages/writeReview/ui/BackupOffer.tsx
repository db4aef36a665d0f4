import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { StatusView } from '@/components/common/StatusView';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { formatCount } from '@/domain/format/quantities';
import { createUniqueSetName } from '@/domain/programSet';
import { useSetIndex } from '@/hooks/useProgramSets';
import { useMachine, useMachineName } from '../../../hooks/useMachine';
import { useTransferStore } from '../../../store/machineStores';
import { createReadSetName } from '../../../store/transferJobs';

export function BackupOffer({
  subtitle,
  onDecline,
}: {
  subtitle: string;
  onDecline: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { directory } = useMachine();
  const machineName = useMachineName();
  const startJob = useTransferStore(state => state.startJob);
  const backupName = createUniqueSetName(createReadSetName('backup'), useSetIndex().data ?? []);

  function startBackup(): void {
    startJob({ type: 'backup', set: null });
    navigation.navigate('Transfer');
  }

  return (
    <Page>
      <Header title="Before you write" subtitle={subtitle} />
      <PageContent>
        <StatusView
          icon="shield-checkmark-outline"
          title="Back up this machine first?"
          message="Its current programs are saved as a set on this phone, so that you can put them back exactly.">
          <RowCard>
            <ListRow
              leading={<IconTile icon="archive-outline" />}
              title={backupName}
              subtitle={`${machineName} · ${formatCount(directory.entries.length, 'program')}`}
            />
          </RowCard>
        </StatusView>
      </PageContent>
      <BottomBar>
        <Button variant="secondary" label="Skip backup" onPress={onDecline} flexGrow={1} />
        <Button icon="archive-outline" label="Back up" onPress={startBackup} flexGrow={4} />
      </BottomBar>
    </Page>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StatusView } from '@/components/common/StatusView';
import { Header } from '@/components/layout/Header';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { getDeviceName } from '@/domain/device';
import { formatDayAndTime } from '@/domain/format/dates';
import { summarizeDevice } from '@/domain/format/describeDevice';
import type { PageProps } from '@/navigation/routes';
import { CountersCard } from '../../components/CountersCard';
import { ServiceCard } from '../../components/ServiceCard';
import { TransferLogCard } from '../../components/TransferLogRow';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { DeviceActions } from './ui/DeviceActions';
import { ParamsCard } from './ui/ParamsCard';
import { ServiceReportSheet } from './ui/ServiceReportSheet';

export function MachineRecordPage({ navigation, route }: PageProps<'MachineRecord'>): ReactElement {
  const { device, snapshot, previousSnapshot, logs, isIncomplete } = useDeviceRecord(
    route.params.deviceId
  );
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!device) {
    return (
      <Page>
        <Header title="Machine" />
        <StatusView
          icon="trash-outline"
          tone="neutral"
          title="This machine was forgotten"
          message="Connect to it to start a new record."
        />
      </Page>
    );
  }
  return (
    <Page>
      <Header
        title={getDeviceName(device)}
        subtitle={summarizeDevice(device)}
        trailing={
          <IconButton
            variant="header"
            icon="ellipsis-horizontal"
            label="Machine actions"
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <PageContent>
        {isIncomplete && (
          <Notice
            tone="danger"
            title="Part of this record can’t be read."
            message="The phone’s storage returned an error. Restart the app."
          />
        )}
        {snapshot && (
          <>
            <ServiceCard snapshot={snapshot} />
            <SectionTitle title="Counters" detail={formatDayAndTime(snapshot.readAt)} />
            <CountersCard snapshot={snapshot} previousSnapshot={previousSnapshot} />
            <SectionTitle title="Parameters" />
            <ParamsCard params={snapshot} previousParams={previousSnapshot} />
          </>
        )}
        <SectionTitle title="Transfers" />
        <TransferLogCard logs={logs} />
      </PageContent>
      <BottomBar hint={snapshot ? null : 'Connect to this machine to read its counters.'}>
        <Button
          icon="document-text-outline"
          label="Service report (PDF)"
          isDisabled={!snapshot}
          onPress={() => setOpenSheet('report')}
          flexGrow={1}
        />
      </BottomBar>
      {openSheet === 'menu' && (
        <DeviceActions device={device} onForgotten={navigation.goBack} onClose={closeSheet} />
      )}
      {openSheet === 'report' && snapshot && (
        <ServiceReportSheet device={device} snapshot={snapshot} onClose={closeSheet} />
      )}
    </Page>
  );
}

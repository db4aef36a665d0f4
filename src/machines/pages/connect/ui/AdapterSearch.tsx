import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { RowCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StatusLayout } from '@/components/common/StatusView';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import { useAdapterScan } from '../../../hooks/useAdapterScan';
import { useBluetoothAccess } from '../../../hooks/useBluetoothAccess';
import { isConnected } from '../../../store/connection.store';
import type { Adapter } from '../../../store/machine';
import { useConnectionStore } from '../../../store/machineStores';
import { AdapterRow } from './AdapterRow';
import { ConnectHeader } from './ConnectHeader';
import { ScanBlockedView } from './ScanBlockedView';
import { ScanPulse } from './ScanPulse';

const NOT_LISTED_ADVICE = 'Check that it is switched on and that its Bluetooth adapter is fitted.';

type AdapterSearchProps = {
  /** `name` is the name that the row shows. */
  onSelect: (adapter: Adapter, name: string) => void;
  onOpenConnected: () => void;
  onRestart: () => void;
};

/** Scans while it is mounted. */
export function AdapterSearch({
  onSelect,
  onOpenConnected,
  onRestart,
}: AdapterSearchProps): ReactElement {
  const bluetooth = useBluetoothAccess();
  const scan = useAdapterScan(bluetooth.isReady);
  const connectedAdapter = useConnectionStore(state =>
    isConnected(state.connection) ? state.machine?.adapter : undefined
  );
  const adapters = scan.adapters.filter(adapter => adapter.deviceId !== connectedAdapter?.deviceId);
  const errorCode = bluetooth.errorCode ?? scan.errorCode;

  if (errorCode) {
    return <ScanBlockedView errorCode={errorCode} onRestart={onRestart} />;
  }
  if (scan.isNoneFound && !connectedAdapter) {
    return (
      <Page>
        <ConnectHeader subtitle="Still searching…" />
        <PageContent>
          <StatusLayout
            illustration={<ScanPulse />}
            title="No adapters found"
            message={`Move closer to the machine. ${NOT_LISTED_ADVICE}`}
          />
        </PageContent>
        <BottomBar>
          <Button icon="refresh" label="Search again" onPress={onRestart} flexGrow={1} />
        </BottomBar>
      </Page>
    );
  }
  return (
    <Page>
      <ConnectHeader subtitle="Searching for adapters…" />
      <PageContent>
        <ScanPulse />
        <SectionTitle
          title="Nearby"
          detail={`${adapters.length + (connectedAdapter ? 1 : 0)} found`}
        />
        <RowCard>
          {connectedAdapter && (
            <AdapterRow
              adapter={connectedAdapter}
              signalBarCount={null}
              onPress={onOpenConnected}
            />
          )}
          {adapters.map(({ signalBarCount, ...adapter }) => (
            <AdapterRow
              key={adapter.deviceId}
              adapter={adapter}
              signalBarCount={signalBarCount}
              onPress={name => onSelect(adapter, name)}
            />
          ))}
        </RowCard>
        <Notice tone="info" title="Machine not listed?" message={NOT_LISTED_ADVICE} />
      </PageContent>
    </Page>
  );
}

import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { StatusLayout } from '@/components/common/StatusView';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import type { PageProps } from '@/navigation/routes';
import { ControllerErrorView } from '../../components/ControllerErrorView';
import { useConnect } from '../../hooks/useConnect';
import type { Adapter } from '../../store/machine';
import { useConnectionStore } from '../../store/machineStores';
import { AdapterSearch } from './ui/AdapterSearch';
import { ConnectHeader } from './ui/ConnectHeader';
import { ScanPulse } from './ui/ScanPulse';

export function ConnectPage({ navigation, route }: PageProps<'Connect'>): ReactElement {
  const connection = useConnectionStore(state => state.connection);
  const cancelConnecting = useConnectionStore(state => state.cancelConnecting);
  const connectToAdapter = useConnect();
  const [selection, setSelection] = useState<{ adapter: Adapter; name: string } | null>(null);
  const [searchCount, setSearchCount] = useState(0);

  useEffect(
    () => navigation.addListener('beforeRemove', cancelConnecting),
    [navigation, cancelConnecting]
  );

  /** Replaces this page, which an import may be covering, and closes an earlier Machine page. */
  function openMachine(): void {
    navigation.dispatch(state => {
      const routes = state.routes
        .filter(other => other.name !== 'Machine')
        .map(other =>
          other.key === route.key ? { name: 'Machine', params: route.params } : other
        );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  function selectAdapter(adapter: Adapter, name: string): void {
    setSelection({ adapter, name });
    connectToAdapter(adapter, openMachine);
  }

  function returnToSearch(): void {
    cancelConnecting();
    setSelection(null);
  }

  if (!selection) {
    // A new key restarts the search from the permission request.
    return (
      <AdapterSearch
        key={searchCount}
        onSelect={selectAdapter}
        onOpenConnected={openMachine}
        onRestart={() => setSearchCount(searchCount + 1)}
      />
    );
  }
  if (connection.status === 'failed') {
    return (
      <Page>
        <ConnectHeader subtitle={selection.name} />
        <ControllerErrorView
          errorCode={connection.errorCode}
          stateMessage="Nothing was written to the machine."
        />
        <BottomBar>
          <Button
            variant="secondary"
            label="Choose another"
            onPress={returnToSearch}
            flexGrow={1}
          />
          <Button
            label="Try again"
            onPress={() => connectToAdapter(selection.adapter, openMachine)}
            flexGrow={1}
          />
        </BottomBar>
      </Page>
    );
  }
  return (
    <Page>
      <ConnectHeader
        subtitle={connection.status === 'connecting' ? 'Connecting…' : 'Reading the model…'}
      />
      <PageContent>
        <StatusLayout
          illustration={<ScanPulse />}
          title={`Connecting to ${selection.name}`}
          message="Stay close to the machine. If the phone asks to pair, accept."
        />
      </PageContent>
      <BottomBar>
        <Button variant="secondary" label="Cancel" onPress={returnToSearch} flexGrow={1} />
      </BottomBar>
    </Page>
  );
}

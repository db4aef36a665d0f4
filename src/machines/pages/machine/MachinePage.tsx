import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { SectionTitle } from '@/components/common/SectionTitle';
import { BottomBar, Page, PageContent } from '@/components/layout/Page';
import type { PageProps } from '@/navigation/routes';
import { ControllerErrorNotice } from '../../components/ControllerErrorView';
import { ServiceCard } from '../../components/ServiceCard';
import { TransferLogCard } from '../../components/TransferLogRow';
import { useConnect } from '../../hooks/useConnect';
import { useDeviceRecord } from '../../hooks/useDeviceRecord';
import { useMachine } from '../../hooks/useMachine';
import { isConnected, isConnecting } from '../../store/connection.store';
import { useConnectionStore } from '../../store/machineStores';
import { MachineActions } from './ui/MachineActions';
import { MachineHeader } from './ui/MachineHeader';

const RECENT_LOG_COUNT = 3;

export function MachinePage({ navigation, route }: PageProps<'Machine'>): ReactElement {
  const machine = useMachine();
  const connection = useConnectionStore(state => state.connection);
  const disconnectMachine = useConnectionStore(state => state.disconnectMachine);
  const connectToAdapter = useConnect();
  const { logs } = useDeviceRecord(machine.adapter.deviceId);
  const isFocused = useIsFocused();
  const { setId } = route.params;

  // Transfer to machine continues to the review as soon as the model is known.
  useEffect(() => {
    if (isFocused && setId && machine.model) {
      navigation.setParams({ setId: undefined });
      navigation.navigate('WriteReview', { setId });
    }
  }, [navigation, isFocused, setId, machine.model]);

  function handleDisconnect(): void {
    navigation.goBack();
    disconnectMachine();
  }

  return (
    <Page>
      <MachineHeader />
      <PageContent>
        {connection.status === 'failed' && (
          <ControllerErrorNotice errorCode={connection.errorCode} />
        )}
        {machine.info.isRunning && (
          <ControllerErrorNotice errorCode="MACHINE_RUNNING" tone="warning" />
        )}
        <ServiceCard snapshot={machine.snapshot} />
        <MachineActions />
        <SectionTitle title="Recent" />
        <TransferLogCard logs={logs.slice(0, RECENT_LOG_COUNT)} />
      </PageContent>
      <BottomBar>
        {isConnected(connection) || isConnecting(connection) ? (
          <Button variant="secondary" label="Disconnect" onPress={handleDisconnect} flexGrow={1} />
        ) : (
          <Button
            icon="refresh"
            label="Reconnect"
            onPress={() => connectToAdapter(machine.adapter)}
            flexGrow={1}
          />
        )}
      </BottomBar>
    </Page>
  );
}

import type { ReactElement } from 'react';
import { Pill, type PillProps } from '@/components/common/Pill';
import { Header, HeaderStats } from '@/components/layout/Header';
import { COUNTER_LABELS } from '@/domain/format/describeMaintenance';
import { formatNumber } from '@/domain/format/quantities';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';
import { useMachine, useMachineName } from '../../../hooks/useMachine';
import type { Connection } from '../../../store/connection.store';
import { useConnectionStore } from '../../../store/machineStores';

const STATUS_PILLS: Record<Connection['status'], PillProps> = {
  idle: { label: 'Disconnected', tone: 'header' },
  connecting: { label: 'Connecting…', tone: 'header' },
  identifying: { label: 'Connecting…', tone: 'header' },
  choosingModel: { label: 'Connected', tone: 'headerAccent' },
  ready: { label: 'Connected', tone: 'headerAccent' },
  failed: { label: 'Disconnected', tone: 'dangerFill' },
};

export function MachineHeader(): ReactElement {
  const { model, info, snapshot, directory } = useMachine();
  const name = useMachineName();
  const status = useConnectionStore(state => state.connection.status);
  const stats = [
    { label: COUNTER_LABELS.programsRun, value: formatNumber(snapshot.programsRun) },
    { label: COUNTER_LABELS.workingHours, value: formatNumber(snapshot.workingHours) },
    { label: 'Slots used', value: `${directory.entries.length}/${MAX_PROGRAM_COUNT}` },
  ];
  return (
    <Header
      title={name}
      subtitle={`${model?.code ?? 'No model'} · ${
        info.isBatteryFree ? 'Battery-free' : 'On battery'
      }`}
      trailing={<Pill {...STATUS_PILLS[status]} />}>
      <HeaderStats stats={stats} />
    </Header>
  );
}

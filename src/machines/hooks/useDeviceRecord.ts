import type { Device } from '@/domain/device';
import type { MaintenanceSnapshot } from '@/domain/maintenance';
import type { TransferLog } from '@/domain/transferLog';
import { useRepositories } from '@/hooks/useRepositories';
import { useStoredValue } from '@/hooks/useStoredValue';

type DeviceRecord = {
  device: Device | null;
  snapshot: MaintenanceSnapshot | null;
  /** From the visit before the latest. */
  previousSnapshot: MaintenanceSnapshot | null;
  logs: TransferLog[];
  /** True if a part is missing because its stored value is unreadable. */
  isIncomplete: boolean;
};

/** Everything that this phone has stored about one machine. */
export function useDeviceRecord(deviceId: string): DeviceRecord {
  const repositories = useRepositories();
  const devices = useStoredValue(repositories.devices);
  const snapshots = useStoredValue(repositories.snapshots);
  const logs = useStoredValue(repositories.logs);
  const deviceSnapshots = snapshots.data?.filter(snapshot => snapshot.deviceId === deviceId) ?? [];
  return {
    device: devices.data?.find(device => device.id === deviceId) ?? null,
    snapshot: deviceSnapshots.at(0) ?? null,
    previousSnapshot: deviceSnapshots.at(1) ?? null,
    logs: logs.data?.filter(log => log.deviceId === deviceId) ?? [],
    isIncomplete: devices.isError || snapshots.isError || logs.isError,
  };
}

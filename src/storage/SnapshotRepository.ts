import { isSameDay } from 'date-fns/isSameDay';
import { z } from 'zod';
import { maintenanceSnapshotSchema, type MaintenanceSnapshot } from '@/domain/maintenance';
import { StoredValue, type StorageContext } from './StoredValue';

const MAX_SNAPSHOT_COUNT = 2000;

/** For each device, the last snapshot of its two latest visits, latest first. A visit is one day. */
export class SnapshotRepository extends StoredValue<MaintenanceSnapshot[]> {
  constructor(context: StorageContext) {
    super(context, {
      key: 'snapshots',
      schema: z.array(maintenanceSnapshotSchema),
      initialValue: [],
    });
  }

  saveSnapshot(snapshot: MaintenanceSnapshot): Promise<void> {
    return this.updateValue(snapshots => {
      const previousVisit = snapshots.find(
        other => other.deviceId === snapshot.deviceId && !isSameDay(other.readAt, snapshot.readAt)
      );
      const retainedSnapshots = snapshots.filter(
        other => other.deviceId !== snapshot.deviceId || other === previousVisit
      );
      return [snapshot, ...retainedSnapshots].slice(0, MAX_SNAPSHOT_COUNT);
    });
  }

  deleteSnapshots(deviceId: string): Promise<void> {
    return this.updateValue(snapshots =>
      snapshots.filter(snapshot => snapshot.deviceId !== deviceId)
    );
  }
}

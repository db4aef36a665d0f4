import { z } from 'zod';
import { deviceSchema, type Device } from '@/domain/device';
import { StoredValue, type StorageContext } from './StoredValue';

type Visit = Pick<Device, 'id' | 'name' | 'lastModelCode'>;

/** The devices that this phone has connected to, latest visit first. */
export class DeviceRepository extends StoredValue<Device[]> {
  constructor(context: StorageContext) {
    super(context, { key: 'devices', schema: z.array(deviceSchema), initialValue: [] });
  }

  /** A visit without a model keeps the device's last model. */
  recordVisit(visit: Visit): Promise<void> {
    return this.updateValue(devices => {
      const knownDevice = devices.find(device => device.id === visit.id);
      const visitedDevice = {
        label: null,
        lastWrittenSetId: null,
        ...knownDevice,
        ...visit,
        lastModelCode: visit.lastModelCode ?? knownDevice?.lastModelCode ?? null,
        lastSeenAt: new Date().toISOString(),
      };
      return [visitedDevice, ...devices.filter(device => device !== knownDevice)];
    });
  }

  updateDevice(deviceId: string, changes: Partial<Device>): Promise<void> {
    return this.updateValue(devices =>
      devices.map(device => (device.id === deviceId ? { ...device, ...changes } : device))
    );
  }

  deleteDevice(deviceId: string): Promise<void> {
    return this.updateValue(devices => devices.filter(device => device.id !== deviceId));
  }
}

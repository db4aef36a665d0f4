import { BleControllerLink } from '@/controller/ble/BleControllerLink';
import type { Services } from '@/services/services';
import { getBleManager } from './bleManager';
import { bluetoothAccess } from './bluetoothAccess';
import { createFileService } from './fileService';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { createStorage } from './storage';

export function createNativeServices(): Services {
  return {
    controllerLink: new BleControllerLink(getBleManager),
    bluetooth: bluetoothAccess,
    storage: createStorage(),
    files: createFileService(),
    haptics,
    keepAwake,
  };
}

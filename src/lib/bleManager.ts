import { BleManager } from 'react-native-ble-plx';

let bleManager: BleManager | undefined;

/** Constructs the manager on first use, because its constructor shows the iOS permission prompt. */
export function getBleManager(): BleManager {
  bleManager ??= new BleManager();
  return bleManager;
}

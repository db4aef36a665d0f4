import type { ScanListener } from '../controllerLink';
import { SERVICE_UUID } from '../protocol/constants';
import { SCAN_MODE_LOW_LATENCY, type BleManagerApi, type ScannedDevice } from './bleManagerApi';
import { translateBleError } from './translateBleError';

const IOS_RSSI_UNAVAILABLE = 127;

/** Returns the function that stops the scan. */
export function scanForAdapters(manager: BleManagerApi, listener: ScanListener): () => void {
  let isStopped = false;

  function handleScanEvent(error: unknown, device: ScannedDevice | null): void {
    if (isStopped) {
      return;
    }
    if (device) {
      listener.onAdvertisement({
        deviceId: device.id,
        name: device.localName ?? device.name,
        rssi: device.rssi === IOS_RSSI_UNAVAILABLE ? null : device.rssi,
      });
    } else {
      listener.onError(translateBleError(error, 'SCAN_FAILED'));
    }
  }

  // Without allowDuplicates, iOS reports each adapter once and its RSSI never refreshes.
  const options = { scanMode: SCAN_MODE_LOW_LATENCY, allowDuplicates: true };
  manager
    .startDeviceScan([SERVICE_UUID], options, handleScanEvent)
    .catch(error => handleScanEvent(error, null));

  return () => {
    isStopped = true;
    // A rejection means that the adapter is off, in which case the scan has already ended.
    Promise.allSettled([manager.stopDeviceScan()]);
  };
}

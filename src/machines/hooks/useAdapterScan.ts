import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { ControllerErrorCode } from '@/controller/controllerError';
import type { Advertisement } from '@/controller/controllerLink';
import { useServices } from '@/services/useServices';
import type { Adapter } from '../store/machine';

const NONE_FOUND_DELAY_MS = 8000;
/** The lowest RSSI, in dBm, for the second, third and fourth bar. */
const SIGNAL_THRESHOLDS = [-82, -72, -60];

type ScannedAdapter = Adapter & { signalBarCount: number };

type AdapterScan = {
  /** In order of discovery, so that rows never move under a finger. */
  adapters: ScannedAdapter[];
  /** The scan continues while this is true. */
  isNoneFound: boolean;
  errorCode: ControllerErrorCode | null;
};

export function useAdapterScan(isEnabled: boolean): AdapterScan {
  const { controllerLink } = useServices();
  const [adapters, setAdapters] = useState<ScannedAdapter[]>([]);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const [errorCode, setErrorCode] = useState<ControllerErrorCode | null>(null);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    setErrorCode(null);
    const timer = setTimeout(() => setHasDelayElapsed(true), NONE_FOUND_DELAY_MS);
    const stopScan = controllerLink.scan({
      onAdvertisement: advertisement =>
        setAdapters(current => mergeAdvertisement(current, advertisement)),
      onError: error => setErrorCode(error.code),
    });
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [controllerLink, isEnabled]);

  return { adapters, isNoneFound: hasDelayElapsed && adapters.length === 0, errorCode };
}

/** Returns the same array if nothing visible changed, so that most advertisements cause no render. */
function mergeAdvertisement(
  adapters: ScannedAdapter[],
  { deviceId, name, rssi }: Advertisement
): ScannedAdapter[] {
  const knownAdapter = adapters.find(adapter => adapter.deviceId === deviceId);
  const mergedAdapter = {
    deviceId,
    name: name || knownAdapter?.name || `Adapter ${deviceId.replace(/\W/g, '').slice(-4)}`,
    signalBarCount:
      rssi === null
        ? knownAdapter?.signalBarCount ?? 1
        : 1 + SIGNAL_THRESHOLDS.filter(threshold => rssi >= threshold).length,
  };
  if (!knownAdapter) {
    return [...adapters, mergedAdapter];
  }
  return shallow(knownAdapter, mergedAdapter)
    ? adapters
    : adapters.map(adapter => (adapter === knownAdapter ? mergedAdapter : adapter));
}

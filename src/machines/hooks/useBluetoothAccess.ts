import { useEffect, useState } from 'react';
import type { ControllerErrorCode } from '@/controller/controllerError';
import type { AdapterState } from '@/services/services';
import { useServices } from '@/services/useServices';

const ERROR_CODES_BY_STATE: Partial<Record<AdapterState, ControllerErrorCode>> = {
  poweredOff: 'BLUETOOTH_OFF',
  unauthorized: 'PERMISSION_DENIED',
  unsupported: 'BLUETOOTH_UNSUPPORTED',
};

type BluetoothStatus = { isReady: boolean; errorCode: ControllerErrorCode | null };

/** Requests the permission on mount, then follows the adapter's state. */
export function useBluetoothAccess(): BluetoothStatus {
  const { bluetooth } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [adapterState, setAdapterState] = useState<AdapterState>('unknown');

  useEffect(() => {
    bluetooth.requestPermission().then(setIsGranted, error => {
      console.warn('requestPermission() failed', error);
      setIsGranted(false);
    });
  }, [bluetooth]);
  useEffect(
    () => (isGranted ? bluetooth.subscribeToAdapterState(setAdapterState) : undefined),
    [bluetooth, isGranted]
  );

  const state = isGranted === false ? 'unauthorized' : adapterState;
  return { isReady: state === 'poweredOn', errorCode: ERROR_CODES_BY_STATE[state] ?? null };
}

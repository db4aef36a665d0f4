import { useState, type ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { ActionSheet } from '@/components/common/ActionSheet';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { RenameSheet } from '@/components/common/RenameSheet';
import { getDeviceName, type Device } from '@/domain/device';
import { MAX_DEVICE_LABEL_LENGTH } from '@/domain/limits';
import { useAction } from '@/hooks/useAction';
import { useRepositories } from '@/hooks/useRepositories';
import { isConnected } from '../../../store/connection.store';
import { useConnectionStore } from '../../../store/machineStores';

type DeviceActionsProps = { device: Device; onForgotten: () => void; onClose: () => void };

export function DeviceActions({ device, onForgotten, onClose }: DeviceActionsProps): ReactElement {
  const { devices, snapshots } = useRepositories();
  const isInUse = useConnectionStore(
    state => isConnected(state.connection) && state.machine?.adapter.deviceId === device.id
  );
  const [view, setView] = useState<'menu' | 'rename' | 'forget'>('menu');
  const saveLabel = useAction((label: string) =>
    devices.updateDevice(device.id, { label: label || null })
  );
  const forgetDevice = useAction(async () => {
    await snapshots.deleteSnapshots(device.id);
    await devices.deleteDevice(device.id);
  }, 'Couldn’t forget the machine. Try again.');

  switch (view) {
    case 'rename':
      return (
        <RenameSheet
          isOptional
          title="Name this machine"
          subtitle={`Leave it empty to use the adapter’s name, ${device.name}.`}
          label="Machine name"
          initialName={device.label ?? ''}
          maxLength={MAX_DEVICE_LABEL_LENGTH}
          onSubmit={label => saveLabel(label, onClose)}
          onClose={onClose}
        />
      );
    case 'forget':
      return (
        <ConfirmDialog
          icon="trash-outline"
          title={`Forget “${getDeviceName(device)}”?`}
          message="Its name and counters are deleted from this phone. Its transfers stay in History, and the machine itself is not changed."
          confirmLabel="Forget"
          onConfirm={() => forgetDevice(undefined, onForgotten)}
          onCancel={onClose}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          title={getDeviceName(device)}
          subtitle={`Adapter ${device.id}`}
          onClose={onClose}>
          <ActionRow
            icon="create-outline"
            title="Rename"
            subtitle="To tell identical washers apart"
            onPress={() => setView('rename')}
          />
          <ActionRow
            tone="danger"
            icon="trash-outline"
            title="Forget"
            disabledReason={isInUse ? 'Disconnect from it first' : null}
            onPress={() => setView('forget')}
          />
        </ActionSheet>
      );
  }
}

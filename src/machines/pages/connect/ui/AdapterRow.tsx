import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/common/ActionRow';
import { Pill } from '@/components/common/Pill';
import { summarizeDevice } from '@/domain/format/describeDevice';
import { useDeviceRecord } from '../../../hooks/useDeviceRecord';
import type { Adapter } from '../../../store/machine';

const BAR_HEIGHTS = [6, 10, 14, 18];

type AdapterRowProps = {
  adapter: Adapter;
  /** Null for the connected adapter, which does not advertise. */
  signalBarCount: number | null;
  onPress: (name: string) => void;
};

export function AdapterRow({ adapter, signalBarCount, onPress }: AdapterRowProps): ReactElement {
  const { device } = useDeviceRecord(adapter.deviceId);
  const name = device?.label ?? adapter.name;
  return (
    <LinkRow
      icon="hardware-chip-outline"
      title={name}
      subtitle={device ? summarizeDevice(device) : 'New to this phone'}
      trailing={
        signalBarCount === null ? (
          <Pill tone="success" label="Connected" />
        ) : (
          <SignalBars barCount={signalBarCount} />
        )
      }
      onPress={() => onPress(name)}
    />
  );
}

function SignalBars({ barCount }: { barCount: number }): ReactElement {
  return (
    <View
      role="img"
      aria-label={`Signal ${barCount} of ${BAR_HEIGHTS.length}`}
      className="flex-row items-end gap-0.5">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={`w-1 rounded-full ${index < barCount ? 'bg-switchTrack' : 'bg-border'}`}
          style={{ height }}
        />
      ))}
    </View>
  );
}

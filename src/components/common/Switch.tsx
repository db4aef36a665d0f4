import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';

// The platform switches are smaller than the minimum touch target and differ in shape.

type SwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="size-touch justify-center active:opacity-60">
      <SwitchTrack isOn={isOn} />
    </Pressable>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> &
  Omit<SwitchProps, 'label'>;

/** A row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchTrack isOn={isOn} />}
      pressableProps={{
        role: 'switch',
        'aria-label': props.title,
        'aria-checked': isOn,
        accessibilityHint: props.subtitle ?? undefined,
      }}
    />
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={`h-7 w-touch justify-center rounded-full px-0.5 ${
        isOn ? 'items-end bg-switchTrack' : 'items-start bg-outline'
      }`}>
      <View className="size-6 rounded-full bg-onFill" />
    </View>
  );
}

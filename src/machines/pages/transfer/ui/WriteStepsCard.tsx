import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useTransferStore } from '../../../store/machineStores';

const WRITE_STEPS = [
  { step: 'send', label: 'Send' },
  { step: 'commit', label: 'Save on the machine' },
  { step: 'verify', label: 'Read back and verify' },
];

const STEP_STYLES = {
  done: { icon: 'checkmark-circle', color: 'switchTrack', status: 'Done' },
  current: { icon: 'radio-button-on', color: 'switchTrack', status: 'In progress' },
  waiting: { icon: 'ellipse-outline', color: 'outline', status: '' },
} as const;

export function WriteStepsCard({ isDone }: { isDone: boolean }): ReactElement {
  const currentStep = useTransferStore(state => state.progress?.step);
  const currentIndex = isDone
    ? WRITE_STEPS.length
    : WRITE_STEPS.findIndex(({ step }) => step === currentStep);
  return (
    <RowCard>
      {WRITE_STEPS.map(({ step, label }, index) => {
        const pendingState = index === currentIndex ? 'current' : 'waiting';
        const { icon, color, status } = STEP_STYLES[index < currentIndex ? 'done' : pendingState];
        return (
          <View key={step} accessible className="min-h-touch flex-row items-center gap-3 px-4">
            <Icon name={icon} size={24} color={color} />
            <Text variant="title" className="flex-1">
              {label}
            </Text>
            <Text isCompact variant="caption">
              {status}
            </Text>
          </View>
        );
      })}
    </RowCard>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, formatRpm } from '@/domain/format/quantities';
import type { SpeedChange } from '@/domain/modelChange';
import { Text } from '../common/Text';
import { ChangeLine } from './ChangeLine';

const FIELD_LABELS = { rpmWash: 'wash', spinRpm: 'spin' };

/** `changes` is ordered by program; each program's name is shown once. */
export function SpeedChangeList({ changes }: { changes: SpeedChange[] }): ReactElement {
  return (
    <View className="gap-1 rounded-card border border-border bg-surface p-4">
      {changes.map((change, index) => (
        <View key={index} className="gap-0.5">
          {change.slot !== changes[index - 1]?.slot && (
            <Text variant="label" className={index > 0 ? 'mt-2' : ''}>
              {change.programName}
            </Text>
          )}
          <ChangeLine
            label={`Bath ${change.bathIndex + 1} ${FIELD_LABELS[change.field]} (${
              change.bathName
            })`}
            oldValue={formatNumber(change.oldRpm)}
            newValue={formatRpm(change.newRpm)}
          />
        </View>
      ))}
    </View>
  );
}

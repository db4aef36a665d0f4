import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldChange } from '@/domain/programDiff';
import { Text } from '../common/Text';

export function ChangeLine({ label, oldValue, newValue }: FieldChange): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Text isCompact variant="caption" className="flex-1">
        {label}
      </Text>
      <Text isCompact variant="caption" className="max-w-[60%] text-right">
        {`${oldValue ?? 'None'} → `}
        <Text isCompact variant="captionStrong">
          {newValue ?? 'Removed'}
        </Text>
      </Text>
    </View>
  );
}

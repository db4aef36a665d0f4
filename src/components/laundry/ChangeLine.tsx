import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FieldChange } from '@/domain/programDiff';
import { Text } from '../common/Text';

export function ChangeLine({ label, oldValue, newValue }: FieldChange): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="caption" className="shrink">
        {label}
      </Text>
      <Text variant="caption" className="shrink grow text-right">
        {`${oldValue ?? 'None'} → `}
        <Text variant="captionStrong">{newValue ?? 'Removed'}</Text>
      </Text>
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import type { SetIndexEntry } from '@/storage/setIndex';
import { DeleteSetDialog } from '../../../components/DeleteSetDialog';

export function UnreadableSetCard({
  entry,
  onRetry,
}: {
  entry: SetIndexEntry;
  onRetry: () => void;
}): ReactElement {
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const closeDialog = (): void => setIsDeleteOpen(false);
  return (
    <Card className="mb-3 pt-1.5">
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        title={entry.name}
        subtitle="This set can’t be read. Your other sets are not affected."
      />
      <View className="flex-row gap-3 px-4 pb-4 pt-1">
        <Button
          size="small"
          variant="secondary"
          icon="trash-outline"
          label="Delete"
          onPress={() => setIsDeleteOpen(true)}
          flexGrow={1}
        />
        <Button size="small" icon="refresh" label="Retry" onPress={onRetry} flexGrow={1} />
      </View>
      {isDeleteOpen && (
        <DeleteSetDialog set={entry} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </Card>
  );
}

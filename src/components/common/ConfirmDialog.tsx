import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADII } from '@/theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';

type ConfirmDialogProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that loses something. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ModalPortal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-modal aria-label={title} className="gap-5 px-6 pb-6">
          <ScrollView style={{ maxHeight: height / 2 }} contentContainerClassName="gap-2">
            <IconTile icon={icon} tone="danger" />
            <Text role="heading" variant="header" className="mt-2">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap gap-3">
            <Button variant="secondary" label={cancelLabel} onPress={onCancel} flexGrow={1} />
            <Button variant="danger" label={confirmLabel} onPress={onConfirm} flexGrow={1} />
          </View>
        </View>
      </Dialog>
    </ModalPortal>
  );
}

type DiscardDialogProps = { message: string; onDiscard: () => void; onCancel: () => void };

export function DiscardDialog({ message, onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      icon="trash-outline"
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: RADII.sheet,
    alignSelf: 'center',
    marginHorizontal: 0,
    width: '90%',
    maxWidth: 400,
  },
});

import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { IconButton } from './IconButton';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 180;

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Omit it for a sheet that the user cannot close. */
  onClose?: () => void;
  /** Usually a SheetContent; a list scrolls by itself. */
  children: ReactNode;
  /** A row of buttons. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as in a search. */
  isFullHeight?: boolean;
};

/** A bottom sheet that is open while it is mounted. Android Back closes it. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <ModalPortal>
      <Modal
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={props.onClose}
        style={styles.modal}
        contentContainerStyle={styles.modalContent}>
        <KeyboardAvoider>
          <SheetPanel {...props} />
        </KeyboardAvoider>
      </Modal>
    </ModalPortal>
  );
}

export function SheetContent({
  children,
  className = 'gap-4 p-4',
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName={className}>
      {children}
    </ScrollView>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useSlideIn();
  return (
    <View className="flex-1 justify-end" style={{ paddingTop: insets.top + 24 }}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      <Animated.View
        style={[styles.panel, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-content shrink grow self-center rounded-t-sheet bg-surface"
          style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center gap-3 border-b border-border p-4">
            <View className="min-h-touch flex-1 justify-center gap-0.5">
              <Text isCompact role="heading" variant="header">
                {title}
              </Text>
              {subtitle ? (
                <Text isCompact variant="caption" numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {onClose && <IconButton variant="round" icon="close" label="Close" onPress={onClose} />}
          </View>
          {children}
          {footer && (
            <View className="flex-row flex-wrap gap-3 border-t border-border px-4 py-3">
              {footer}
            </View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}

function useSlideIn(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return translateY;
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  modalContent: { height: '100%' },
  panel: { flexShrink: 1 },
  fullHeight: { flexBasis: 720 },
});

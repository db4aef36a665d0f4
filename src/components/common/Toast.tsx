import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useOverlayStore } from '@/hooks/overlay.store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII, SIZES } from '@/theme/tokens';

const DURATION_MS = 4000;
const BOTTOM_BAR_CLEARANCE = 96;

export function Toast(): ReactElement | null {
  const toast = useOverlayStore(state => state.toast);
  const hideToast = useOverlayStore(state => state.hideToast);
  const bottom =
    (Keyboard.isVisible() ? Keyboard.metrics()?.height ?? 0 : 0) + BOTTOM_BAR_CLEARANCE;
  useAnnouncement(toast?.message ?? null);

  // Each toast mounts its own portal, which places it above any open sheet.
  return (
    toast && (
      <Portal key={toast.id}>
        <View style={[styles.container, { bottom }]}>
          <Snackbar
            visible
            duration={DURATION_MS}
            onDismiss={hideToast}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}>
            {toast.message}
          </Snackbar>
        </View>
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  wrapper: { position: 'relative', maxWidth: SIZES.contentMaxWidth },
  snackbar: { borderRadius: RADII.control, marginHorizontal: 16 },
});

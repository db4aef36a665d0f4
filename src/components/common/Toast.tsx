import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStore } from '@/hooks/overlay.store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADII, SIZES } from '@/theme/tokens';

const DURATION_MS = 4000;
/** Below the header's buttons. At the bottom, the keyboard or the main action would conflict. */
const TOP_OFFSET = 64;

export function Toast(): ReactElement | null {
  const toast = useOverlayStore(state => state.toast);
  const hideToast = useOverlayStore(state => state.hideToast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);

  // Each toast mounts its own portal, which places it above any open sheet.
  return (
    toast && (
      <Portal key={toast.id}>
        <View
          className="pointer-events-none absolute inset-x-0 items-center"
          style={{ top: insets.top + TOP_OFFSET }}>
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
  wrapper: { position: 'relative', maxWidth: SIZES.contentMaxWidth },
  snackbar: { borderRadius: RADII.control, marginHorizontal: 16, marginTop: 20 },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayStore } from '@/hooks/overlay.store';
import { DoubleTapGuard } from './DoubleTapGuard';

/**
 * Renders a sheet or dialog above all pages, while its own page is the focused one. The children
 * do not see the page's contexts, such as navigation.
 */
export function ModalPortal({ children }: { children: ReactNode }): ReactElement | null {
  const isFocused = useIsFocused();
  const registerModal = useOverlayStore(state => state.registerModal);

  useEffect(() => {
    if (isFocused) {
      return registerModal();
    }
  }, [isFocused, registerModal]);
  // Runs before the portal mounts its content, so it cannot blur an auto-focused field there.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return isFocused ? (
    <Portal>
      {children}
      <DoubleTapGuard />
    </Portal>
  ) : null;
}

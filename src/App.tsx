import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from '@/components/common/Toast';
import { ThemeProvider } from '@/components/layout/ThemeProvider';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useOverlayStore } from '@/hooks/overlay.store';
import { useRepositories } from '@/hooks/useRepositories';
import { SettingsContext } from '@/hooks/useSettings';
import { useStoredValue } from '@/hooks/useStoredValue';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { StateProviders } from './StateProviders';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StateProviders services={services}>
          <SettingsProvider>
            <ThemeProvider>
              <PageLayer>
                <RootNavigator />
              </PageLayer>
              <Toast />
            </ThemeProvider>
          </SettingsProvider>
        </StateProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing until the settings are read, so that the wrong theme never flashes. */
function SettingsProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { data: settings = DEFAULT_SETTINGS, isPending } = useStoredValue(
    useRepositories().settings
  );
  return isPending ? null : <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Hides the pages from screen readers while a sheet or dialog covers them. */
function PageLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore(state => state.modalCount > 0);
  return (
    <View
      className="flex-1"
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}>
      {children}
    </View>
  );
}

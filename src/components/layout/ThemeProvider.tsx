import { vars } from 'nativewind';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '@/hooks/useSettings';
import { createCssVariables, createPaperTheme } from '@/theme/themes';
import { ColorSchemeContext } from '@/theme/useColors';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { themeMode } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const cssVariables = useMemo(() => vars(createCssVariables(scheme)), [scheme]);

  // PaperProvider is innermost because sheets and dialogs see only the contexts above it.
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar barStyle="light-content" />
      <View className="flex-1" style={cssVariables}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ColorSchemeContext>
  );
}

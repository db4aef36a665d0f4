import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ConnectPage } from '@/machines/pages/connect/ConnectPage';
import { MachinePage } from '@/machines/pages/machine/MachinePage';
import { MachineRecordPage } from '@/machines/pages/machineRecord/MachineRecordPage';
import { MaintenancePage } from '@/machines/pages/maintenance/MaintenancePage';
import { TransferPage } from '@/machines/pages/transfer/TransferPage';
import { WriteReviewPage } from '@/machines/pages/writeReview/WriteReviewPage';
import { ProgramEditorPage } from '@/programs/pages/programEditor/ProgramEditorPage';
import { TemplatesPage } from '@/programs/pages/templates/TemplatesPage';
import { WizardPage } from '@/programs/pages/wizard/WizardPage';
import { ChemicalsPage } from '@/sets/pages/chemicals/ChemicalsPage';
import { ImportPage } from '@/sets/pages/import/ImportPage';
import { SetEditorPage } from '@/sets/pages/setEditor/SetEditorPage';
import { createNavigationTheme } from '@/theme/themes';
import { ColorSchemeContext } from '@/theme/useColors';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useImportNavigation } from './useImportNavigation';

const Stack = createNativeStackNavigator<StackParamList>();

// Every page is presented as a card, because Paper's portals render beneath a native modal on iOS.
export function RootNavigator(): ReactElement {
  const scheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const openNextImport = useImportNavigation(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={openNextImport}
      onStateChange={openNextImport}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SetEditor" component={SetEditorPage} />
        <Stack.Screen name="Chemicals" component={ChemicalsPage} />
        <Stack.Screen name="Import" component={ImportPage} />
        <Stack.Screen name="Templates" component={TemplatesPage} />
        <Stack.Screen name="ProgramEditor" component={ProgramEditorPage} />
        <Stack.Screen name="Wizard" component={WizardPage} />
        <Stack.Screen name="Connect" component={ConnectPage} />
        <Stack.Screen name="Machine" component={MachinePage} />
        <Stack.Screen name="WriteReview" component={WriteReviewPage} />
        <Stack.Screen name="Transfer" component={TransferPage} />
        <Stack.Screen name="Maintenance" component={MaintenancePage} />
        <Stack.Screen name="MachineRecord" component={MachineRecordPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

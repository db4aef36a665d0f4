import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Button } from '@/components/common/Button';
import { BottomBar, Page } from '@/components/layout/Page';
import type { ControllerErrorCode } from '@/controller/controllerError';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';
import { ControllerErrorView } from '../../../components/ControllerErrorView';
import { ConnectHeader } from './ConnectHeader';

type SystemAction = {
  label: string;
  method: 'openAppSettings' | 'requestEnable' | 'openLocationSettings';
};

const SYSTEM_ACTIONS: Partial<Record<ControllerErrorCode, SystemAction>> = {
  PERMISSION_DENIED: { label: 'Open settings', method: 'openAppSettings' },
  BLUETOOTH_OFF: { label: 'Turn on Bluetooth', method: 'requestEnable' },
  LOCATION_OFF: { label: 'Turn on Location', method: 'openLocationSettings' },
};

export function ScanBlockedView({
  errorCode,
  onRestart,
}: {
  errorCode: ControllerErrorCode;
  onRestart: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { bluetooth } = useServices();
  const [hasLeftApp, setHasLeftApp] = useState(false);
  const openSettings = useAction(
    ({ method }: SystemAction) => bluetooth[method](),
    'Couldn’t open the phone’s settings. Open them from the home screen.'
  );
  const systemAction = SYSTEM_ACTIONS[errorCode];

  // Only after a visit to settings: Android's permission dialog also changes the app's state, and
  // restarting then would show the dialog again after each denial.
  useEffect(() => {
    if (hasLeftApp) {
      const subscription = AppState.addEventListener(
        'change',
        state => state === 'active' && onRestart()
      );
      return () => subscription.remove();
    }
  }, [hasLeftApp, onRestart]);

  return (
    <Page>
      <ConnectHeader subtitle="Not searching" />
      <ControllerErrorView
        errorCode={errorCode}
        tone="warning"
        stateMessage="You can still edit and share your sets."
      />
      <BottomBar>
        {errorCode === 'BLUETOOTH_UNSUPPORTED' ? (
          <Button label="OK" onPress={navigation.goBack} flexGrow={1} />
        ) : (
          <Button
            variant={systemAction ? 'secondary' : 'primary'}
            label="Try again"
            onPress={onRestart}
            flexGrow={1}
          />
        )}
        {systemAction && (
          <Button
            label={systemAction.label}
            onPress={() => openSettings(systemAction, () => setHasLeftApp(true))}
            flexGrow={2}
          />
        )}
      </BottomBar>
    </Page>
  );
}

import { act, screen } from '@testing-library/react-native';
import { createStalePairingError } from '../../dev/fakes/FakeBleError';
import { ControllerSimulator } from '../../dev/simulator/ControllerSimulator';
import { advanceTime, launchApp, pressControl, renderApp, waitForText } from '../support/renderApp';
import { createPhone } from '../support/testPhone';

describe('Connect', () => {
  test('does not touch Bluetooth before it is opened', async () => {
    const phone = await createPhone();
    const requestPermission = jest.spyOn(phone.services.bluetooth, 'requestPermission');
    const subscribeToAdapterState = jest.spyOn(phone.services.bluetooth, 'subscribeToAdapterState');

    await launchApp(phone);

    expect(requestPermission).not.toHaveBeenCalled();
    expect(subscribeToAdapterState).not.toHaveBeenCalled();
  });

  test('waits through the adapter state "unknown" without an error', async () => {
    const { services } = await renderApp();
    services.bluetooth.setAdapterState('unknown');

    await pressControl('Connect');
    expect(screen.getByText('Searching for adapters…')).toBeVisible();

    act(() => services.bluetooth.setAdapterState('poweredOn'));
    expect(await waitForText('Washer 1')).toBeVisible();
  });

  test('scans once Bluetooth has been turned on', async () => {
    const { services } = await renderApp();
    services.bluetooth.setAdapterState('poweredOff');

    await pressControl('Connect', 'Turn on Bluetooth');

    expect(await waitForText('Washer 1')).toBeVisible();
  });

  test('requests the permission again after a denial', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.bluetooth, 'requestPermission').mockResolvedValueOnce(false);

    await pressControl('Connect', 'Close', 'Connect');

    expect(await waitForText('Washer 1')).toBeVisible();
  });

  test('keeps the order of its rows when signals change', async () => {
    const { manager } = await renderApp({
      controllers: [new ControllerSimulator(), new ControllerSimulator()],
    });
    await pressControl('Connect');
    await waitForText('2 found');

    manager.peripherals[0].rssi = -95;
    await advanceTime(1000);

    expect(screen.getAllByLabelText(/^Signal/).map(bars => bars.props['aria-label'])).toEqual([
      'Signal 1 of 4',
      'Signal 3 of 4',
    ]);
  });

  test('stops scanning when an adapter is chosen', async () => {
    const { manager } = await renderApp();

    await pressControl('Connect', 'Washer 1');

    expect(manager.isScanning()).toBe(false);
  });

  test('cancels a pending connection when it is closed', async () => {
    const { peripheral } = await renderApp();

    await pressControl('Connect', 'Washer 1', 'Close');
    await advanceTime(1000);

    expect(peripheral.isConnected()).toBe(false);
  });

  test('tells the user to forget an adapter with a stale pairing', async () => {
    const { peripheral } = await renderApp();
    peripheral.getConnectError = createStalePairingError;

    await pressControl('Connect', 'Washer 1');

    expect(
      await waitForText(/^Forget this adapter in the phone’s Bluetooth settings/)
    ).toBeVisible();
  });
});

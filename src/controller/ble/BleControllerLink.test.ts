import { SLOTS } from '@/domain/limits';
import {
  createGatt133Error,
  createStalePairingError,
  FakeBleError,
} from '../../../dev/fakes/FakeBleError';
import { LINK_PROFILES } from '../../../dev/fakes/linkProfiles';
import { createPhone, type PhoneOptions } from '../../../test/support/testPhone';
import { installVirtualClock, runUntilSettled } from '../../../test/support/virtualClock';
import { createEmptySlotEntry } from '../memoryLayout';

installVirtualClock();

async function createLink(options?: PhoneOptions) {
  const phone = await createPhone(options);
  const link = phone.services.controllerLink;
  return { ...phone, link, connectLink: () => runUntilSettled(link.connect(phone.peripheral.id)) };
}

describe('connect', () => {
  test('resolves to the controller’s model ID', async () => {
    const { connectLink } = await createLink();

    expect(await connectLink()).toMatchObject({ modelId: 402 });
  });

  test('succeeds after one GATT 133 error', async () => {
    const { peripheral, connectLink } = await createLink();
    peripheral.getConnectError = attemptCount => (attemptCount === 1 ? createGatt133Error() : null);

    await connectLink();

    expect(peripheral.isConnected()).toBe(true);
  });

  test('stops after three GATT 133 errors', async () => {
    const { peripheral, connectLink } = await createLink();
    peripheral.getConnectError = createGatt133Error;

    await expect(connectLink()).rejects.toMatchObject({ code: 'CONNECTION_FAILED' });
    expect(peripheral.connectAttemptCount).toBe(3);
  });

  test('makes no further attempt after disconnect() during the retry delay', async () => {
    const { link, peripheral } = await createLink();
    peripheral.getConnectError = createGatt133Error;
    const connection = link.connect(peripheral.id);
    await jest.advanceTimersByTimeAsync(500);

    await link.disconnect();

    await expect(runUntilSettled(connection)).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(peripheral.connectAttemptCount).toBe(1);
  });

  test('cancels an attempt that stays pending', async () => {
    const { peripheral, connectLink } = await createLink();
    peripheral.connectDelayMs = 120_000;

    await expect(connectLink()).rejects.toMatchObject({ code: 'TIMEOUT' });
    await jest.runAllTimersAsync();

    expect(peripheral.isConnected()).toBe(false);
  });

  test('disconnects an attempt that succeeds after its timeout', async () => {
    const { manager, peripheral, connectLink } = await createLink();
    peripheral.connectDelayMs = 120_000;
    jest.spyOn(manager, 'cancelDeviceConnection').mockResolvedValueOnce();

    await expect(connectLink()).rejects.toMatchObject({ code: 'TIMEOUT' });
    await jest.runAllTimersAsync();

    expect(peripheral.isConnected()).toBe(false);
  });

  test('reports errorCode 2 as a failure unless the user cancelled', async () => {
    const { peripheral, connectLink } = await createLink();
    peripheral.getConnectError = () => new FakeBleError(2);

    await expect(connectLink()).rejects.toMatchObject({ code: 'CONNECTION_FAILED' });
  });

  test('does not retry a stale pairing', async () => {
    const { peripheral, connectLink } = await createLink();
    peripheral.getConnectError = createStalePairingError;

    await expect(connectLink()).rejects.toMatchObject({ code: 'STALE_PAIRING' });
    expect(peripheral.connectAttemptCount).toBe(1);
  });

  test('tolerates a refused MTU request', async () => {
    const { manager, connectLink } = await createLink();
    jest.spyOn(manager, 'requestMTUForDevice').mockRejectedValue(new FakeBleError(206));

    expect(await connectLink()).toMatchObject({ modelId: 402 });
  });

  test('sends nothing but the handshake to a device that fails it', async () => {
    const { link, controller, connectLink } = await createLink();
    controller.state.isCompatible = false;

    await expect(connectLink()).rejects.toMatchObject({ code: 'HANDSHAKE_FAILED' });
    await expect(link.writeModelId(402)).rejects.toMatchObject({ code: 'DISCONNECTED' });

    expect(controller.requests).toMatchObject([{ name: 'handshake' }]);
  });
});

test.each([
  { mtu: 23, maxPacketLength: 244, expectedLength: 20 },
  { mtu: 185, maxPacketLength: 244, expectedLength: 182 },
  { mtu: 517, maxPacketLength: 20, expectedLength: 20 },
  { mtu: 517, maxPacketLength: 200, expectedLength: 200 },
])(
  'packets are at most $expectedLength bytes at mtu=$mtu and maxPacketLength=$maxPacketLength',
  async ({ mtu, maxPacketLength, expectedLength }) => {
    const { link, controller, connectLink } = await createLink({
      profile: { ...LINK_PROFILES.fast, mtu },
    });
    controller.state.maxPacketLength = maxPacketLength;
    const receivePacket = jest.spyOn(controller, 'receivePacket');
    await connectLink();

    await runUntilSettled(
      link.commitWrite({ expectedRevision: 0, entries: SLOTS.map(createEmptySlotEntry) })
    );

    expect(Math.max(...receivePacket.mock.calls.map(([packet]) => packet.length))).toBe(
      expectedLength
    );
  }
);

test('disconnect() is not reported as a lost connection', async () => {
  const { link, connectLink } = await createLink();
  const onLoss = jest.fn();
  link.subscribeToConnectionLoss(onLoss);
  await connectLink();

  await link.disconnect();
  await jest.runAllTimersAsync();

  expect(onLoss).not.toHaveBeenCalled();
});

test('late events of a previous connection do not close the next one', async () => {
  const { link, connectLink } = await createLink();
  await connectLink();

  await connectLink();

  expect(await runUntilSettled(link.readModelId())).toBe(402);
});

test('scan reports the iOS RSSI 127 as unavailable', async () => {
  const { link, peripheral } = await createLink();
  const onAdvertisement = jest.fn();
  peripheral.rssi = 127;

  link.scan({ onAdvertisement, onError: jest.fn() });
  await jest.advanceTimersByTimeAsync(400);

  expect(onAdvertisement).toHaveBeenCalledWith({
    deviceId: peripheral.id,
    name: 'Washer 1',
    rssi: null,
  });
});

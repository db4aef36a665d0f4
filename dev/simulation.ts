import { BleControllerLink } from '@/controller/ble/BleControllerLink';
import { FakeBleManager } from './fakes/FakeBleManager';
import { FakeBluetoothAccess } from './fakes/FakeBluetoothAccess';
import { FakePeripheral } from './fakes/FakePeripheral';
import type { LinkProfile } from './fakes/linkProfiles';
import type { ControllerSimulator } from './simulator/ControllerSimulator';

/** The Bluetooth services over simulated machines. The link is the production one. */
export type Simulation = {
  manager: FakeBleManager;
  bluetooth: FakeBluetoothAccess;
  controllerLink: BleControllerLink;
};

/** Names the controllers "Washer 1", "Washer 2", …, each with a weaker signal than the last. */
export function createSimulation(
  controllers: ControllerSimulator[],
  profile?: LinkProfile
): Simulation {
  const peripherals = controllers.map(
    (controller, index) =>
      new FakePeripheral({
        id: `C4:7F:51:0A:7F:3${index + 1}`,
        name: `Washer ${index + 1}`,
        rssi: -52 - index * 16,
        controller,
      })
  );
  const manager = new FakeBleManager(peripherals, profile);
  return {
    manager,
    bluetooth: new FakeBluetoothAccess(manager),
    controllerLink: new BleControllerLink(() => manager),
  };
}

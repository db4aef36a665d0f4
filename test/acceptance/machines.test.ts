import { screen } from '@testing-library/react-native';
import { createController } from '../../dev/samples/sampleMachines';
import { ControllerSimulator } from '../../dev/simulator/ControllerSimulator';
import { createProgramsFixture, createSetFixture } from '../support/fixtures';
import {
  advanceTime,
  getButton,
  pressControl,
  renderApp,
  typeText,
  waitForText,
} from '../support/renderApp';

async function connectToMachine(options?) {
  const phone = await renderApp(options);
  await pressControl('Connect', 'Washer 1');
  await waitForText(/^Connected$|choose model$/);
  return phone;
}

describe('the model of a controller', () => {
  test('is stored on a replacement controller', async () => {
    const { controller } = await connectToMachine({
      controllers: [new ControllerSimulator({ modelId: 0 })],
    });

    await pressControl('HE-110', 'Use HE-110');
    await waitForText('HE-110 · Battery-free');

    expect(controller.state.modelId).toBe(105);
  });

  test('stays unconfirmed if the ID does not read back', async () => {
    await connectToMachine({
      controllers: [new ControllerSimulator({ isDiscardingWrites: true })],
    });

    await pressControl('HE-110', 'Use HE-110');

    expect(await waitForText(/^The model is not confirmed/)).toBeOnTheScreen();
  });

  test('is preselected from the device’s last visit', async () => {
    const { controller } = await connectToMachine();
    await pressControl('Disconnect');
    controller.state.modelId = 0;

    await pressControl('Connect', 'Washer 1');

    expect(await waitForText('Use SP-60')).toBeVisible();
  });

  test('never overwrites an ID that the model table lacks', async () => {
    const { controller } = await connectToMachine({
      controllers: [new ControllerSimulator({ modelId: 999 })],
    });

    await pressControl('HE-110', 'Use HE-110');
    await waitForText('HE-110 · Battery-free');

    expect(controller.state.modelId).toBe(999);
  });

  test('chosen for an unlisted ID does not apply to another machine', async () => {
    await connectToMachine({
      controllers: [999, 999].map(modelId => new ControllerSimulator({ modelId })),
    });
    await pressControl('HE-110', 'Use HE-110');
    await waitForText('HE-110 · Battery-free');

    await pressControl('Disconnect', 'Connect', 'Washer 2');

    expect(await waitForText('Unknown model ID 999 – choose model')).toBeVisible();
  });

  test('is corrected only after a warning', async () => {
    const { controller } = await connectToMachine();

    await pressControl('Change model', 'SP-75', 'Use SP-75');
    await waitForText(/would then run at other speeds/);
    await advanceTime(1000);
    expect(controller.state.modelId).toBe(402);

    await pressControl('Change model');
    await waitForText('SP-75 · Battery-free');
    expect(controller.state.modelId).toBe(403);
  });
});

test('a lost link shows Reconnect at once', async () => {
  const { controller } = await connectToMachine();

  controller.dropConnection();
  await advanceTime(50);

  expect(getButton('Reconnect')).toBeEnabled();
});

test('reading over a set asks for confirmation', async () => {
  await connectToMachine({
    sets: [createSetFixture()],
    controllers: [createController('SP-60', createProgramsFixture(1))],
  });

  await pressControl('Read memory', 'Over an existing set', 'Hotel');

  expect(screen.getByText('Overwrite “Hotel”?')).toBeVisible();
});

describe('Maintenance', () => {
  test('names a value that reads back differently', async () => {
    const { controller } = await connectToMachine();
    controller.state.isDiscardingWrites = true;

    await pressControl('Maintenance', 'Increase hysteresis', 'Save to machine');

    expect(await waitForText(/Hysteresis is 3 °C, not 4 °C/)).toBeVisible();
  });

  test('does not offer to discard a save that is pending', async () => {
    const { controller } = await connectToMachine();
    controller.injectFault('dropResponse', request => request.name === 'writeParams');

    await pressControl('Maintenance', 'Proportional', 'Save to machine', 'Back');

    expect(await waitForText('Saved and read back.')).toBeVisible();
  });

  test('keeps a parameter that was changed on the machine meanwhile', async () => {
    const { controller } = await connectToMachine();
    await pressControl('Maintenance', 'Proportional');
    controller.state.params = { ...controller.state.params, language: 'DE' };

    await pressControl('Save to machine');
    await waitForText('Saved and read back.');

    expect(controller.state.params).toMatchObject({ tempRegMode: 'proportional', language: 'DE' });
  });
});

describe('the Machines tab', () => {
  test('shows the change of a counter since the visit before', async () => {
    const { controller } = await connectToMachine();
    await pressControl('Disconnect');
    jest.setSystemTime(new Date(2027, 1, 9));
    controller.state.counters = { programsRun: 150, workingHours: 0, sinceService: 0 };

    await pressControl('Connect', 'Washer 1', 'Disconnect', 'Machines', 'Washer 1');

    expect(screen.getByText('+150 since 9 Jan')).toBeVisible();
  });

  test('gives a machine a label that Connect then shows', async () => {
    await connectToMachine();
    await pressControl('Disconnect', 'Machines', 'Washer 1', 'Machine actions', 'Rename');

    await typeText('Machine name', 'By the door');
    await pressControl('Save', 'Back', 'Connect');

    expect(await waitForText('By the door')).toBeVisible();
  });

  test('forgets a machine', async () => {
    await connectToMachine();

    await pressControl('Disconnect', 'Machines', 'Washer 1', 'Machine actions', 'Forget', 'Forget');

    expect(screen.getByText('No machines yet')).toBeVisible();
  });
});

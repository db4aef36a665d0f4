import { createController } from '../../dev/samples/sampleMachines';
import {
  createBathsFixture,
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
  createSpin,
} from '../support/fixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { dumpMemory } from '../support/testPhone';

describe('a set for another model', () => {
  const createSpinProgram = (rpm: number) =>
    createProgramFixture({ baths: createBathsFixture(createSpin(rpm)) });

  async function writeToMachines(...modelCodes: string[]) {
    const controllers = modelCodes.map(modelCode => createController(modelCode));
    const phone = await renderApp({
      sets: [createSetFixture({ programs: [createSpinProgram(500)] })],
      controllers,
    });
    await pressControl(
      'Hotel',
      'Transfer to machine',
      'Washer 1',
      'Save a copy for HE-110',
      'Write 1 program',
      'Next machine'
    );
    return { ...phone, controllers };
  }

  test('is written as a copy scaled for the machine', async () => {
    const { controller } = await writeToMachines('HE-110');

    expect(dumpMemory(controller)).toEqual(
      dumpMemory(createController('HE-110', [createSpinProgram(400)]))
    );
  });

  test('goes to the next machine unclamped', async () => {
    const { controllers } = await writeToMachines('HE-110', 'SP-60');

    await pressControl('Washer 2', 'Write 1 program', 'Done');

    expect(dumpMemory(controllers[1])).toEqual(
      dumpMemory(createController('SP-60', [createSpinProgram(500)]))
    );
  });

  test('is not written from an outdated copy', async () => {
    const outdatedCopy = createSetFixture({
      name: 'Hotel (HE-110)',
      modelCode: 'HE-110',
      programs: createProgramsFixture(1),
    });
    const { controller } = await renderApp({
      sets: [outdatedCopy, createSetFixture({ programs: [createSpinProgram(300)] })],
      controllers: [createController('HE-110')],
    });

    await pressControl('Hotel', 'Transfer to machine', 'Washer 1', 'Save a copy for HE-110');
    await pressControl('Write 1 program', 'Done');

    expect(dumpMemory(controller)).toEqual(
      dumpMemory(createController('HE-110', [createSpinProgram(300)]))
    );
  });

  test('is copied once for two machines of one model', async () => {
    const phone = await writeToMachines('HE-110', 'HE-110');

    await pressControl('Washer 2', 'Save a copy for HE-110');

    expect(await phone.readStoredSets()).toMatchObject([
      { name: 'Hotel (HE-110)' },
      { name: 'Hotel' },
    ]);
  });
});

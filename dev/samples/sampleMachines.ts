import { encodeProgram } from '@/controller/record/encodeProgram';
import { updateBath } from '@/domain/editing/editBaths';
import { setDoseDuration } from '@/domain/editing/editDosing';
import type { Counters } from '@/domain/maintenance';
import type { ProgramContent } from '@/domain/program';
import { ControllerSimulator } from '../simulator/ControllerSimulator';
import { createSamplePrograms, getModel } from './sampleSets';

const UNKNOWN_FILL_CODE = 7;

export function createController(
  modelCode: string,
  programs: ProgramContent[] = []
): ControllerSimulator {
  const controller = new ControllerSimulator({ modelId: getModel(modelCode).modelId });
  storePrograms(controller, modelCode, programs);
  return controller;
}

export function storePrograms(
  { memory }: ControllerSimulator,
  modelCode: string,
  programs: ProgramContent[]
): void {
  programs.forEach(program =>
    memory.setRecord(program.slot, encodeProgram(program, getModel(modelCode)))
  );
}

export function createSampleControllers(): ControllerSimulator[] {
  const replacementController = new ControllerSimulator({ modelId: 0 });
  return [createHotelController(), createOverdueController(), replacementController];
}

/** Holds the first four programs of the hotel sample, with other values in the first. */
function createHotelController(): ControllerSimulator {
  const [sheets, ...otherPrograms] = createSamplePrograms('SP-60').slice(0, 4);
  const baths = updateBath(sheets.baths, 1, {
    tempC: 60,
    dosing: setDoseDuration(sheets.baths[1].dosing, 3, 20),
  });
  const controller = createController('SP-60', [{ ...sheets, baths }, ...otherPrograms]);
  setUsage(controller, { programsRun: 18402, workingHours: 9871, sinceService: 340 }, 400);
  return controller;
}

function createOverdueController(): ControllerSimulator {
  const programs = createSamplePrograms('HE-110', [
    'White towels',
    'Kitchen rags',
    'Microfibre mops',
  ]);
  const controller = createController('HE-110', programs);
  setUsage(controller, { programsRun: 31277, workingHours: 17640, sinceService: 1124 }, 1000);

  const mops = programs[2];
  const record = controller.memory.getRecord(mops.slot);
  // The first fill type follows the two names, their length bytes and the bath count.
  record[mops.name.length + mops.baths[0].name.length + 3] = UNKNOWN_FILL_CODE;
  controller.memory.setRecord(mops.slot, record);
  return controller;
}

function setUsage(
  { state }: ControllerSimulator,
  counters: Counters,
  serviceInterval: number
): void {
  state.counters = counters;
  state.params = { ...state.params, serviceInterval };
}

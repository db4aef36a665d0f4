import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { SLOTS } from '@/domain/limits';
import { createSampleControllers } from '../samples/sampleMachines';
import type { ControllerSimulator } from '../simulator/ControllerSimulator';
import type { ControllerState } from '../simulator/handleRequest';

const STORAGE_KEY = 'simulatedControllers';

type SavedController = Pick<ControllerState, 'modelId' | 'params'> & { records: string[] };

/** Creates the sample controllers, and keeps what is written to them across page reloads. */
export function loadControllers(): ControllerSimulator[] {
  const controllers = createSampleControllers();
  const savedControllers: SavedController[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
  savedControllers.forEach((saved, index) => restoreController(controllers[index], saved));

  for (const controller of controllers) {
    controller.onRequest = request => {
      if (request.slot === null) {
        localStorage.setItem(STORAGE_KEY, JSON.stringify(controllers.map(serializeController)));
      }
    };
  }
  return controllers;
}

function serializeController({ state, memory }: ControllerSimulator): SavedController {
  return {
    modelId: state.modelId,
    params: state.params,
    records: SLOTS.map(slot => toBase64(memory.getRecord(slot))),
  };
}

function restoreController(
  { state, memory }: ControllerSimulator,
  { records, ...savedState }: SavedController
): void {
  Object.assign(state, savedState);
  records.forEach((record, index) => memory.setRecord(SLOTS[index], fromBase64(record)));
}

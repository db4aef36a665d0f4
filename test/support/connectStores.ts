import { createWritePlan, eraseRetainedSlots } from '@/controller/procedures/writePlan';
import type { ProgramSet } from '@/domain/programSet';
import { createMachineStores } from '@/machines/store/machineStores';
import { createRepositories } from '@/storage/repositories';
import { createPhone, type PhoneOptions } from './testPhone';
import { runUntilSettled } from './virtualClock';

/** The connection and transfer stores without their pages, connected to the first machine. */
export async function connectStores(options?: PhoneOptions) {
  const phone = await createPhone(options);
  const { services, peripheral } = phone;
  const showError = jest.fn();
  const { connectionStore, transferStore } = createMachineStores({
    services,
    repositories: createRepositories(services.storage),
    showError,
  });
  await runUntilSettled(
    connectionStore.getState().connectToAdapter({ deviceId: peripheral.id, name: peripheral.name })
  );
  phone.controller.requests.length = 0;

  /** Also lets the link deliver what is still in flight. */
  async function finishTransfer(attempt: Promise<void>) {
    await runUntilSettled(attempt);
    await jest.runAllTimersAsync();
    return transferStore.getState().transfer;
  }

  function writeSet(set: ProgramSet, { shouldErase = false } = {}) {
    const { model, directory } = connectionStore.getState().machine!;
    const plan = createWritePlan(set, model!, directory);
    return finishTransfer(
      transferStore.getState().startWrite(set, shouldErase ? eraseRetainedSlots(plan) : plan)
    );
  }

  function readMemory(set: ProgramSet | null = null) {
    return finishTransfer(transferStore.getState().startJob({ type: 'read', set }));
  }

  function retryTransfer() {
    const { transfer, startJob } = transferStore.getState();
    phone.controller.requests.length = 0;
    return finishTransfer(startJob(transfer.job));
  }

  return {
    ...phone,
    connectionStore,
    transferStore,
    showError,
    writeSet,
    readMemory,
    retryTransfer,
  };
}

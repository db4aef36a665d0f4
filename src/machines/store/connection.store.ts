import { createStore, type StoreApi } from 'zustand';
import { getErrorCode, type ControllerErrorCode } from '@/controller/controllerError';
import type { MachineModel } from '@/domain/machineModels';
import {
  hasUnlistedModelId,
  readMachine,
  storeModelId,
  type Adapter,
  type Machine,
} from './machine';
import { reportHistoryFailure } from './reportHistoryFailure';
import type { StoreDependencies } from './storeDependencies';

export type Connection =
  | { status: 'idle' | 'connecting' | 'identifying' | 'choosingModel' | 'ready' }
  | { status: 'failed'; errorCode: ControllerErrorCode };

export type ConnectionState = {
  connection: Connection;
  /** The machine last identified. It outlives its connection, so that pages can offer Reconnect. */
  machine: Machine | null;
  connectToAdapter: (adapter: Adapter) => Promise<Machine>;
  /** Reads the machine again, and reconnects first if the connection was lost. */
  refreshMachine: () => Promise<Machine>;
  chooseModel: (model: MachineModel) => Promise<void>;
  disconnectMachine: () => void;
  /** Does nothing unless a connection is being opened. */
  cancelConnecting: () => void;
};

export type ConnectionStore = StoreApi<ConnectionState>;

export function isConnected({ status }: Connection): boolean {
  return status === 'ready' || status === 'choosingModel';
}

export function isConnecting({ status }: Connection): boolean {
  return status === 'connecting' || status === 'identifying';
}

export function requireMachine({ machine, connection }: ConnectionState): Machine {
  if (!machine) {
    throw new Error(`No machine was identified yet; connection status=${connection.status}`);
  }
  return machine;
}

export function createConnectionStore(dependencies: StoreDependencies): ConnectionStore {
  const link = dependencies.services.controllerLink;
  const { devices, snapshots } = dependencies.repositories;

  return createStore<ConnectionState>((set, get) => {
    link.subscribeToConnectionLoss(() => {
      if (isConnected(get().connection)) {
        set({ connection: { status: 'failed', errorCode: 'DISCONNECTED' } });
      }
    });

    function setMachine(machine: Machine): Machine {
      const { adapter, model, snapshot } = machine;
      set({ machine, connection: { status: model ? 'ready' : 'choosingModel' } });
      reportHistoryFailure(
        dependencies,
        devices.recordVisit({
          id: adapter.deviceId,
          name: adapter.name,
          lastModelCode: model?.code ?? null,
        })
      );
      reportHistoryFailure(dependencies, snapshots.saveSnapshot(snapshot));
      return machine;
    }

    return {
      connection: { status: 'idle' },
      machine: null,

      connectToAdapter: async adapter => {
        set({ connection: { status: 'connecting' } });
        try {
          await link.connect(adapter.deviceId, () =>
            set({ connection: { status: 'identifying' } })
          );
          return setMachine(await readMachine(link, adapter, get().machine));
        } catch (error) {
          const errorCode = getErrorCode(error);
          // Whatever cancelled this attempt has already set the state.
          if (errorCode !== 'CANCELLED') {
            console.warn(`Connecting to deviceId=${adapter.deviceId} failed`, error);
            link.disconnect();
            set({ connection: { status: 'failed', errorCode } });
          }
          throw error;
        }
      },

      refreshMachine: async () => {
        const machine = requireMachine(get());
        return isConnected(get().connection)
          ? setMachine(await readMachine(link, machine.adapter, machine))
          : get().connectToAdapter(machine.adapter);
      },

      chooseModel: async model => {
        const machine = await get().refreshMachine();
        if (hasUnlistedModelId(machine)) {
          setMachine({ ...machine, model });
        } else {
          await storeModelId(link, model.modelId);
          await get().refreshMachine();
        }
      },

      disconnectMachine: () => {
        link.disconnect();
        set({ connection: { status: 'idle' } });
      },

      cancelConnecting: () => {
        if (isConnecting(get().connection)) {
          get().disconnectMachine();
        }
      },
    };
  });
}

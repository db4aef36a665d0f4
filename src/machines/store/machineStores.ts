import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '@/services/useRequiredContext';
import {
  createConnectionStore,
  type ConnectionState,
  type ConnectionStore,
} from './connection.store';
import type { StoreDependencies } from './storeDependencies';
import { createTransferStore, type TransferState, type TransferStore } from './transfer.store';

export type MachineStores = { connectionStore: ConnectionStore; transferStore: TransferStore };

export function createMachineStores(dependencies: StoreDependencies): MachineStores {
  const connectionStore = createConnectionStore(dependencies);
  return { connectionStore, transferStore: createTransferStore(dependencies, connectionStore) };
}

export const MachineStoresContext = createContext<MachineStores | null>(null);

export function useConnectionStore<Value>(selectValue: (state: ConnectionState) => Value): Value {
  return useStore(useRequiredContext(MachineStoresContext).connectionStore, selectValue);
}

export function useTransferStore<Value>(selectValue: (state: TransferState) => Value): Value {
  return useStore(useRequiredContext(MachineStoresContext).transferStore, selectValue);
}

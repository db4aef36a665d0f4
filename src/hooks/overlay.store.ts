import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from '@/services/useRequiredContext';

/** What is shown above the pages. */
type OverlayState = {
  toast: { id: number; message: string } | null;
  /** The number of open sheets and dialogs. */
  modalCount: number;
  showToast: (message: string) => void;
  /** Shows the message to the user, and logs the technical cause. */
  showError: (message: string, cause: unknown) => void;
  hideToast: () => void;
  /** Returns the function to call when the modal closes. */
  registerModal: () => () => void;
};

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>((set, get) => ({
    toast: null,
    modalCount: 0,
    showToast: message => set({ toast: { id: (get().toast?.id ?? 0) + 1, message } }),
    showError: (message, cause) => {
      console.warn('Operation failed', cause);
      get().showToast(message);
    },
    hideToast: () => set({ toast: null }),
    registerModal: () => {
      set({ modalCount: get().modalCount + 1, toast: null });
      return () => set({ modalCount: get().modalCount - 1 });
    },
  }));
}

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore<Value>(selectValue: (state: OverlayState) => Value): Value {
  return useStore(useRequiredContext(OverlayStoreContext), selectValue);
}

export function useShowToast(): (message: string) => void {
  return useOverlayStore(state => state.showToast);
}

export function useShowError(): OverlayState['showError'] {
  return useOverlayStore(state => state.showError);
}

import type { Adapter } from '../store/machine';
import { useConnectionStore } from '../store/machineStores';

export function useConnect(): (adapter: Adapter, onConnected?: () => void) => void {
  const connectToAdapter = useConnectionStore(state => state.connectToAdapter);
  // The rejection needs no handling here: pages show the failure from the store's state.
  return (adapter, onConnected) => connectToAdapter(adapter).then(onConnected, () => {});
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { StoredValue } from '@/storage/StoredValue';

/** The query key is the storage key, under which the repositories report each write. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): UseQueryResult<Value> {
  return useQuery({
    queryKey: [storedValue.key],
    queryFn: () => storedValue.readValue(),
    retryOnMount: false,
  });
}

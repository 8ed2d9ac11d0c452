import { selectSyncStatus } from '@tracker/client/selectors';
import { useIsConnected } from '@/services/connectivity';
import { useAppSelector } from './store';

/** False without a network, and also on a network from which the server cannot be reached. */
export function useOnline() {
  const isReachable = useAppSelector((state) => selectSyncStatus(state).activity !== 'offline');
  return useIsConnected() && isReachable;
}

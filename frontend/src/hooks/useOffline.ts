import { useAppSelector } from '../store';

/** True while the server is unreachable or slow. All writes except chat messages are then disabled. */
export const useOffline = () => useAppSelector((state) => state.connection.offline);

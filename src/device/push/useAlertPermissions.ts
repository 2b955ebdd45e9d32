import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AlertPermissions } from '../../../domain/push/device';
import { useAppSelector } from '../../store/hooks';
import { setUpAlerts } from './alertPermissions';

/** Undefined until the person has answered the system's prompt. */
export function useAlertPermissions(): AlertPermissions | undefined {
  // Every return to the foreground reconnects, including the one from Settings.
  const reconnectCount = useAppSelector((state) => state.connection.reconnectCount);
  return useQuery({
    queryKey: ['alertPermissions', reconnectCount],
    queryFn: setUpAlerts,
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { reachCallable } from '../../../domain/push/reachCallable';
import type { ReadinessReport } from '../../../domain/push/readiness';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';

/** A district's report reads every account, device and class. */
const REPORT_TIMEOUT_MS = 60_000;

/** A null `schoolId` loads the whole district. Offline, it waits and loads on reconnection. */
export function useReadinessReport(schoolId: string | null): UseQueryResult<ReadinessReport> {
  const { backend } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const request = { school_id: schoolId };
  return useQuery({
    queryKey: ['readiness', request],
    queryFn: () => callFunction(backend, reachCallable, 'getReadiness', request, REPORT_TIMEOUT_MS),
    enabled: !isOffline,
  });
}

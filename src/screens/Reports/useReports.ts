import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { reportsCallable, type ReportOperations } from '../../../domain/reports/reportsCallable';
import { callFunction } from '../../api/callFunction';
import { getRefusal } from '../../api/errors';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';

type Input<Name extends keyof ReportOperations> = z.input<ReportOperations[Name]['request']>;
type Output<Name extends keyof ReportOperations> = z.output<ReportOperations[Name]['response']>;

/** Loads again whenever its screen regains focus or the connection returns. */
export function useReportQuery<Name extends 'getReport' | 'getDrillLog'>(
  operation: Name,
  input: Input<Name>,
): UseQueryResult<Output<Name>> {
  const { backend } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [reportsCallable.name, operation, input],
    queryFn: () => callFunction(backend, reportsCallable, operation, input),
    enabled: isFocused && !isOffline,
  });
}

/** Stays pending until the open report or log has reloaded, so the change shows on return. */
export function useReportMutation<Name extends keyof ReportOperations>(
  operation: Name,
): UseMutationResult<Output<Name>, Error, Input<Name>> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(backend, reportsCallable, operation, input),
    async onSettled(_output, error) {
      // A reload after a transport failure would only delay the error message.
      if (error && !getRefusal(error)) return;
      const queryKey = [reportsCallable.name];
      // Dropping what is not on screen means that outdated notes cannot be exported on return.
      await queryClient.resetQueries({ queryKey, type: 'inactive' });
      await queryClient.invalidateQueries({ queryKey });
    },
  });
}

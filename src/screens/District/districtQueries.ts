import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Account } from '../../../domain/accounts/account';
import {
  districtCallable,
  type DistrictOperation,
  type DistrictRequest,
} from '../../../domain/district/districtCallable';
import type { ClassGroup, Student } from '../../../domain/schools/roster';
import type { Backend } from '../../api/backend';
import { callFunction } from '../../api/callFunction';
import { fetchClassStudents, fetchSchoolAccounts, fetchSchoolClasses } from '../../api/district';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

export const DISTRICT_QUERY_KEY = 'districtAdmin';

/** Calls `operation` and reloads the lists, also after a timeout, which may hide a stored change. */
export function useDistrictMutation<Name extends DistrictOperation>(
  operation: Name,
): UseMutationResult<unknown, Error, DistrictRequest<Name>> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const reloadLists = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [DISTRICT_QUERY_KEY] });
  return useMutation({
    mutationFn: (input) => callFunction(backend, districtCallable, operation, input),
    onSuccess: reloadLists,
    onError: () => void reloadLists(),
  });
}

function useDistrictQuery<Params, Data>(
  name: string,
  fetchData: (backend: Backend, params: Params) => Promise<Data>,
  params: Params,
): UseQueryResult<Data> {
  const { backend } = useServices();
  return useQuery({
    queryKey: [DISTRICT_QUERY_KEY, name, params],
    queryFn: () => fetchData(backend, params),
  });
}

export function useSchoolAccounts(schoolId: string): UseQueryResult<Account[]> {
  const { district_id } = useAccount();
  return useDistrictQuery('accounts', fetchSchoolAccounts, { district_id, school_id: schoolId });
}

export function useSchoolClasses(schoolId: string): UseQueryResult<ClassGroup[]> {
  const { district_id } = useAccount();
  return useDistrictQuery('classes', fetchSchoolClasses, { district_id, school_id: schoolId });
}

export function useClassStudents(classGroup: ClassGroup): UseQueryResult<Student[]> {
  return useDistrictQuery('classStudents', fetchClassStudents, classGroup);
}

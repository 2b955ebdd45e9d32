import { useQuery } from '@tanstack/react-query';
import { fetchDistrict } from '../api/district';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Undefined until the signed-in account's district has loaded. */
export function useDistrictName(): string | undefined {
  const { backend } = useServices();
  const { district_id } = useAccount();
  const { data } = useQuery({
    queryKey: ['districtDocument', district_id],
    queryFn: () => fetchDistrict(backend, district_id),
    staleTime: Infinity,
  });
  return data?.name;
}

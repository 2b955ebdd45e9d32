import { useNavigationState } from '@react-navigation/native';

/** True on one of Home's tabs, false on a pushed screen. */
export function useIsTab(): boolean {
  return useNavigationState((state) => state.type === 'tab');
}

/** Phones play sound without a gesture. */
export function useIsSoundBlocked(): boolean {
  return false;
}

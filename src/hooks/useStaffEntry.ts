import { useEffect } from 'react';
import { getStaffName, type DirectoryEntry } from '../../domain/accounts/directory';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectDirectoryEntry, watchDirectoryEntry } from '../store/slices/directorySlice';

export function useStaffEntry(accountId: string | null): DirectoryEntry | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (accountId !== null) return dispatch(watchDirectoryEntry(accountId));
  }, [accountId, dispatch]);
  return useAppSelector((state) =>
    accountId === null ? undefined : selectDirectoryEntry(state, accountId),
  );
}

export function useStaffName(accountId: string | null): string {
  return getStaffName(useStaffEntry(accountId));
}

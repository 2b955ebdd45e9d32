import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { CallableContract, Operations } from '../../domain/callable';
import { callFunction } from '../api/callFunction';
import { useServices } from './useServices';

/** A mutation that calls one operation. It is never queued: offline, it fails. */
export function useCallable<Ops extends Operations, Name extends keyof Ops>(
  contract: CallableContract<Ops>,
  operation: Name,
): UseMutationResult<z.output<Ops[Name]['response']>, Error, z.input<Ops[Name]['request']>> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (input) => callFunction(backend, contract, operation, input),
  });
}

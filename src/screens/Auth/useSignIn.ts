import { useMutation } from '@tanstack/react-query';
import type { Provider } from '../../../domain/accounts/account';
import type { ApprovalResult, IdentityProof } from '../../../domain/accounts/sessionCallable';
import { useAppDispatch } from '../../store/hooks';
import { requestIdentityProof, signIn } from '../../store/session/signIn';

interface ApprovalRequest {
  proof: IdentityProof;
  districtId: string | null;
}

interface SignInFlow {
  isChecking: boolean;
  result: ApprovalResult | undefined;
  hasProviderFailed: boolean;
  approvalError: Error | null;
  continueWith: (provider: Provider) => void;
  chooseDistrict: (districtId: string) => void;
  retryApproval: () => void;
}

export function useSignIn(): SignInFlow {
  const dispatch = useAppDispatch();
  const approval = useMutation({
    mutationFn: ({ proof, districtId }: ApprovalRequest) => dispatch(signIn(proof, districtId)),
  });
  const identity = useMutation({
    mutationFn: (provider: Provider) => dispatch(requestIdentityProof(provider)),
    onMutate: () => approval.reset(),
    onSuccess: (proof) => {
      if (proof) approval.mutate({ proof, districtId: null });
    },
  });

  function repeatApproval(changes: Partial<ApprovalRequest>): void {
    if (approval.variables) approval.mutate({ ...approval.variables, ...changes });
  }

  return {
    isChecking: approval.isPending,
    result: approval.data,
    hasProviderFailed: identity.isError,
    approvalError: approval.error,
    continueWith: identity.mutate,
    chooseDistrict: (districtId) => repeatApproval({ districtId }),
    retryApproval: () => repeatApproval({}),
  };
}

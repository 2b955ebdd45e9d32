import type { ReactNode } from 'react';
import { ROLE_LABELS, type Account } from '../../../../domain/accounts/account';
import { Badge } from '../../../components/Badge';
import { useSchool } from '../../../hooks/useSchool';
import { TableRow } from '../TableRow';
import { useAccessProblem } from './useAccessProblem';

interface Props {
  account: Account;
  onPress: () => void;
}

export function AccountRow({ account, onPress }: Props): ReactNode {
  const school = useSchool(account.school_id);
  const problem = useAccessProblem(account);
  return (
    <TableRow
      title={account.display_name}
      subtitle={account.email}
      details={[ROLE_LABELS[account.role], school?.name]}
      tone={problem?.tone ?? 'safe'}
      badges={
        <>
          {account.is_responder && <Badge label="Response team" tone="link" />}
          {problem && <Badge {...problem} />}
        </>
      }
      onPress={onPress}
    />
  );
}

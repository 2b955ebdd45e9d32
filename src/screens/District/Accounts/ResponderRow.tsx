import type { ReactNode } from 'react';
import type { Account } from '../../../../domain/accounts/account';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/Callout';
import { RecordRow } from '../../../components/RecordRow';
import { useTheme } from '../../../hooks/useTheme';
import { useDistrictMutation } from '../districtQueries';
import { useAccessProblem } from './useAccessProblem';

export function ResponderRow({ account }: { account: Account }): ReactNode {
  const theme = useTheme();
  const problem = useAccessProblem(account);
  const update = useDistrictMutation('updateAccount');
  return (
    <RecordRow
      title={account.display_name}
      lines={[account.room ?? account.email]}
      stripeColor={theme[problem?.tone ?? 'safe']}
      badges={problem && <Badge {...problem} />}
      action={
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${account.display_name}`}
          variant="dangerOutline"
          isLoading={update.isPending}
          onPress={() => update.mutate({ id: account.id, is_responder: false })}
        />
      }
    >
      <ErrorCallout error={update.error} />
    </RecordRow>
  );
}

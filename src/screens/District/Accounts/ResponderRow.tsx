import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../../domain/accounts/account';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../hooks/useTheme';
import { useDistrictMutation } from '../districtQueries';
import { useAccessProblem } from './useAccessProblem';

export function ResponderRow({ account }: { account: Account }): ReactNode {
  const theme = useTheme();
  const problem = useAccessProblem(account);
  const update = useDistrictMutation('updateAccount');
  return (
    <Card stripeColor={theme[problem?.tone ?? 'safe']}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="strong">{account.display_name}</AppText>
          <AppText variant="caption" tone="secondary">
            {account.room ?? account.email}
          </AppText>
          {problem && <Badge {...problem} />}
        </View>
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${account.display_name}`}
          variant="dangerOutline"
          isLoading={update.isPending}
          onPress={() => update.mutate({ id: account.id, is_responder: false })}
        />
      </View>
      <ErrorCallout error={update.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, alignItems: 'flex-start', gap: 4 },
});

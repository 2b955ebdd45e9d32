import { useState, type ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/Callout';
import { Screen, ScreenFooter } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { PickerSheet } from '../../../components/PickerSheet';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { useDistrictMutation, useSchoolAccounts } from '../districtQueries';
import { RecordList } from '../RecordList';
import { ResponderRow } from './ResponderRow';
import { toAccountOption } from './toAccountOption';

export function ResponseTeamScreen({ route }: ScreenProps<'ResponseTeam'>): ReactNode {
  const school = useSchool(route.params.schoolId);
  const accounts = useSchoolAccounts(route.params.schoolId);
  const update = useDistrictMutation('updateAccount');
  const [isPicking, setIsPicking] = useState(false);
  const candidates = accounts.data?.filter((account) => account.enabled && !account.is_responder);

  return (
    <Screen header={<ScreenHeader title="Response team" subtitle={school?.name} />}>
      <RecordList
        source={accounts}
        filter={(account) => account.is_responder}
        header={
          <AppText tone="secondary">
            An Assistance call sounds only for this team and the school’s administrators. If no
            member can be reached, it sounds for everyone.
          </AppText>
        }
        emptyState={
          <EmptyState
            icon="medkit-outline"
            title="No response team yet"
            message="Add the people who answer calls, such as the nurse and the counselor."
          />
        }
        renderRow={(account) => <ResponderRow account={account} />}
      />
      <ScreenFooter>
        <ErrorCallout error={update.error} />
        <Button
          label="Add team member"
          icon="add"
          disabled={!candidates}
          isLoading={update.isPending}
          onPress={() => setIsPicking(true)}
        />
      </ScreenFooter>
      {isPicking && candidates && (
        <PickerSheet
          title="Add team member"
          icon="person"
          options={candidates.map(toAccountOption)}
          onSelect={(id) => update.mutate({ id, is_responder: true })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

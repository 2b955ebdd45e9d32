import { useState, type ReactNode } from 'react';
import { accountsCollection, type Account } from '../../../../domain/accounts/account';
import { Callout } from '../../../components/Callout';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/ListStates';
import { useAccount } from '../../../hooks/useAccount';
import { useSchool } from '../../../hooks/useSchool';
import type { ScreenProps } from '../../navigation/routes';
import { ListToolbar } from '../ListToolbar';
import { RecordList } from '../RecordList';
import { useNameSearch } from '../useNameSearch';
import { AccountFilterBar, buildAccountFilters, type AccountFilter } from './AccountFilterBar';
import { AccountRow } from './AccountRow';
import { AccountSheet } from './AccountSheet';

export function AccountsScreen({ route }: ScreenProps<'Accounts'>): ReactNode {
  const { district_id } = useAccount();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<AccountFilter>({
    schoolId: route.params?.schoolId ?? null,
    category: null,
  });
  const [sheet, setSheet] = useState<{ account?: Account } | null>(null);
  const [addedEmail, setAddedEmail] = useState<string | null>(null);
  const school = useSchool(filter.schoolId);
  const accounts = useNameSearch(accountsCollection, {
    filters: { district_id, ...buildAccountFilters(filter) },
    fields: ['first_last_key', 'last_first_key', 'email'],
    searchText,
  });

  function openSheet(account?: Account): void {
    setAddedEmail(null);
    setSheet({ account });
  }

  return (
    <Screen header={<ScreenHeader title="Accounts" subtitle={school?.name ?? 'Whole district'} />}>
      <RecordList
        source={accounts}
        header={
          <>
            <ListToolbar
              searchLabel="Search name or email"
              searchText={searchText}
              onSearch={setSearchText}
              addLabel="Add account"
              onAdd={openSheet}
            />
            <AccountFilterBar filter={filter} onChange={setFilter} />
            {addedEmail !== null && (
              <Callout tone="safe" title={`${addedEmail} can now sign in.`} />
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="people-outline"
            title="No accounts found"
            message="Search by the start of a first name, last name or email, or add an account."
          />
        }
        renderRow={(account) => <AccountRow account={account} onPress={() => openSheet(account)} />}
      />
      {sheet && (
        <AccountSheet
          account={sheet.account}
          defaultSchoolId={filter.schoolId}
          onAdded={setAddedEmail}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

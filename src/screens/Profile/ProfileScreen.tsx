import type { ReactNode } from 'react';
import { ROLE_LABELS } from '../../../domain/accounts/account';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen, ScreenScroll } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SignOutButton } from '../../components/SignOutButton';
import { useAccount } from '../../hooks/useAccount';
import { useSchool } from '../../hooks/useSchool';

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  const school = useSchool(account.school_id);
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <ScreenScroll>
        <Card>
          <AppText variant="title">{account.display_name}</AppText>
          <AppText>{account.email}</AppText>
          <AppText>{school?.name ?? 'All schools'}</AppText>
          <AppText>{ROLE_LABELS[account.role]}</AppText>
        </Card>
        <SignOutButton />
      </ScreenScroll>
    </Screen>
  );
}
